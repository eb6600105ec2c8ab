import { shareOf, toMinor } from '../money.js';

// Results are in minor units.

const COST_SIGN = { salary: 1, bonus: 1, deduction: -1, advance: 0 };

const minorOf = ({ amount, currency }) => toMinor(amount, currency);

function settle(items, broughtForward) {
  const sums = { salary: 0, bonus: 0, deduction: 0, advance: 0 };
  for (const item of items) sums[item.kind] += minorOf(item);
  const cost = sums.salary + sums.bonus - sums.deduction;
  const balance = cost - sums.advance - broughtForward;
  return {
    ...sums,
    cost,
    broughtForward,
    toPay: Math.max(0, balance),
    carried: Math.max(0, -balance),
  };
}

function statementIn(currency, allItems, month) {
  const items = allItems.filter((item) => item.currency === currency && item.month <= month);
  const months = [...new Set([...items.map((item) => item.month), month])].sort();
  const next = ({ carried }, each) =>
    settle(
      items.filter((item) => item.month === each),
      carried,
    );
  return { currency, ...months.reduce(next, { carried: 0 }) };
}

/** One person's month, with any advance carried into it: a statement for each currency with a figure. */
export function statementsOf(items, month) {
  const currencies = [...new Set(items.map((item) => item.currency))];
  const hasFigure = ({ currency, ...figures }) => Object.values(figures).some(Boolean);
  return currencies.map((currency) => statementIn(currency, items, month)).filter(hasFigure);
}

export function totalByCurrency(statements) {
  const totals = {};
  for (const { currency, cost, toPay } of statements) {
    totals[currency] ??= { currency, cost: 0, toPay: 0 };
    totals[currency].cost += cost;
    totals[currency].toPay += toPay;
  }
  return Object.values(totals);
}

/** What a pay item costs each of the `farms`: `[{ farmId, cost }]`, with a null farm if none can bear it. */
export function allocatePay(item, farms) {
  const cost = COST_SIGN[item.kind] * minorOf(item);
  const bears = (farmId) =>
    farms.some(({ id, currency }) => id === farmId && currency === item.currency);
  const farmIds = item.farmIds.filter(bears);
  if (farmIds.length === 0) return [{ farmId: null, cost }];
  return farmIds.map((farmId, index) => ({ farmId, cost: shareOf(cost, farmIds.length, index) }));
}

export const salaryFor = (items, month) =>
  items.find((item) => item.kind === 'salary' && item.month === month);

export const awaitsSalary = ({ member, payItems }, month) =>
  !member.archived && member.baseSalary > 0 && !salaryFor(payItems, month);
