import { NEW_EXPENSE } from '../../../domain/changes/booksChanges.js';
import { entriesOf } from '../../../domain/finance/entries.js';
import { profitOf } from '../../../domain/finance/profit.js';
import { wholeYear } from '../../../domain/periods.js';

export const DAY = '2026-06-01';
export const YEAR = wholeYear(2026);

export const sale = (kg, unitPrice, date = DAY) => ({ kg, unitPrice, date });
export const expense = (amount, fields) => ({
  ...NEW_EXPENSE,
  category: 'water',
  date: DAY,
  amount,
  ...fields,
});
export const pay = (amount, fields) => ({
  kind: 'salary',
  month: '2026-06',
  currency: 'SAR',
  farmIds: ['a'],
  amount,
  ...fields,
});
export const booksOf = (id, currency, records) => ({
  farm: { id, currency },
  sales: [],
  expenses: [],
  ...records,
});

export function entriesIn(
  { payItems = [], currency = 'SAR', ...records },
  period = YEAR,
  today = '2027-06-01',
) {
  const owned = { books: [booksOf('a', currency, records)], people: [{ payItems }] };
  return entriesOf(owned, { farmIds: ['a'], period, today });
}
export const profitIn = (...inputs) => profitOf(entriesIn(...inputs));
