import Ledger from '../../components/Ledger';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import { useWords } from '../../hooks/useWords.js';
import Jobs from './Jobs';

export default function PeriodSheet({ period, ...sheet }) {
  const { t, format, language } = useWords();
  const stars = period.stars.map(({ name, from }) => ({
    label: name[language],
    value: format.yearlyDay(from),
  }));
  return (
    <Sheet title={period.name[language]} {...sheet}>
      <Jobs jobs={period.jobs} />
      <Section title={t('calendar.stars')}>
        <Ledger lines={stars} />
      </Section>
    </Sheet>
  );
}
