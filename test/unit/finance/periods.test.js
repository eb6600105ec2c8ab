import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDaysTo } from '../../../domain/days.js';
import { entriesBehind, expensesByCategory, profitOf } from '../../../domain/finance/profit.js';
import { timelineOf } from '../../../domain/finance/timeline.js';
import { ALL_TIME, monthOf, shiftPeriod, wholeMonth, wholeYear } from '../../../domain/periods.js';
import { entriesIn, pay, profitIn, sale, YEAR } from './books.js';

test('a period includes both its ends', () => {
  const sales = [
    sale(1, 100, '2026-01-01'),
    sale(1, 200, '2026-12-31'),
    sale(1, 400, '2027-01-01'),
  ];
  assert.equal(profitIn({ sales }).income, 300_00);
});

test('a period steps by its own length, in months where it is made of them', () => {
  assert.deepEqual(shiftPeriod(wholeYear(2025), -1), wholeYear(2024));
  assert.deepEqual(shiftPeriod(wholeMonth('2028-01'), 1), { from: '2028-02-01', to: '2028-02-29' });
  assert.deepEqual(shiftPeriod({ from: '2026-01-01', to: '2026-03-31' }, -1), {
    from: '2025-10-01',
    to: '2025-12-31',
  });
  assert.deepEqual(shiftPeriod({ from: '2026-12-21', to: '2026-12-27' }, 1), {
    from: '2026-12-28',
    to: '2027-01-03',
  });
});

test('a chart keeps to its period, and turns to years beyond twelve months', () => {
  const part = timelineOf([], { from: '2026-01-20', to: '2026-02-10' });
  assert.deepEqual(
    part.steps.map(({ period }) => period),
    [
      { from: '2026-01-20', to: '2026-01-31' },
      { from: '2026-02-01', to: '2026-02-10' },
    ],
  );
  const { unit, steps } = timelineOf(
    entriesIn({ sales: [sale(1, 1), sale(1, 1, '2019-01-01')] }, ALL_TIME),
    ALL_TIME,
  );
  assert.deepEqual([unit, ...steps.map(({ name }) => name)], ['year', '2019', '2026']);
});

test('property: twelve months add up to their year, and every figure to what is behind it', () => {
  const day = fc.nat(800).map((days) => addDaysTo('2025-03-01', days));
  const amount = fc.integer({ min: 1, max: 1e7 }).map((n) => n / 1000);
  const owned = fc.record({
    currency: fc.constantFrom('SAR', 'KWD', 'JPY'),
    sales: fc.array(fc.record({ kg: amount, unitPrice: amount, date: day })),
    expenses: fc.array(
      fc.record({
        amount,
        date: day,
        category: fc.constantFrom('water', 'Bee hives', 'bee-hives'),
        isAsset: fc.boolean(),
        recurring: fc.constantFrom('none', 'monthly', 'yearly'),
        endsOn: fc.option(day),
        prices: fc.dictionary(day, amount, { maxKeys: 2 }),
      }),
    ),
    payItems: fc.array(
      fc
        .record({ amount, month: day.map(monthOf), kind: fc.constantFrom('bonus', 'deduction') })
        .map((fields) => pay(0, fields)),
    ),
  });
  const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
  const holds = (records, today) => {
    const entries = entriesIn(records, YEAR, today);
    const { steps } = timelineOf(entries, YEAR);
    const months = steps.map(({ period }) => profitIn(records, period, today));
    assert.equal(months.length, 12);
    assert.deepEqual(
      months,
      steps.map(({ profit }) => profit),
    );
    for (const [figure, total] of Object.entries(profitOf(entries))) {
      assert.equal(sum(months.map((month) => month[figure])), total);
      assert.equal(
        profitOf(entriesBehind(entries, { figure, currency: records.currency }))[figure],
        total,
      );
    }
    assert.equal(
      sum(expensesByCategory(entries).map(({ minor }) => minor)),
      profitOf(entries).expenses,
    );
    assert.ok(expensesByCategory(entries).length <= 2);
  };
  fc.assert(fc.property(owned, day, holds), { seed: 6, numRuns: 200 });
});
