import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** The local calendar day of a moment, as YYYY-MM-DD. Days in this form sort as text. */
export const dayOf = (moment) => formatISO(moment, { representation: 'date' });

/** Local midnight at the start of a day. */
export const dateOf = (day) => parseISO(day);

export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && isValid(dateOf(text));

export const addDaysTo = (day, days) => dayOf(addDays(dateOf(day), days));

export const daysBetween = (from, to) => differenceInCalendarDays(dateOf(to), dateOf(from));

/** The calendar day of a moment in an IANA time zone. */
export function dayIn(timeZone, moment) {
  const parts = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
  const [month, day, year] = new Date(moment).toLocaleDateString('en-US', parts).split('/');
  return `${year}-${month}-${day}`;
}

/** A phone's list of zones is as old as its system, and iOS's has none for the sea. */
export function knowsTimeZone(timeZone) {
  try {
    return Boolean(dayIn(timeZone, 0));
  } catch {
    return false;
  }
}

/** Gives `todayIn(timeZone)` for one moment, cheap enough to ask for each of thousands of tasks. */
export function daysAt(moment) {
  const days = {};
  return (timeZone) =>
    (days[timeZone] ??= knowsTimeZone(timeZone) ? dayIn(timeZone, moment) : dayOf(moment));
}
