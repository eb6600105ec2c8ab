import { memoize } from '../memoize.js';
import { toMinor } from '../money.js';
import { isInPeriod, overlapOf } from '../periods.js';
import { allocatePay } from '../team/payroll.js';
import { dueDays, isRecurring, priceOn } from './recurring.js';

// Every money figure is a sum of entries, so it can always be opened to show them. An entry is
// `{ kind, farmId, currency, date, minor, record }`, and for payroll also its `member`.

const amountsOf = memoize(() => ({}));

/** What a sale or a single expense comes to. */
const minorOf = (record, currency) =>
  (amountsOf(record)[currency] ??= toMinor(record.unitPrice ?? record.amount, currency, record.kg));

export function farmEntries({ farm: { id: farmId, currency }, sales, expenses }, period, today) {
  const entries = [];
  const add = (kind, record, date = record.date, minor = minorOf(record, currency)) =>
    entries.push({ kind, farmId, currency, date, minor, record });
  const elapsed = overlapOf(period, { ...period, to: today });

  for (const sale of sales) if (isInPeriod(sale.date, period)) add('income', sale);
  for (const expense of expenses) {
    const kind = expense.isAsset ? 'assets' : 'expenses';
    if (isRecurring(expense)) {
      for (const day of dueDays(expense, elapsed)) {
        add(kind, expense, day, toMinor(priceOn(expense, day), currency));
      }
    } else if (isInPeriod(expense.date, period)) add(kind, expense);
  }
  return entries;
}

function payEntries({ member, payItems }, farms, period) {
  return payItems.flatMap((record) => {
    const date = `${record.month}-01`;
    if (!isInPeriod(date, period)) return [];
    const entry = { kind: 'payroll', currency: record.currency, date, record, member };
    const shares = allocatePay(record, farms).filter(({ cost }) => cost !== 0);
    return shares.map(({ farmId, cost }) => ({ ...entry, farmId, minor: cost }));
  });
}

/**
 * The entries of a period. `books` is `{ farm, sales, expenses }` for each of the owner's farms, and
 * `farmIds` chooses among them: null there stands for the payroll that no farm bears.
 */
export function entriesOf({ books, people }, { farmIds, period, today }) {
  const farms = books.map(({ farm }) => farm);
  const chosen = books.filter(({ farm }) => farm.currency && farmIds.includes(farm.id));
  return people
    .flatMap((person) => payEntries(person, farms, period))
    .filter(({ farmId }) => farmIds.includes(farmId))
    .concat(...chosen.map((own) => farmEntries(own, period, today)));
}
