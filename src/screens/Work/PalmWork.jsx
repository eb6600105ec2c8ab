import Button from '../../components/Button';
import RowsCard from '../../components/RowsCard';
import Section from '../../components/Section';
import { useSteadyNavigation } from '../../hooks/useSteadyNavigation.js';
import { useWords } from '../../hooks/useWords.js';
import { useLatestWork } from './useLatestWork.js';
import { useWorkSheet } from './useWorkSheet.js';
import WorkRow from './WorkRow';

const LATEST = 4;

export default function PalmWork({ farmId, palm }) {
  const { t } = useWords();
  const navigation = useSteadyNavigation();
  const { latest, count } = useLatestWork(farmId, palm.id, LATEST);
  const { open, sheet } = useWorkSheet(farmId, palm);

  const seeAll = () => navigation.navigate('WorkLog', { farmId, palmId: palm.id });
  return (
    <Section title={t('work.title')}>
      <RowsCard empty={t('work.noneOnPalm')}>
        {latest.map((entry) => (
          <WorkRow key={entry.id} farmId={farmId} entry={entry} onOpen={open} />
        ))}
        {count > LATEST && (
          <Button kind="plain" label={t('common.seeAll', { count })} onPress={seeAll} />
        )}
      </RowsCard>
      {sheet}
    </Section>
  );
}
