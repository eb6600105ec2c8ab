import { addMonthsTo, monthOf, monthsFrom, overlapOf, wholeMonth, wholeYear } from '../periods.js';
import { profitOf } from './profit.js';

/**
 * A period's profit in `steps` of `{ name, period, profit }`, which add up to the whole. The `unit` is
 * the month, named YYYY-MM, or beyond twelve months each year that has an entry, named YYYY.
 */
export function timelineOf(entries, period) {
  const [first, last] = [monthOf(period.from), monthOf(period.to)];
  const byMonth = addMonthsTo(last, -12) < first;
  const groups = new Map(byMonth ? monthsFrom(first, last).map((month) => [month, []]) : []);
  for (const entry of entries) {
    const name = byMonth ? monthOf(entry.date) : entry.date.slice(0, 4);
    if (!groups.has(name)) groups.set(name, []);
    groups.get(name).push(entry);
  }
  const steps = [...groups.keys()].sort().map((name) => ({
    name,
    period: overlapOf(period, byMonth ? wholeMonth(name) : wholeYear(name)),
    profit: profitOf(groups.get(name)),
  }));
  return { unit: byMonth ? 'month' : 'year', steps };
}
