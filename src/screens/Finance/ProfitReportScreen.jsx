import { useMemo, useState } from 'react';
import { entriesOf } from '../../../domain/finance/entries.js';
import { profitReport } from '../../../domain/finance/profit.js';
import { wholeYear, yearOf } from '../../../domain/periods.js';
import Banner from '../../components/Banner';
import Screen from '../../components/Screen';
import { useToday } from '../../hooks/useToday.js';
import { useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectFarms } from '../../store/selectors.js';
import SyncBadge from '../Sync/SyncBadge';
import BooksPeriod from './BooksPeriod';
import CurrencyTotal from './CurrencyTotal';
import FarmChoice from './FarmChoice';
import ProfitCard from './ProfitCard';
import UnpostedSalaries from './UnpostedSalaries';
import { useBooks } from './useBooks.js';

/** Payroll that no farm bears belongs to the whole business, so it counts when every farm does. */
function scopeOf(all, tickedIds, period) {
  const farmIds = all.map(({ id }) => id).filter((id) => tickedIds?.includes(id) ?? true);
  return { farmIds: farmIds.length === all.length ? [...farmIds, null] : farmIds, period };
}

export default function ProfitReportScreen({ route }) {
  const { t, format } = useWords();
  const all = useSelector(selectFarms);
  const thisYear = wholeYear(yearOf(useToday()));
  const [period, setPeriod] = useState(route.params?.period ?? thisYear);
  const [tickedIds, setTickedIds] = useState();
  const scope = useMemo(() => scopeOf(all, tickedIds, period), [all, tickedIds, period]);
  const farms = all.filter(({ id }) => scope.farmIds.includes(id));
  const report = profitReport(useBooks(entriesOf, scope), farms);

  const leftOut = format.facts(...farms.map(({ name, currency }) => !currency && name));
  const renderParts = ({ currency, parts }) =>
    parts.map(({ farm, profit }) => (
      <ProfitCard
        key={farm?.id ?? currency}
        title={farm?.name ?? t('finance.report.unallocated')}
        detail={farm ? format.period(period) : t('finance.report.unallocatedHint', { currency })}
        profit={profit}
        currency={currency}
        scope={{ farmIds: [farm?.id ?? null], period }}
      />
    ));
  return (
    <Screen title={t('finance.report.title')} actions={<SyncBadge />}>
      <BooksPeriod value={period} onChange={setPeriod} />
      <FarmChoice total={all.length} value={farms.map(({ id }) => id)} onChange={setTickedIds} />
      <Banner tone="info" message={farms.length === 0 && t('finance.report.noFarms')} />
      {report.map(({ currency, total }) => (
        <CurrencyTotal key={currency} net={total.net} currency={currency} scope={scope} />
      ))}
      <Banner tone="info" message={report.length > 1 && t('finance.report.apart')} />
      <Banner tone="warning" message={leftOut && t('finance.report.leftOut', { farms: leftOut })} />
      <UnpostedSalaries scope={scope} />
      {report.flatMap(renderParts)}
    </Screen>
  );
}
