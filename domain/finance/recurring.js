import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { addDaysTo, dateOf, dayOf } from '../days.js';
import { ALL_TIME, isInPeriod, overlapOf } from '../periods.js';

const MONTHS_APART = { monthly: 1, yearly: 12 };

export const isRecurring = ({ recurring }) => recurring in MONTHS_APART;

/**
 * `[{ from, amount }]`, earliest first. The first payment is always the cost's own amount, so a
 * change that its day has since been moved past no longer counts.
 */
export const priceChangesOf = ({ date, prices = {} }) =>
  Object.keys(prices)
    .filter((from) => from > date && prices[from] !== null)
    .sort()
    .map((from) => ({ from, amount: prices[from] }));

export const priceOn = (cost, day) =>
  (priceChangesOf(cost).findLast(({ from }) => from <= day) ?? cost).amount;

/** Each is counted from the first day, so that the 31st comes back after a short month. */
export function* dueDays({ date, recurring, endsOn }, period) {
  const [start, step] = [dateOf(date), MONTHS_APART[recurring]];
  const running = overlapOf(period, { from: date, to: endsOn ?? period.to });
  const [first, last] = [running.from, running.to].map((day) =>
    differenceInCalendarMonths(dateOf(day), start),
  );
  for (let months = first - (first % step); months <= last; months += step) {
    const day = dayOf(addMonths(start, months));
    if (isInPeriod(day, running)) yield day;
  }
}

/** Undefined for a cost that is stopped before it falls due again. */
export const nextDueDay = (cost, today) =>
  dueDays(cost, { ...ALL_TIME, from: addDaysTo(today, 1) }).next().value;
