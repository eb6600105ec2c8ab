import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** The local calendar day of a moment, as YYYY-MM-DD. Days in this form sort as text. */
export const dayOf = (moment) => formatISO(moment, { representation: 'date' });

/** Local midnight at the start of a day. */
export const dateOf = (day) => parseISO(day);

export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && isValid(dateOf(text));
