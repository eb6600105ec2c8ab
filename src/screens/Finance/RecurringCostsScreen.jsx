import { isRecurring, nextDueDay, priceOn } from '../../../domain/finance/recurring.js';
import { toMinor } from '../../../domain/money.js';
import { ALL_TIME } from '../../../domain/periods.js';
import AddButton from '../../components/AddButton';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import RecordRow from '../../components/RecordRow';
import RowAmount from '../../components/RowAmount';
import Screen from '../../components/Screen';
import { useToday } from '../../hooks/useToday.js';
import { useFarm, useRecords } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import SyncBadge from '../Sync/SyncBadge';
import { useFinanceWords } from './useFinanceWords.js';

const soonestFirst = ({ due: a = ALL_TIME.to }, { due: b = ALL_TIME.to }) => a.localeCompare(b);

export default function RecurringCostsScreen({ navigation, route }) {
  const { t, format } = useWords();
  const { categoryIcon, categoryLabel } = useFinanceWords();
  const today = useToday();
  const { farmId } = route.params;
  const { currency } = useFarm(farmId);
  const costs = useRecords(farmId, 'expenses')
    .filter(isRecurring)
    .map((cost) => ({ ...cost, due: nextDueDay(cost, today) }))
    .sort(soonestFirst);

  const edit = (params) => navigation.navigate('ExpenseEditor', { farmId, ...params });
  function renderCost({ id, category, due, ...cost }) {
    const day = due ?? cost.endsOn;
    const price = format.money(toMinor(priceOn(cost, day), currency), currency);
    return (
      <Card flush>
        <RecordRow
          recordId={id}
          icon={categoryIcon(category)}
          tone={due ? 'warning' : 'neutral'}
          title={categoryLabel(category)}
          details={[
            format.facts(t(`finance.recurrences.${cost.recurring}`), format.brief(cost.note)),
            t(due ? 'finance.recurring.next' : 'finance.recurring.ends', {
              day: format.shortDay(day),
            }),
          ]}
          end={<RowAmount>{price}</RowAmount>}
          onPress={() => edit({ id })}
        />
      </Card>
    );
  }
  return (
    <Screen bare title={t('finance.recurring.title')} actions={<SyncBadge />}>
      <List
        items={costs}
        renderItem={renderCost}
        empty={
          <EmptyState
            icon="repeat"
            title={t('finance.emptyTitle')}
            message={t('finance.recurring.emptyMessage')}
          />
        }
      />
      <AddButton
        label={t('finance.recurring.add')}
        onPress={() => edit({ preset: { recurring: 'monthly' } })}
      />
    </Screen>
  );
}
