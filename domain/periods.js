import { addMonths } from 'date-fns/addMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { addDaysTo, dateOf, dayOf, daysBetween } from './days.js';

// A period is `{ from, to }`, two days that it includes. A month is YYYY-MM.

export const ALL_TIME = { from: '0000-01-01', to: '9999-12-31' };

export const yearOf = (day) => Number(day.slice(0, 4));

export const monthOf = (day) => day.slice(0, 7);

/** 1 for January, of a day or a month. */
export const monthNumberOf = (day) => Number(day.slice(5, 7));

export const addMonthsTo = (month, months) => monthOf(dayOf(addMonths(dateOf(month), months)));

export const wholeYear = (year) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export const wholeMonth = (month) => ({
  from: `${month}-01`,
  to: dayOf(endOfMonth(dateOf(`${month}-01`))),
});

export const isInPeriod = (day, { from, to }) => from <= day && day <= to;

export const overlapOf = (a, b) => ({
  from: a.from > b.from ? a.from : b.from,
  to: a.to < b.to ? a.to : b.to,
});

export function monthsFrom(first, last) {
  if (first > last) return [];
  const starts = eachMonthOfInterval({ start: dateOf(first), end: dateOf(last) });
  return starts.map((start) => monthOf(dayOf(start)));
}

/** The period of the same length, `steps` later: counted in months if it is made of whole ones. */
export function shiftPeriod({ from, to }, steps) {
  const [first, last] = [monthOf(from), monthOf(to)];
  if (from !== wholeMonth(first).from || to !== wholeMonth(last).to) {
    const days = steps * (daysBetween(from, to) + 1);
    return { from: addDaysTo(from, days), to: addDaysTo(to, days) };
  }
  const shifted = (month) => wholeMonth(addMonthsTo(month, steps * monthsFrom(first, last).length));
  return { from: shifted(first).from, to: shifted(last).to };
}
