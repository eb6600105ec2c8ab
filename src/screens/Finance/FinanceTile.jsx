import { useMemo } from 'react';
import { entriesOf } from '../../../domain/finance/entries.js';
import { profitOf } from '../../../domain/finance/profit.js';
import { wholeYear, yearOf } from '../../../domain/periods.js';
import Tile from '../../components/Tile';
import { useToday } from '../../hooks/useToday.js';
import { useFarm, useIsOwner } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useBooks } from './useBooks.js';

export default function FinanceTile({ farmId, onOpen }) {
  const { t, format } = useWords();
  const { currency } = useFarm(farmId);
  const year = yearOf(useToday());
  const scope = useMemo(() => ({ farmIds: [farmId], period: wholeYear(year) }), [farmId, year]);
  const { net } = profitOf(useBooks(entriesOf, scope));
  if (!useIsOwner()) return null;

  const fact = currency
    ? t('finance.netFact', { amount: format.money(net, currency) })
    : t('finance.noCurrency');
  return (
    <Tile icon="wallet" title={t('finance.title')} fact={fact} onPress={() => onOpen('Finance')} />
  );
}
