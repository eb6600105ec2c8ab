import { useMemo, useState } from 'react';
import { findPalm } from '../../../domain/palms/grove.js';
import { ALL_TIME, isInPeriod } from '../../../domain/periods.js';
import { newestFirst, recordsOnPalm } from '../../../domain/records/sharedRecord.js';
import { typesUsed } from '../../../domain/records/workEntries.js';
import AddButton from '../../components/AddButton';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import PeriodPicker from '../../components/PeriodPicker';
import Screen from '../../components/Screen';
import { useRecords, useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import SyncBadge from '../Sync/SyncBadge';
import { useWorkSheet } from './useWorkSheet.js';
import { useWorkWords } from './useWorkWords.js';
import WorkRow from './WorkRow';

/** The farm's log, or with a `palmId`, the whole of one palm's. */
export default function WorkLogScreen({ navigation, route }) {
  const { t } = useWords();
  const { workLabel } = useWorkWords();
  const { farmId, palmId } = route.params;
  const grove = useGrove(farmId);
  const palm = palmId && findPalm(grove, palmId);
  const records = useRecords(farmId, 'workEntries');
  const { open, sheet } = useWorkSheet(farmId, palm);
  const [wantedType, setType] = useState();
  const [period, setPeriod] = useState(ALL_TIME);

  const log = useMemo(
    () => newestFirst(palmId ? recordsOnPalm(records, palmId) : records),
    [records, palmId],
  );
  const type = typesUsed(log).find((used) => used === wantedType);
  const shown = log.filter(
    (entry) => (!type || entry.type === type) && isInPeriod(entry.date, period),
  );

  const types = typesUsed(log).map((value) => ({ value, label: workLabel(value) }));
  const filters = log.length > 0 && (
    <>
      <Chips
        label={t('work.type')}
        options={[{ label: t('work.anyType') }, ...types]}
        value={type}
        onChange={setType}
      />
      <PeriodPicker allTime value={period} onChange={setPeriod} />
    </>
  );
  const title = palm ? t('work.ofPalm', { number: String(palm.number) }) : t('work.title');
  return (
    <Screen bare title={title} actions={<SyncBadge />}>
      <List
        items={shown}
        header={filters}
        renderItem={(entry) => (
          <Card flush>
            <WorkRow farmId={farmId} entry={entry} onOpen={open} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="hammer"
            title={t('work.emptyTitle')}
            message={t(filters ? 'work.noneInFilter' : 'work.emptyMessage')}
          />
        }
      />
      <AddButton
        label={t('work.log')}
        onPress={() => navigation.navigate('WorkEditor', { farmId, palmId })}
      />
      {sheet}
    </Screen>
  );
}
