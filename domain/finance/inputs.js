import { object } from 'yup';
import { MAX_AMOUNT } from '../limits.js';
import { moneyInput, toMinor } from '../money.js';
import { EXPENSE_FIELDS, SALE_FIELDS } from '../records/books.js';
import { daySchema, decimalSchema, pastDaySchema, withRule } from '../schemas.js';
import { isRecurring } from './recurring.js';

/** A price for a kilogram may be finer than its currency: only the sale's amount is rounded. */
export const PRICE_DECIMALS = 4;

const saleFigures = object({
  kg: SALE_FIELDS.kg,
  unitPrice: withRule(
    decimalSchema(PRICE_DECIMALS).concat(SALE_FIELDS.unitPrice),
    (price, { kg }) => price * kg > MAX_AMOUNT && 'totalTooBig',
  ),
});

export const saleInputs = (today) =>
  object({ ...SALE_FIELDS, ...saleFigures.fields, date: pastDaySchema(today) });

/** What a sale comes to while it is being typed, in minor units: null until it could be saved. */
export function typedSaleAmount(typed, currency) {
  if (!saleFigures.isValidSync(typed)) return null;
  const { kg, unitPrice } = saleFigures.cast(typed);
  return toMinor(unitPrice, currency, kg);
}

export const expenseInputs = (currency, today) =>
  object({
    ...EXPENSE_FIELDS,
    amount: moneyInput(currency).required(),
    date: withRule(
      EXPENSE_FIELDS.date,
      (date, expense) => date > today && !isRecurring(expense) && 'futureDay',
    ),
    endsOn: withRule(
      EXPENSE_FIELDS.endsOn,
      (endsOn, expense) =>
        isRecurring(expense) && endsOn && endsOn < expense.date && 'endsBeforeStart',
    ),
  });

/** For a new price, or to correct the one that applies from `ownDay`. */
export function priceInputs(cost, currency, ownDay) {
  function findDayProblem(from) {
    if (from <= cost.date) return 'priceBeforeStart';
    return from !== ownDay && cost.prices?.[from] && 'priceDayTaken';
  }
  return object({
    amount: moneyInput(currency).required(),
    from: withRule(daySchema.required(), findDayProblem),
  });
}
