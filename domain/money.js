import { Big } from 'big.js';
import currencies from 'currency-codes';
import { MAX_AMOUNT } from './limits.js';
import { decimalSchema } from './schemas.js';

// Records keep amounts as they were typed. Sums are made in whole minor units, so they are exact.

const DIGITS = new Map(currencies.data.map(({ code, digits }) => [code, digits]));

/** The ISO 4217 number of decimals. */
export const digitsOf = (currency) => DIGITS.get(currency) ?? 2;

/** An amount, times a quantity if it is a price, in minor units with halves rounded up. */
export const toMinor = (amount, currency, quantity = 1) =>
  new Big(amount)
    .times(quantity)
    .times(10 ** digitsOf(currency))
    .round(0, Big.roundHalfUp)
    .toNumber();

export const fromMinor = (minor, currency) => minor / 10 ** digitsOf(currency);

/** One of `count` equal shares of a whole number. The first few take what is left over. */
export const shareOf = (total, count, index) => {
  const size = Math.abs(total);
  return Math.sign(total) * (Math.floor(size / count) + (index < size % count ? 1 : 0));
};

/** An amount as typed into a form: more than nothing, and no finer than its currency. */
export const moneyInput = (currency) =>
  decimalSchema(digitsOf(currency)).positive().max(MAX_AMOUNT);
