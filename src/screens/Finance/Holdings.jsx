import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { palmValueOf, spentOnAssets } from '../../../domain/finance/profit.js';
import { isRecurring, nextDueDay } from '../../../domain/finance/recurring.js';
import { toMinor } from '../../../domain/money.js';
import { ALL_TIME } from '../../../domain/periods.js';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowsCard from '../../components/RowsCard';
import Section from '../../components/Section';
import { useToday } from '../../hooks/useToday.js';
import { useGrove, useRecords } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

/** What the farm owns and is bound to pay today, whatever the period. */
export default function Holdings({ farm }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const today = useToday();
  const { id: farmId, currency } = farm;
  const expenses = useRecords(farmId, 'expenses');
  const assets = useMemo(() => spentOnAssets(farm, expenses, today), [farm, expenses, today]);
  const running = expenses.filter((cost) => isRecurring(cost) && nextDueDay(cost, today));
  const palms = palmValueOf(farm, useGrove(farmId));

  const money = (minor) => format.money(minor, currency);
  const isPriced = palms.minor !== null;
  const scope = { farmIds: [farmId], period: ALL_TIME };
  return (
    <Section title={t('finance.today')}>
      <RowsCard>
        <ListRow
          icon="repeat"
          title={t('finance.recurring.title')}
          details={[t('finance.recurring.running', { count: running.length })]}
          onPress={() => navigation.navigate('RecurringCosts', { farmId })}
        />
        <ListRow
          icon="cog"
          title={t('finance.allAssets')}
          onPress={() => navigation.navigate('Entries', { scope, currency, figure: 'assets' })}
        >
          <AppText>{money(assets)}</AppText>
        </ListRow>
        <ListRow
          icon="palm"
          title={t('finance.palmValue')}
          onPress={() => navigation.navigate('FarmEditor', { farmId })}
        >
          {isPriced && <AppText>{money(palms.minor)}</AppText>}
          <AppText variant="detail">
            {isPriced
              ? t('finance.livingPalms', {
                  count: palms.living,
                  price: money(toMinor(farm.palmValue, currency)),
                })
              : t('finance.noPalmValue')}
          </AppText>
        </ListRow>
      </RowsCard>
    </Section>
  );
}
