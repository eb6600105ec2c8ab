import { useState } from 'react';
import { entriesOf } from '../../../domain/finance/entries.js';
import { profitOf } from '../../../domain/finance/profit.js';
import { wholeYear, yearOf } from '../../../domain/periods.js';
import Banner from '../../components/Banner';
import BelowTheFold from '../../components/BelowTheFold';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Pair from '../../components/Pair';
import Screen from '../../components/Screen';
import { useToday } from '../../hooks/useToday.js';
import { useFarm } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import SyncBadge from '../Sync/SyncBadge';
import BooksPeriod from './BooksPeriod';
import Categories from './Categories';
import Holdings from './Holdings';
import MonthlyChart from './MonthlyChart';
import NoCurrency from './NoCurrency';
import ProfitCard from './ProfitCard';
import UnpostedSalaries from './UnpostedSalaries';
import { useBooks } from './useBooks.js';

export default function FinanceScreen({ navigation, route }) {
  const { t } = useWords();
  const { farmId } = route.params;
  const farm = useFarm(farmId);
  const [scope, setScope] = useState({ farmIds: [farmId], period: wholeYear(yearOf(useToday())) });
  const entries = useBooks(entriesOf, scope);

  const frame = { title: t('finance.title'), actions: <SyncBadge /> };
  if (!farm.currency) {
    return (
      <Screen {...frame}>
        <NoCurrency farmId={farmId} />
      </Screen>
    );
  }

  const { period } = scope;
  const open = (editor) => () => navigation.navigate(editor, { farmId, period });
  const footer = (
    <Pair>
      <Button kind="outline" label={t('finance.addSale')} onPress={open('SaleEditor')} />
      <Button label={t('finance.addExpense')} onPress={open('ExpenseEditor')} />
    </Pair>
  );
  const about = { scope, currency: farm.currency };
  return (
    <Screen {...frame} footer={footer}>
      <BooksPeriod value={period} onChange={(chosen) => setScope({ ...scope, period: chosen })} />
      <Banner tone="info" message={entries.length === 0 && t('finance.emptyMessage')} />
      <ProfitCard {...about} title={farm.name} profit={profitOf(entries)} />
      <UnpostedSalaries scope={scope} />
      <Card flush>
        <ListRow
          icon="stats-chart"
          title={t('finance.report.title')}
          details={[t('finance.report.hint')]}
          onPress={() => navigation.navigate('ProfitReport', { period })}
        />
      </Card>
      <BelowTheFold>
        {entries.length > 0 && <MonthlyChart {...about} entries={entries} />}
        <Categories {...about} entries={entries} />
        <Holdings farm={farm} />
      </BelowTheFold>
    </Screen>
  );
}
