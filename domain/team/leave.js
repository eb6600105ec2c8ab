import { daysBetween } from '../days.js';
import { isInPeriod } from '../periods.js';

export const daysOfLeave = ({ from, to }) => daysBetween(from, to) + 1;

/** Why a person cannot have this leave beside their `others`, if they cannot. */
export function leaveProblem({ id, from, to }, others) {
  if (to < from) return 'endsBeforeStart';
  const overlaps = others.some((other) => other.id !== id && other.from <= to && from <= other.to);
  return overlaps ? 'leaveOverlaps' : undefined;
}

export const leaveOn = (day, periods) => periods.find((period) => isInPeriod(day, period));
