import { useState } from 'react';
import { dayOf } from '../../../domain/days.js';
import { inDueOrder, inTaskOrder } from '../../../domain/team/tasks.js';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import { assignmentChanges } from '../../../domain/changes/teamChanges.js';
import { useToday } from '../../hooks/useToday.js';
import { useAccount, useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectPerson } from '../../store/teamSelectors.js';
import HomeActions from '../Account/HomeActions';
import RenewalNotice from '../Subscription/RenewalNotice';
import TaskBody from './TaskBody';
import { useProgress } from './useProgress.js';

function MyTask({ task }) {
  const { t } = useWords();
  const { memberId } = useAccount();
  const progress = useProgress(task, (fields) =>
    assignmentChanges.update(memberId, task.id, fields),
  );
  const farm = <Pill icon="location" label={task.farmName} />;
  return (
    <Card>
      <TaskBody
        task={task}
        numbers={task.numbers}
        progress={progress}
        pill={farm}
        photoLabel={t('tasks.photoForOwner')}
      />
    </Card>
  );
}

/** Where a worker lands. What they finish today stays in its place, so that it is easy to reopen. */
export default function MyTasksScreen() {
  const { t } = useWords();
  const today = useToday();
  const tasks = useSelector(selectPerson, useAccount().memberId)?.assignments ?? [];
  const [page, setPage] = useState('now');

  const isPast = ({ doneAt }) => doneAt !== null && dayOf(doneAt) < today;
  const shown =
    page === 'now'
      ? inDueOrder(tasks.filter((task) => !isPast(task)))
      : inTaskOrder(tasks.filter(isPast));
  const pages = ['now', 'past'].map((value) => ({ value, label: t(`tasks.pages.${value}`) }));
  return (
    <Screen bare title={t('tasks.mine')} actions={<HomeActions />}>
      <List
        items={shown}
        initialNumToRender={3}
        header={
          <>
            <RenewalNotice />
            <Segments label={t('tasks.mine')} options={pages} value={page} onChange={setPage} />
          </>
        }
        renderItem={(task) => <MyTask task={task} />}
        empty={
          <EmptyState
            icon="sunny"
            title={t('tasks.noneMine')}
            message={t('tasks.noneMineMessage')}
          />
        }
      />
    </Screen>
  );
}
