import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { inTaskOrder, TASK_STATUSES } from '../../../domain/team/tasks.js';
import AddButton from '../../components/AddButton';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import TapGuard from '../../components/TapGuard';
import { useRecord, useRecords } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import SyncBadge from '../Sync/SyncBadge';
import { useCrew } from '../Team/useCrew.js';
import TaskCard from './TaskCard';
import TaskSheet from './TaskSheet';
import { useTaskGroups } from './useTaskGroups.js';

export default function TasksScreen({ navigation, route }) {
  const { t, format } = useWords();
  const { farmId, taskId } = route.params;
  const crew = useCrew(farmId);
  const groups = useTaskGroups(useRecords(farmId, 'tasks'));
  const [status, setStatus] = useState(
    groups.open.length === 0 && groups.overdue.length > 0 ? 'overdue' : 'open',
  );
  const [openId, setOpenId] = useState(taskId);
  const opened = useRecord(farmId, 'tasks', openId);
  const shown = useMemo(() => inTaskOrder(groups[status]), [groups, status]);

  const about = (task) => ({
    farmId,
    task,
    assignee: crew.byId.get(task.assigneeId)?.name ?? t('tasks.nobody'),
  });
  const statuses = TASK_STATUSES.map((value) => ({
    value,
    label: format.facts(t(`tasks.statuses.${value}`), format.number(groups[value].length)),
  }));
  return (
    <Screen bare title={t('tasks.title')} actions={<SyncBadge />}>
      <List
        items={shown}
        header={
          <Segments
            label={t('tasks.title')}
            options={statuses}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(task) => <TaskCard onOpen={() => setOpenId(task.id)} {...about(task)} />}
        empty={
          <EmptyState
            icon="checkbox"
            title={t(`tasks.none.${status}`)}
            message={t('tasks.emptyMessage')}
          />
        }
      />
      <TapGuard key={groups.done.length} style={styles.overTicks} />
      <AddButton
        label={t('tasks.add')}
        onPress={() => navigation.navigate('TaskEditor', { farmId })}
      />
      {opened && <TaskSheet onClose={() => setOpenId(null)} {...about(opened)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A ticked task leaves the list, and the next one's tick slides under the thumb.
  overTicks: { start: 0, end: 'auto', width: 76, top: 76 },
});
