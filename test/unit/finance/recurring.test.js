import assert from 'node:assert/strict';
import { test } from 'node:test';
import { profitOf } from '../../../domain/finance/profit.js';
import { nextDueDay } from '../../../domain/finance/recurring.js';
import { entriesIn, expense, profitIn, YEAR } from './books.js';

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
