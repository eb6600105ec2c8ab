import { useNavigation } from '@react-navigation/native';
import { priceChangesOf } from '../../../domain/finance/recurring.js';
import { toMinor } from '../../../domain/money.js';
import Button from '../../components/Button';
import Ledger from '../../components/Ledger';
import { useLock } from '../../hooks/useBarrier.js';
import { useRecord } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

export default function PriceChanges({ farmId, id, currency, onAdd }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const cost = useRecord(farmId, 'expenses', id);
  const lock = useLock();
  if (!cost) return null;

  const open = (from) => navigation.navigate('PriceEditor', { farmId, id, from });
  const lines = priceChangesOf(cost).map(({ from, amount }) => ({
    label: t('finance.recurring.fromDay', { day: format.shortDay(from) }),
    value: format.money(toMinor(amount, currency), currency),
    onPress: () => open(from),
  }));
  return (
    <>
      {lines.length > 0 && <Ledger lines={lines} />}
      {!lock && (
        <Button
          kind="outline"
          icon="pricetag"
          label={t('finance.recurring.newPrice')}
          onPress={onAdd}
        />
      )}
    </>
  );
}
