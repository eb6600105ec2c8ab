import { useMemo } from 'react';
import { entriesOf } from '../../../domain/finance/entries.js';
import { entriesBehind, profitOf } from '../../../domain/finance/profit.js';
import { ALL_TIME } from '../../../domain/periods.js';
import AddButton from '../../components/AddButton';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Headline from '../../components/Headline';
import List from '../../components/List';
import Screen from '../../components/Screen';
import { useWords } from '../../hooks/useWords.js';
import SyncBadge from '../Sync/SyncBadge';
import EntryRow, { entryKey } from './EntryRow';
import { useBooks } from './useBooks.js';
import { useFinanceWords } from './useFinanceWords.js';

const ADDING = {
  income: { label: 'finance.addSale', editor: 'SaleEditor' },
  expenses: { label: 'finance.addExpense', editor: 'ExpenseEditor' },
  assets: { label: 'finance.addAsset', editor: 'ExpenseEditor' },
};

/** The entries of a `scope` and `currency` behind one `figure`, or only those of some `categories`. */
export default function EntriesScreen({ navigation, route }) {
  const { t, format } = useWords();
  const { categoryLabel } = useFinanceWords();
  const { scope, currency, figure, categories } = route.params;
  const all = useBooks(entriesOf, scope);
  const entries = useMemo(() => entriesBehind(all, route.params), [all, route.params]);

  const { farmIds, period } = scope;
  const total = (
    <Card>
      <Headline
        label={period.from === ALL_TIME.from ? t('common.periods.allTime') : format.period(period)}
        value={format.money(profitOf(entries)[figure], currency)}
      />
    </Card>
  );
  const farmId = farmIds.length === 1 && farmIds[0];
  const adding = farmId && ADDING[figure];
  const preset = { isAsset: figure === 'assets', category: categories?.[0] ?? '' };
  const title = categories ? categoryLabel(categories[0]) : t(`finance.figures.${figure}`);
  return (
    <Screen bare title={title} actions={<SyncBadge />}>
      <List
        items={entries}
        header={total}
        keyExtractor={entryKey}
        renderItem={(entry) => (
          <EntryRow entry={entry} signed={figure !== entry.kind} namesFarm={!farmId} />
        )}
        empty={
          <EmptyState
            icon="receipt"
            title={t('finance.emptyTitle')}
            message={t('finance.noEntries')}
          />
        }
      />
      {adding && (
        <AddButton
          label={t(adding.label)}
          onPress={() => navigation.navigate(adding.editor, { farmId, period, preset })}
        />
      )}
    </Screen>
  );
}
