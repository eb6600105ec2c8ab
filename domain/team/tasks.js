import timeZoneAt from '@photostructure/tz-lookup';
import { knowsTimeZone } from '../days.js';
import { centroidOf } from '../geometry/measure.js';

export const TASK_STATUSES = ['open', 'overdue', 'done'];

const phoneTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A task falls due by the farm's own day, wherever its owner is. An untraced farm is where the phone is. */
export function timeZoneOf({ boundary }) {
  if (!boundary) return phoneTimeZone();
  const { lat, lng } = centroidOf(boundary);
  const timeZone = timeZoneAt(lat, lng);
  return knowsTimeZone(timeZone) ? timeZone : phoneTimeZone();
}

/** `todayIn(timeZone)` comes from `daysAt`. */
export function statusOf({ doneAt, due, timeZone }, todayIn) {
  if (doneAt !== null) return 'done';
  return due < todayIn(timeZone) ? 'overdue' : 'open';
}

export function groupByStatus(tasks, todayIn) {
  const groups = { open: [], overdue: [], done: [] };
  for (const task of tasks) groups[statusOf(task, todayIn)].push(task);
  return groups;
}

const mostPressing = (a, b) => (a.due === b.due ? a.loggedAt - b.loggedAt : a.due < b.due ? -1 : 1);

/** The latest finished first, or else the soonest due. */
export const inTaskOrder = (tasks) =>
  [...tasks].sort((a, b) => b.doneAt - a.doneAt || mostPressing(a, b));

export const inDueOrder = (tasks) => [...tasks].sort(mostPressing);
