import { useState } from 'react';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import RowsCard from '../../components/RowsCard';
import Screen from '../../components/Screen';
import { useWords } from '../../hooks/useWords.js';
import { useWorkWords } from '../Work/useWorkWords.js';
import PeriodSheet from './PeriodSheet';
import { useTraditionalYear } from './useTraditionalYear.js';

export default function CalendarYearScreen() {
  const { t, format, language } = useWords();
  const { workIcon } = useWorkWords();
  const periods = useTraditionalYear();
  const [opened, setOpened] = useState(null);
  const datesOf = (period) =>
    format.facts(format.yearlyPeriod(period), t('common.days', { count: period.days }));
  return (
    <Screen title={t('calendar.wholeYear')}>
      <RowsCard>
        {periods.map((period, index) => (
          <ListRow
            key={period.id}
            icon={workIcon(period.jobs[0].work)}
            title={period.name[language]}
            details={[datesOf(period)]}
            tone={index === 0 ? 'onBar' : undefined}
            onPress={() => setOpened(period)}
          >
            {index === 0 && (
              <Row>
                <Pill tone="onBar" label={t('common.now')} />
              </Row>
            )}
          </ListRow>
        ))}
      </RowsCard>
      {opened && (
        <PeriodSheet period={opened} subtitle={datesOf(opened)} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}
