import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useWords } from '../../hooks/useWords.js';

/** A farm has no currency until it is traced or one is chosen. */
export default function NoCurrency({ farmId }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="wallet"
      title={t('finance.noCurrency')}
      message={t('finance.noCurrencyMessage')}
    >
      <Button
        label={t('finance.chooseCurrency')}
        onPress={() => navigation.navigate('FarmEditor', { farmId })}
      />
    </EmptyState>
  );
}
