import { useMemo } from 'react';
import { groupByStatus } from '../../../domain/team/tasks.js';
import { useTodayIn } from '../../hooks/useNow.js';

/** `{ open, overdue, done }` */
export function useTaskGroups(tasks) {
  const todayIn = useTodayIn();
  return useMemo(() => groupByStatus(tasks, todayIn), [tasks, todayIn]);
}
