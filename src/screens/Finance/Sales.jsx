import { useMemo, useState } from 'react';
import { entriesOf } from '../../../domain/finance/entries.js';
import { entriesBehind, profitOf } from '../../../domain/finance/profit.js';
import { ALL_TIME } from '../../../domain/periods.js';
import { weightOf } from '../../../domain/production/weights.js';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Figures from '../../components/Figures';
import List from '../../components/List';
import PeriodPicker from '../../components/PeriodPicker';
import { useFarm } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useHarvestWords } from '../Production/useHarvestWords.js';
import EntryRow, { entryKey } from './EntryRow';
import NoCurrency from './NoCurrency';
import { useBooks } from './useBooks.js';

/** The owner's page of Production. */
export default function Sales({ farmId, header }) {
  const { t, format } = useWords();
  const { weightLabel } = useHarvestWords();
  const { currency } = useFarm(farmId);
  const [scope, setScope] = useState({ farmIds: [farmId], period: ALL_TIME });
  const all = useBooks(entriesOf, scope);
  const sales = useMemo(() => entriesBehind(all, { figure: 'income', currency }), [all, currency]);
  if (!currency) return <List items={[]} header={header} empty={<NoCurrency farmId={farmId} />} />;

  const sold = sales.reduce((sum, { record }) => sum + weightOf(record.kg), 0);
  const figures = [
    { label: t('finance.sold'), value: weightLabel(sold) },
    { label: t('finance.figures.income'), value: format.money(profitOf(sales).income, currency) },
  ];
  const summary = (
    <>
      {header}
      <PeriodPicker
        allTime
        value={scope.period}
        onChange={(period) => setScope({ ...scope, period })}
      />
      {sales.length > 0 && (
        <Card>
          <Figures figures={figures} />
        </Card>
      )}
    </>
  );
  return (
    <List
      items={sales}
      header={summary}
      keyExtractor={entryKey}
      renderItem={(entry) => <EntryRow entry={entry} />}
      empty={
        <EmptyState
          icon="pricetag"
          title={t('finance.noSales')}
          message={t('finance.noSalesMessage')}
        />
      }
    />
  );
}
