import AppText from '../../components/AppText';
import Pill from '../../components/Pill';
import Section from '../../components/Section';
import { useWords } from '../../hooks/useWords.js';
import CurrentPeriod from './CurrentPeriod';
import Jobs from './Jobs';
import { useTraditionalYear } from './useTraditionalYear.js';

export default function TraditionalCalendar() {
  const { t, format, language } = useWords();
  const periods = useTraditionalYear();
  const [current, next] = periods;
  return (
    <>
      <CurrentPeriod periods={periods} />
      <AppText variant="caption">{t('calendar.folkCount')}</AppText>
      <Section title={t('calendar.jobsNow')}>
        <Jobs jobs={current.jobs} />
      </Section>
      <Section
        title={t('calendar.next', { name: next.name[language] })}
        action={<Pill icon="time" label={t('calendar.startsIn', { count: next.startsIn })} />}
      >
        <AppText variant="detail">
          {format.facts(format.yearlyPeriod(next), t('common.days', { count: next.days }))}
        </AppText>
        <Jobs jobs={next.jobs} />
      </Section>
    </>
  );
}
