import { toMinor } from '../money.js';
import { countByHealth, countPalms } from '../palms/grove.js';
import { ALL_TIME } from '../periods.js';
import { foldName } from '../text.js';
import { farmEntries } from './entries.js';

// Results are in minor units.

/** For entries of one currency. Assets stand beside net profit, not in it. */
export function profitOf(entries) {
  const sums = { income: 0, expenses: 0, payroll: 0, assets: 0 };
  for (const { kind, minor } of entries) sums[kind] += minor;
  const net = sums.income - sums.expenses - sums.payroll;
  return { ...sums, net, afterAssets: net - sums.assets };
}

/** The entries that make up one `figure` of `profitOf`, newest first, in any or some `categories`. */
export function entriesBehind(entries, { figure, currency, categories }) {
  const counts = (kind) =>
    figure === kind || figure === 'afterAssets' || (figure === 'net' && kind !== 'assets');
  return entries
    .filter((entry) => entry.currency === currency && counts(entry.kind))
    .filter(({ record }) => categories?.includes(record.category) ?? true)
    .sort((a, b) => (a.date < b.date) - (a.date > b.date));
}

/**
 * `[{ currency, total, parts }]`, with nothing summed across currencies. A part is `{ farm, profit }`,
 * where a null farm holds the payroll that no farm bears.
 */
export function profitReport(entries, farms) {
  const unallocated = entries.filter(({ farmId }) => farmId === null);
  const currencies = new Set([...farms, ...unallocated].map(({ currency }) => currency));
  return [...currencies].filter(Boolean).map((currency) => {
    const inCurrency = (list) => list.filter((item) => item.currency === currency);
    const parts = inCurrency(farms).map((farm) => ({
      farm,
      profit: profitOf(entries.filter(({ farmId }) => farmId === farm.id)),
    }));
    const rest = inCurrency(unallocated);
    if (rest.length > 0) parts.push({ farm: null, profit: profitOf(rest) });
    return { currency, total: profitOf(inCurrency(entries)), parts };
  });
}

/** `[{ spellings, minor }]`, largest first, with the spellings of one category counted together. */
export function expensesByCategory(entries) {
  const bySpelling = new Map();
  for (const { kind, record, minor } of entries) {
    if (kind !== 'expenses') continue;
    bySpelling.set(record.category, (bySpelling.get(record.category) ?? 0) + minor);
  }
  const rows = new Map();
  for (const [spelling, minor] of bySpelling) {
    const key = foldName(spelling) || spelling;
    const row = rows.get(key) ?? { spellings: [], minor: 0 };
    rows.set(key, { spellings: [...row.spellings, spelling], minor: row.minor + minor });
  }
  return [...rows.values()].sort((a, b) => b.minor - a.minor);
}

/** The `living` palms, and their value in `minor` units: null until the owner sets a price. */
export function palmValueOf({ palmValue, currency }, grove) {
  const living = countPalms(grove) - (countByHealth(grove).get('dead') ?? 0);
  return { living, minor: palmValue === null ? null : toMinor(palmValue, currency, living) };
}

/** What some expenses, assets or recurring costs have come to so far. */
export function spentOn(farm, expenses, today) {
  const spent = profitOf(farmEntries({ farm, sales: [], expenses }, ALL_TIME, today));
  return spent.expenses + spent.assets;
}

export const spentOnAssets = (farm, expenses, today) =>
  spentOn(
    farm,
    expenses.filter(({ isAsset }) => isAsset),
    today,
  );
