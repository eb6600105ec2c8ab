import { addDaysTo, daysBetween } from '../days.js';
import { yearOf } from '../periods.js';
import { STAR_JOBS } from './starJobs.js';
import { STAR_PERIODS } from './starPeriods.js';

/** The first day, from `earliest` on, that falls on a month and day such as 12-07. */
function nextOn(monthDay, earliest) {
  const sameYear = `${yearOf(earliest)}-${monthDay}`;
  return sameYear >= earliest ? sameYear : `${yearOf(earliest) + 1}-${monthDay}`;
}

/** A period's present run, or else its next. Found from its end, which is never before today. */
function runOf(period, following, today) {
  const end = nextOn(following.stars[0].starts, addDaysTo(today, 1));
  const from = nextOn(period.stars[0].starts, addDaysTo(end, -365));
  return {
    id: period.id,
    name: period.name,
    from,
    to: addDaysTo(end, -1),
    days: daysBetween(from, end),
    startsIn: Math.max(0, daysBetween(today, from)),
    daysLeft: daysBetween(from > today ? from : today, end),
    stars: period.stars.map(({ name, starts }) => ({ name, from: nextOn(starts, from) })),
    jobs: STAR_JOBS[period.id],
  };
}

/**
 * The twelve periods in order, today's first, each with its dates, stars and jobs. `daysLeft` counts
 * today, so on a period's last day it is 1 and the next `startsIn` 1. Texts are `{ en, ar, ur }`.
 */
export const traditionalYear = (today) =>
  STAR_PERIODS.map((period, index) =>
    runOf(period, STAR_PERIODS[(index + 1) % STAR_PERIODS.length], today),
  ).sort((a, b) => a.startsIn - b.startsIn);

/** The star of a day within a period, or nothing if the period is still to come. */
export const starOn = (day, period) => period.stars.filter(({ from }) => from <= day).pop();
