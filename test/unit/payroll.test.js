import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { newMember } from '../../dev/sample/records.js';
import {
  addPay,
  leaveChanges,
  memberChanges,
  payChanges,
  postSalaries,
} from '../../domain/changes/teamChanges.js';
import { daysOfLeave } from '../../domain/team/leave.js';
import { allocatePay, statementsOf } from '../../domain/team/payroll.js';
import { selectPeople } from '../../src/store/teamSelectors.js';
import { newId, syncAll } from '../support/headlessPhone.js';
import { twoPhones } from '../support/memory/twoPhones.js';

const itemsOf = (month, amounts) =>
  Object.entries(amounts).map(([kind, amount]) => ({ kind, amount, month, currency: 'SAR' }));

test('an advance lowers what is still to pay, and not the cost', () => {
  const [{ cost, toPay }] = statementsOf(
    itemsOf('2026-03', { salary: 1500, bonus: 200, deduction: 100, advance: 500 }),
    '2026-03',
  );
  assert.deepEqual({ cost, toPay }, { cost: 1600_00, toPay: 1100_00 });
});

test('an advance above the pay is carried, also across an empty month', () => {
  const items = [
    ...itemsOf('2026-03', { salary: 1500, advance: 2000 }),
    ...itemsOf('2026-05', { salary: 1500 }),
  ];
  const figures = (month) =>
    statementsOf(items, month).map(({ toPay, carried }) => [toPay, carried]);
  assert.deepEqual(['2026-02', '2026-03', '2026-04', '2026-05'].map(figures), [
    [],
    [[0, 500_00]],
    [[0, 500_00]],
    [[1000_00, 0]],
  ]);
});

test('pay is split among the farms of its currency, or else is unallocated', () => {
  const farms = ['SAR', 'SAR', 'SAR', 'EGP'].map((currency, id) => ({ id, currency }));
  const [salary] = itemsOf('2026-03', { salary: 1000 });
  const split = (farmIds) =>
    allocatePay({ ...salary, farmIds }, farms).map(({ farmId, cost }) => [farmId, cost]);
  assert.deepEqual(split([0, 1, 2, 3]), [
    [0, 333_34],
    [1, 333_33],
    [2, 333_33],
  ]);
  assert.deepEqual(split([3]), [[null, 1000_00]]);
});

test('over any months, what is paid and advanced equals the cost and what is still carried', () => {
  const months = ['2026-01', '2026-02', '2026-03'];
  const kind = fc.constantFrom('salary', 'bonus', 'deduction', 'advance');
  const item = fc.record({
    kind,
    month: fc.constantFrom(...months),
    amount: fc.nat(1e6).map((fils) => fils / 1000),
    currency: fc.constant('KWD'),
  });
  const balances = (items) => {
    const statements = months.flatMap((month) => statementsOf(items, month));
    const over = statements.reduce(
      (sum, { toPay, advance, cost }) => sum + toPay + advance - cost,
      0,
    );
    assert.equal(over, statements.at(-1)?.carried ?? 0);
  };
  fc.assert(fc.property(fc.array(item), balances), { seed: 1 });
});

async function ownerWithMember() {
  const { server, a, b, farmId } = await twoPhones();
  const memberId = newId();
  await a.write(newMember(memberId, { name: 'Climber', farmIds: [farmId] }));
  await syncAll(a, b);
  return { server, a, b, memberId };
}

test('a salary is posted once, even from two offline phones, and a raise leaves it alone', async () => {
  const { a, b, memberId } = await ownerWithMember();
  const post = (phone) => phone.write(postSalaries(selectPeople(phone.state()), '2026-03'));
  const salaries = () => selectPeople(b.state())[0].payItems;
  for (const phone of [a, a, b]) await post(phone);
  await a.write(memberChanges.update(memberId, memberId, { baseSalary: 1800 }));
  await syncAll(a, b);
  assert.deepEqual(
    salaries().map((item) => item.amount),
    [1500],
  );

  await b.write(payChanges.delete(memberId, salaries()[0].id));
  await post(b);
  await a.write(memberChanges.delete(memberId, memberId));
  await syncAll(b, a);
  assert.deepEqual(
    salaries().map((item) => item.amount),
    [1800],
  );
  assert.deepEqual(a.outbox(), ['hasPayroll']);
});

test('a salary that another phone has meanwhile deleted or set otherwise is refused, not dropped', async () => {
  const { a, b, memberId } = await ownerWithMember();
  const personOn = (phone) => selectPeople(phone.state())[0];
  for (const month of ['2026-01', '2026-02']) {
    await a.write(postSalaries([personOn(a)], month));
    await b.write(addPay(personOn(b), { kind: 'salary', month, amount: 1800 }));
  }
  await a.write(payChanges.delete(memberId, personOn(a).payItems[0].id));
  await syncAll(a, b);
  assert.deepEqual(b.outbox(), ['salaryChangedElsewhere', 'salaryChangedElsewhere']);
});

test('after a lapse an owner can still archive someone, and nothing more', async () => {
  const { server, a, b, memberId } = await ownerWithMember();
  const edit = (fields) => a.write(memberChanges.update(memberId, memberId, fields));
  server.subscribe(a.account, 'trial', -20);
  await a.sync();
  await assert.rejects(edit({ archived: true, name: 'Renamed' }), { code: 'renewFirst' });
  await edit({ archived: true });
  await syncAll(a, b);
  assert.equal(selectPeople(b.state())[0].member.archived, true);
});

test('leave from 1 to 10 June is 10 days, and the server refuses an overlap from another phone', async () => {
  const { a, b, memberId } = await ownerWithMember();
  const take = (phone, from, to) =>
    phone.write(leaveChanges.create(memberId, newId(), { type: 'annual', from, to }));
  assert.equal(daysOfLeave({ from: '2026-06-01', to: '2026-06-10' }), 10);
  await take(a, '2026-06-01', '2026-06-10');
  await take(b, '2026-06-10', '2026-06-12');
  await take(b, '2026-05-30', '2026-05-31');
  await syncAll(a, b);
  assert.deepEqual(b.outbox(), ['leaveOverlaps']);
});
