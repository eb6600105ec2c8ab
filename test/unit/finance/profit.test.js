import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setOnPalms } from '../../../domain/changes/palmChanges.js';
import { entriesOf } from '../../../domain/finance/entries.js';
import { palmValueOf, profitReport } from '../../../domain/finance/profit.js';
import { unpostedMonths } from '../../../domain/finance/unposted.js';
import { twoPhones } from '../../support/memory/twoPhones.js';
import { palmsNumbered } from '../../support/work.js';
import { booksOf, DAY, expense, pay, profitIn, sale, YEAR } from './books.js';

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
