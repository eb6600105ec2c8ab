import { addDaysTo, dayOf } from '../days.js';
import { WARNING_DAYS } from './documents.js';
import { statusOf } from './tasks.js';

// An alert is `{ key, kind, day }` and its subject. It fires once for each key, on its day or, if that
// has come, at once; and it is cancelled as soon as it is no longer listed.

/** Older news of a task is no longer worth an alert, for instance on a new phone. */
export const oldestNewsDay = (today) => addDaysTo(today, -7);

/** The warnings that are still to come, after the latest of those whose day has come. */
export function expiryWarnings({ id, expiresOn }, today) {
  const warnings = WARNING_DAYS.map((days) => ({
    key: `expiring-${id}-${expiresOn}-${days}`,
    kind: 'expiring',
    day: addDaysTo(expiresOn, -days),
  }));
  return warnings.filter((_, index) => !(warnings[index + 1]?.day <= today));
}

const alertOn = (task, kind, version, day) => ({
  key: `${kind}-${task.id}-${version}`,
  kind,
  day,
  task,
});

const overdueAlert = (task) => alertOn(task, 'overdue', task.due, addDaysTo(task.due, 1));

export function assigneeAlerts(task, todayIn) {
  const status = statusOf(task, todayIn);
  if (status === 'done') return [];
  return [
    alertOn(task, 'assigned', task.assignedAt, dayOf(task.assignedAt)),
    ...(status === 'open' ? [alertOn(task, 'due', task.due, task.due)] : []),
    overdueAlert(task),
  ];
}

/** For the owner, and for the supervisor who set the task. */
export function overseerAlerts(task, { uid, role, memberId }) {
  const oversees = role === 'owner' || (task.byUserId === uid && task.assigneeId !== memberId);
  if (!oversees || task.doneBy === uid) return [];
  return [
    task.doneAt === null
      ? overdueAlert(task)
      : alertOn(task, 'finished', task.doneAt, dayOf(task.doneAt)),
  ];
}
