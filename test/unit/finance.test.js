import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { NEW_EXPENSE } from '../../domain/changes/booksChanges.js';
import { setOnPalms } from '../../domain/changes/palmChanges.js';
import { addDaysTo } from '../../domain/days.js';
import { entriesOf } from '../../domain/finance/entries.js';
import { expenseInputs, saleInputs, typedSaleAmount } from '../../domain/finance/inputs.js';
import {
  entriesBehind,
  expensesByCategory,
  palmValueOf,
  profitOf,
  profitReport,
} from '../../domain/finance/profit.js';
import { nextDueDay } from '../../domain/finance/recurring.js';
import { timelineOf } from '../../domain/finance/timeline.js';
import { unpostedMonths } from '../../domain/finance/unposted.js';
import { ALL_TIME, monthOf, shiftPeriod, wholeMonth, wholeYear } from '../../domain/periods.js';
import { twoPhones } from '../support/memory/twoPhones.js';
import { palmsNumbered } from '../support/work.js';

const DAY = '2026-06-01';
const YEAR = wholeYear(2026);

const sale = (kg, unitPrice, date = DAY) => ({ kg, unitPrice, date });
const expense = (amount, fields) => ({
  ...NEW_EXPENSE,
  category: 'water',
  date: DAY,
  amount,
  ...fields,
});
const pay = (amount, fields) => ({
  kind: 'salary',
  month: '2026-06',
  currency: 'SAR',
  farmIds: ['a'],
  amount,
  ...fields,
});
const booksOf = (id, currency, records) => ({
  farm: { id, currency },
  sales: [],
  expenses: [],
  ...records,
});

function entriesIn(
  { payItems = [], currency = 'SAR', ...records },
  period = YEAR,
  today = '2027-06-01',
) {
  const owned = { books: [booksOf('a', currency, records)], people: [{ payItems }] };
  return entriesOf(owned, { farmIds: ['a'], period, today });
}
const profitIn = (...inputs) => profitOf(entriesIn(...inputs));

test("a sale is rounded, halves up, to its currency's minor unit", () => {
  assert.equal(profitIn({ sales: [sale(12.5, 7.35)] }).income, 91_88);
  assert.equal(profitIn({ sales: [sale(0.5, 2.01)] }).income, 1_01);
  assert.equal(profitIn({ sales: [sale(12.5, 1.235)], currency: 'KWD' }).income, 15_438);
});

test('a period includes both its ends', () => {
  const sales = [
    sale(1, 100, '2026-01-01'),
    sale(1, 200, '2026-12-31'),
    sale(1, 400, '2027-01-01'),
  ];
  assert.equal(profitIn({ sales }).income, 300_00);
});

test('assets stand beside net profit, and an advance costs nothing', () => {
  const { net, afterAssets } = profitIn({
    sales: [sale(10000, 10)],
    expenses: [expense(16000), expense(60000, { isAsset: true })],
    payItems: [
      pay(17900),
      pay(200, { kind: 'bonus' }),
      pay(100, { kind: 'deduction' }),
      pay(500, { kind: 'advance' }),
    ],
  });
  assert.deepEqual([net, afterAssets], [66_000_00, 6_000_00]);
});

test('a change of currency keeps the figure as typed', () => {
  const expenses = [expense(100.5)];
  assert.equal(profitIn({ expenses }).expenses, 100_50);
  assert.equal(profitIn({ expenses, currency: 'KWD' }).expenses, 100_500);
});

test("a recurring cost falls due up to today, on its day or the month's last", () => {
  const rent = expense(500, { recurring: 'monthly', date: '2026-01-31' });
  const entries = entriesIn({ expenses: [rent] }, YEAR, '2026-04-15');
  assert.deepEqual(
    entries.map(({ date }) => date),
    ['2026-01-31', '2026-02-28', '2026-03-31'],
  );
  assert.equal(profitOf(entries).expenses, 1500_00);
  assert.equal(nextDueDay(rent, '2026-03-31'), '2026-04-30');
  assert.deepEqual(entriesIn({ expenses: [rent] }, YEAR, '2026-01-30'), []);

  const leap = expense(1, { recurring: 'yearly', date: '2024-02-29' });
  const later = entriesIn(
    { expenses: [leap] },
    { from: '2026-03-01', to: '2030-01-01' },
    '2028-03-01',
  );
  assert.deepEqual(
    later.map(({ date }) => date),
    ['2027-02-28', '2028-02-29'],
  );
});

test('a new price applies from its day, and stopping keeps the past', () => {
  const prices = { '2026-03-31': 600, '2026-02-01': null };
  const rent = expense(500, {
    recurring: 'monthly',
    date: '2026-01-31',
    prices,
    endsOn: '2026-04-30',
  });
  assert.deepEqual(
    entriesIn({ expenses: [rent] }).map(({ minor }) => minor / 100),
    [500, 500, 600, 600],
  );
  assert.equal(nextDueDay(rent, '2026-04-30'), undefined);
});

test('a first payment moved past a new price costs the amount that the form shows', () => {
  const prices = { '2026-03-01': 600, '2026-12-01': 800 };
  const rent = expense(700, { recurring: 'monthly', date: '2026-10-01', prices });
  assert.equal(profitIn({ expenses: [rent] }).expenses, 2_200_00);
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

test('a sale being typed has an amount only once it could be saved', () => {
  const amountOf = (kg, unitPrice) => typedSaleAmount({ kg, unitPrice }, 'SAR');
  assert.equal(amountOf('١٢٫٥', '7,35'), 91_88);
  for (const slip of ['', '-5', '1,500', 'ten', '9'.repeat(30)]) {
    assert.deepEqual([amountOf(slip, '5'), amountOf('5', slip)], [null, null], slip);
  }
});

test('a report has one total for each currency, with payroll split or unallocated', () => {
  const books = [
    ...['a', 'b', 'c'].map((id) => booksOf(id, 'SAR')),
    booksOf('d', 'EGP', { sales: [sale(1, 70)] }),
  ];
  const farmIds = ['a', 'b', 'c', 'd'];
  const people = [{ payItems: [pay(1000, { farmIds }), pay(5, { farmIds, currency: 'KWD' })] }];
  function reportOn(ids) {
    const entries = entriesOf({ books, people }, { farmIds: ids, period: YEAR, today: DAY });
    const farms = books.map(({ farm }) => farm).filter(({ id }) => ids.includes(id));
    return profitReport(entries, farms).map(({ currency, total, parts }) => [
      currency,
      total.net,
      parts.map(({ profit }) => profit.payroll),
    ]);
  }
  assert.deepEqual(reportOn([...farmIds, null]), [
    ['SAR', -1000_00, [333_34, 333_33, 333_33]],
    ['EGP', 70_00, [0]],
    ['KWD', -5_000, [5_000]],
  ]);
  assert.deepEqual(reportOn(['b']), [['SAR', -333_33, [333_33]]]);
});

test('a report names the unposted months, from the first sign of a person up to today', () => {
  const member = { baseSalary: 1500, currency: 'SAR', farmIds: ['a'], archived: false };
  const books = [booksOf('a', 'SAR'), booksOf('b', 'SAR')];
  const monthsFor = (person, farmIds = ['a']) =>
    unpostedMonths({ books, people: [person] }, { farmIds, period: YEAR, today: '2026-05-10' });
  const payItems = [pay(1500, { month: '2026-02' }), pay(1500, { month: '2026-04' })];

  assert.deepEqual(monthsFor({ member, payItems }), ['2026-03', '2026-05']);
  assert.deepEqual(monthsFor({ member, payItems }, ['b']), []);
  assert.deepEqual(monthsFor({ member: { ...member, archived: true }, payItems }), []);
  const neverPaid = { ...member, updatedAt: new Date(2026, 3, 20).getTime() };
  assert.deepEqual(monthsFor({ member: neverPaid, payItems: [] }), ['2026-04', '2026-05']);
});

test('3,950 living palms at 800 are worth 3,160,000', async () => {
  const { a, farmId } = await twoPhones({ palms: 4000 });
  await a.write(
    setOnPalms(farmId, a.grove(farmId), palmsNumbered(a, farmId, '1-50'), { health: 'dead' })
      .changes,
  );
  assert.deepEqual(palmValueOf({ palmValue: 800, currency: 'SAR' }, a.grove(farmId)), {
    living: 3950,
    minor: 3_160_000_00,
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
