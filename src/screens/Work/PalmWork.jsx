import { useMemo } from 'react';
import { newestFirst, recordsOnPalm } from '../../../domain/records/sharedRecord.js';
import Button from '../../components/Button';
import RowsCard from '../../components/RowsCard';
import Section from '../../components/Section';
import { useRecords } from '../../hooks/useUser.js';
import { useSteadyNavigation } from '../../hooks/useSteadyNavigation.js';
import { useWords } from '../../hooks/useWords.js';
import { useWorkSheet } from './useWorkSheet.js';
import WorkRow from './WorkRow';

const LATEST = 4;

export default function PalmWork({ farmId, palm }) {
  const { t } = useWords();
  const navigation = useSteadyNavigation();
  const all = useRecords(farmId, 'workEntries');
  const entries = useMemo(() => newestFirst(recordsOnPalm(all, palm.id)), [all, palm.id]);
  const { open, sheet } = useWorkSheet(farmId, palm);

  const seeAll = () => navigation.navigate('WorkLog', { farmId, palmId: palm.id });
  return (
    <Section title={t('work.title')}>
      <RowsCard empty={t('work.noneOnPalm')}>
        {entries.slice(0, LATEST).map((entry) => (
          <WorkRow key={entry.id} farmId={farmId} entry={entry} onOpen={open} />
        ))}
        {entries.length > LATEST && (
          <Button
            kind="plain"
            label={t('common.seeAll', { count: entries.length })}
            onPress={seeAll}
          />
        )}
      </RowsCard>
      {sheet}
    </Section>
  );
}
