import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editPalms } from '../../../domain/changes/palmChanges.js';
import { correctWork, workChanges } from '../../../domain/changes/workChanges.js';
import { farmFeed } from '../../../domain/feeds.js';
import { findOverruledEdit } from '../../../src/store/overruled.js';
import { selectRecord, selectRefusal } from '../../../src/store/selectors.js';
import { newId, syncAll } from '../../support/headlessPhone.js';
import { DAY } from '../../support/memory/clock.js';
import { twoPhones } from '../../support/memory/twoPhones.js';
import { sendUnchecked } from '../../support/uncheckedBatch.js';
import { deleteFrom, logOn, palmsNumbered, workLogOf } from '../../support/work.js';

async function entryOnFivePalms(options) {
  const { server, a, b, farmId } = await twoPhones(options);
  const id = await logOn(a, farmId, '1-5');
  await syncAll(a, b);
  return { server, a, b, farmId, id, numbersOn: (phone) => workLogOf(phone, farmId)[id]?.numbers };
}

for (const order of [(a, b) => [a, b], (a, b) => [b, a]]) {
  test(`two offline removals both hold, synced ${order('a', 'b')}`, async () => {
    const { a, b, farmId, id, numbersOn } = await entryOnFivePalms();
    await deleteFrom(a, farmId, id, 2);
    await deleteFrom(b, farmId, id, 3);
    await syncAll(...order(a, b));
    for (const phone of [a, b]) assert.deepEqual(numbersOn(phone), [1, 4, 5]);
  });
}

test("an edit that loses to another phone's deletion is noticed once, by its author", async () => {
  const { a, b, farmId, id } = await entryOnFivePalms();
  const noticed = [];
  for (const [name, phone] of Object.entries({ a, b })) {
    phone.store.subscribe((...states) => findOverruledEdit(...states) && noticed.push(name));
    await phone.write(workChanges.update(farmId, id, { note: name }));
  }
  await a.write(workChanges.delete(farmId, id));
  await syncAll(a, b);
  assert.deepEqual(noticed, ['b']);
});

test('removals that together empty an entry remove it', async () => {
  const { a, b, farmId, id, numbersOn } = await entryOnFivePalms();
  await deleteFrom(a, farmId, id, '1-3');
  await deleteFrom(b, farmId, id, '4-5');
  await syncAll(a, b);
  assert.deepEqual([a, b].map(numbersOn), [undefined, undefined]);
});

test('remove palm 2, delete from all, Undo leaves 1, 3, 4 and 5', async () => {
  const { a, b, farmId, id, numbersOn } = await entryOnFivePalms();
  await deleteFrom(a, farmId, id, 2);
  const held = await a.write(workChanges.delete(farmId, id), { hold: true });
  await a.sync();
  assert.equal(numbersOn(a), undefined);
  await a.store.withdraw(held);
  await syncAll(a, b);
  for (const phone of [a, b]) assert.deepEqual(numbersOn(phone), [1, 3, 4, 5]);
});

test('a deletion holds if the app is killed under its toast, and is then final', async () => {
  const { a, b, farmId, id, numbersOn } = await entryOnFivePalms();
  const held = await deleteFrom(a, farmId, id, 2, { hold: true });
  await a.restart();
  await assert.rejects(a.store.withdraw(held), { code: 'tooLateToUndo' });
  await syncAll(a, b);
  assert.deepEqual(numbersOn(b), [1, 3, 4, 5]);
});

test('an entry follows its palms through renumbering, and its look-alike is never touched', async () => {
  const { a, farmId, id, numbersOn } = await entryOnFivePalms();
  const alike = await logOn(a, farmId, '1-5');
  await a.write(editPalms(farmId, [{ id: a.palm(farmId, 2).id, number: 77 }]));
  assert.deepEqual(numbersOn(a), [1, 3, 4, 5, 77]);
  await a.write(workChanges.delete(farmId, id));
  assert.deepEqual(workLogOf(a, farmId), { [alike]: { note: '', numbers: [1, 3, 4, 5, 77] } });
});

test('a correction of the palms does not bring back one that another phone removed', async () => {
  const { a, b, farmId, id } = await entryOnFivePalms();
  const entry = selectRecord(a.state(), farmFeed(farmId), 'workEntries', id);

  await deleteFrom(b, farmId, id, 3);
  await a.write(
    correctWork(farmId, entry, { note: 'Fixed', palms: palmsNumbered(a, farmId, '2-6') }),
  );
  await syncAll(b, a);
  assert.deepEqual(workLogOf(b, farmId), {
    [id]: { note: 'Fixed', numbers: [2, 4, 5, 6] },
  });
});

test('a refused deletion comes back with its reason', async () => {
  const { server, a, farmId, id, numbersOn } = await entryOnFivePalms();
  await deleteFrom(a, farmId, id, 2);
  server.subscribe(a.account, 'trial', 30);
  await server.clock.advance(60 * DAY);
  await a.sync();
  assert.deepEqual(numbersOn(a), [1, 2, 3, 4, 5]);
  assert.equal(selectRefusal(a.state(), id), 'subscriptionLapsed');
});

test("a supervisor changes their own entries and a palm's condition, and nothing else", async () => {
  const { b, farmId, id } = await entryOnFivePalms({ second: 'supervisor' });
  const own = await logOn(b, farmId, '1-2');
  await b.sync();
  const attempts = (entryId) => [
    ...workChanges.update(farmId, entryId, { note: 'Mine' }),
    ...workChanges.detach(farmId, entryId, palmsNumbered(b, farmId, 1)),
    ...workChanges.delete(farmId, entryId),
  ];
  const editPalm = (fields) => editPalms(farmId, [{ id: b.palm(farmId, 1).id, ...fields }]);
  const forbidden = [
    ...attempts(id),
    ...editPalm({ number: 9 }),
    ...editPalm({ position: { lat: 1, lng: 1 } }),
  ];

  for (const change of forbidden) await assert.rejects(b.write([change]), { code: 'notAllowed' });
  assert.deepEqual(await sendUnchecked(b, forbidden), Array(5).fill('notAllowed'));
  assert.deepEqual(
    await sendUnchecked(b, [...attempts(own), ...editPalm({ health: 'sick' })]),
    Array(4).fill('accepted'),
  );
});

test('work on palms that the farm does not have is refused', async () => {
  const { a, farmId } = await twoPhones();
  const fields = {
    type: 'pruning',
    date: '2026-01-05',
    note: '',
    loggedAt: 0,
    palms: { [newId()]: [[0, 4]] },
  };
  assert.deepEqual(await sendUnchecked(a, workChanges.create(farmId, newId(), fields)), [
    'missing',
  ]);
});
