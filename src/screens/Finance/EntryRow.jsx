import { useNavigation } from '@react-navigation/native';
import { isRecurring } from '../../../domain/finance/recurring.js';
import Card from '../../components/Card';
import RecordRow from '../../components/RecordRow';
import RowAmount from '../../components/RowAmount';
import { useFarm } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { PAY_ICONS } from '../Pay/kinds.js';
import { useFinanceWords } from './useFinanceWords.js';

export const entryKey = ({ record, member, farmId, date }) =>
  [record.id, member?.id, farmId, date].join();

function useLookOf({ kind, record, member, farmId, currency, date }) {
  const { t, format } = useWords();
  const { categoryIcon, categoryLabel, saleWorking } = useFinanceWords();
  const { id, month } = record;
  if (kind === 'payroll') {
    return {
      icon: PAY_ICONS[record.kind],
      title: member.name,
      facts: [format.month(month), t(`pay.lines.${record.kind}`)],
      route: ['Person', { memberId: member.id, month }],
    };
  }
  if (kind === 'income') {
    return {
      icon: 'pricetag',
      title: saleWorking(record, currency),
      facts: [format.shortDay(date)],
      route: ['SaleEditor', { farmId, id }],
    };
  }
  return {
    icon: categoryIcon(record.category),
    title: categoryLabel(record.category),
    facts: [
      format.shortDay(date),
      isRecurring(record) && t(`finance.recurrences.${record.recurring}`),
      record.receiptPath && t('finance.receipt'),
    ],
    route: ['ExpenseEditor', { farmId, id }],
  };
}

/** An entry, which opens its record. Among both income and costs it is `signed`. */
export default function EntryRow({ entry, signed, namesFarm }) {
  const { format } = useWords();
  const navigation = useNavigation();
  const { facts, route, ...look } = useLookOf(entry);
  const farm = useFarm(entry.farmId);
  const isIncome = entry.kind === 'income';
  const minor = signed && !isIncome ? -entry.minor : entry.minor;
  return (
    <Card flush>
      <RecordRow
        {...look}
        recordId={entry.record.id}
        tone={isIncome ? 'good' : 'warning'}
        details={[format.facts(...facts, namesFarm && farm?.name), format.brief(entry.record.note)]}
        end={<RowAmount>{format.money(minor, entry.currency)}</RowAmount>}
        onPress={() => navigation.navigate(...route)}
      />
    </Card>
  );
}
