import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expenseInputs, saleInputs, typedSaleAmount } from '../../../domain/finance/inputs.js';
import { DAY, expense, profitIn, sale } from './books.js';

test("a sale is rounded, halves up, to its currency's minor unit", () => {
  assert.equal(profitIn({ sales: [sale(12.5, 7.35)] }).income, 91_88);
  assert.equal(profitIn({ sales: [sale(0.5, 2.01)] }).income, 1_01);
  assert.equal(profitIn({ sales: [sale(12.5, 1.235)], currency: 'KWD' }).income, 15_438);
});

test('a change of currency keeps the figure as typed', () => {
  const expenses = [expense(100.5)];
  assert.equal(profitIn({ expenses }).expenses, 100_50);
  assert.equal(profitIn({ expenses, currency: 'KWD' }).expenses, 100_500);
});

test('a sale being typed has an amount only once it could be saved', () => {
  const amountOf = (kg, unitPrice) => typedSaleAmount({ kg, unitPrice }, 'SAR');
  assert.equal(amountOf('١٢٫٥', '7,35'), 91_88);
  for (const slip of ['', '-5', '1,500', 'ten', '9'.repeat(30)]) {
    assert.deepEqual([amountOf(slip, '5'), amountOf('5', slip)], [null, null], slip);
  }
});

test('money is read in any notation, and a slip gets its own message', async () => {
  const outcome = (schema, field, values) =>
    schema.validate(values).then(
      (clean) => clean[field],
      ({ errors }) => errors[0].code,
    );
  const spent = (amount, fields, currency = 'SAR') =>
    outcome(expenseInputs(currency, DAY), 'amount', expense(amount, fields));
  const priced = (kg, price) =>
    outcome(saleInputs(DAY), 'unitPrice', { ...sale(kg, price), note: '' });
  const cases = [
    [spent('1,250.50'), 1250.5],
    [spent('1 250,50'), 1250.5],
    [spent('1,500'), 'numberAmbiguous'],
    [spent('-5'), 'notPositive'],
    [spent('1.235'), 'tooManyDecimals'],
    [spent('1.235', {}, 'KWD'), 1.235],
    [spent('5', { date: '2026-06-02' }), 'futureDay'],
    [spent('5', { date: '2026-06-02', recurring: 'yearly' }), 5],
    [spent('5', { endsOn: '2026-05-31', recurring: 'monthly' }), 'endsBeforeStart'],
    [priced('10', '٧٫١٢٥'), 7.125],
    [priced('10', '7.12345'), 'tooManyDecimals'],
    [priced('9000000', '9000000'), 'totalTooBig'],
  ];
  assert.deepEqual(
    await Promise.all(cases.map(([found]) => found)),
    cases.map(([, expected]) => expected),
  );
});
