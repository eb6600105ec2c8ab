import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addExpense,
  addSale,
  expenseChanges,
  setPrice,
} from '../../domain/changes/booksChanges.js';
import { deleteFarm } from '../../domain/changes/farmChanges.js';
import { booksFeed, PATH } from '../../domain/feeds.js';
import { listRecords, selectCollection } from '../../src/store/selectors.js';
import { admin } from '../support/admin.js';
import { crewOnFarm } from '../support/crew.js';
import { emulatorPhone } from '../support/emulatorPhone.js';
import { harvestsOn } from '../support/harvests.js';
import { newId, syncAll } from '../support/headlessPhone.js';

const spend = (farmId, amount, fields) =>
  addExpense(farmId, { id: newId(), category: 'rent', date: '2026-01-31', amount, ...fields });

const expensesOn = (phone, farmId) =>
  listRecords(selectCollection(phone.state(), booksFeed(farmId), 'expenses'));

const storedOn = (phone) => [...phone.storage.values].join();

async function ownersPhones() {
  const a = await emulatorPhone();
  return { a, b: await emulatorPhone(a.account.address), farmId: await a.addFarm() };
}

test("a farm's books open on first use, never reach its staff, and are erased with it", async () => {
  const { owner, supervisor, worker, farmId, syncCrew } = await crewOnFarm();
  const head = admin.db.doc(PATH.feed(booksFeed(farmId)));
  assert.equal((await head.get()).exists, false);

  await owner.write(
    addSale(farmId, { id: newId(), date: '2026-01-05', kg: 5, unitPrice: 7, note: 'Private' }),
  );
  await owner.write(spend(farmId, 500, { note: 'Private' }));
  await syncCrew();
  assert.equal((await head.listCollections()).length, 2);
  assert.deepEqual(
    [owner, supervisor, worker].map((phone) => storedOn(phone).includes('Private')),
    [true, false, false],
  );

  await owner.write(deleteFarm(farmId));
  await owner.sync();
  assert.deepEqual(await head.listCollections(), []);
  assert.ok(!storedOn(owner).includes('Private'));
});

test('of three expenses the second is refused and kept, and the others upload', async () => {
  const { a, b, farmId } = await ownersPhones();
  const soldId = await a.addFarm();
  await syncAll(a, b);
  await b.write(deleteFarm(soldId));
  await b.sync();
  for (const [index, id] of [farmId, soldId, farmId].entries()) await a.write(spend(id, index + 1));
  await syncAll(a, b);

  assert.deepEqual(
    expensesOn(b, farmId).map(({ amount }) => amount),
    [1, 3],
  );
  assert.deepEqual(a.outbox(), ['holderDeleted']);
});

test('new prices, a stop and a receipt from two offline phones all hold', async () => {
  const { a, b, farmId } = await ownersPhones();
  const id = newId();
  await a.write(spend(farmId, 500, { id, recurring: 'monthly' }));
  await syncAll(a, b);
  await a.write(setPrice(farmId, id, { from: '2026-03-01', amount: 600 }));
  await a.write(expenseChanges.update(farmId, id, { receiptPath: 'receipt.jpg' }));
  await b.write(setPrice(farmId, id, { from: '2026-06-01', amount: 700 }));
  await b.write(expenseChanges.update(farmId, id, { endsOn: '2026-09-01' }));
  await syncAll(b, a);

  const [{ prices, endsOn, receiptPath }] = expensesOn(a, farmId);
  assert.deepEqual(
    [prices, endsOn, receiptPath],
    [{ '2026-03-01': 600, '2026-06-01': 700 }, '2026-09-01', 'receipt.jpg'],
  );
  assert.deepEqual(expensesOn(b, farmId), expensesOn(a, farmId));
});

test("two phones' edits of a group harvest come through Firestore whole", async () => {
  const { a, b, farmId } = await ownersPhones();
  const [onA, onB] = [a, b].map((phone) => harvestsOn(phone, farmId));
  await onA.log('1-4', 100);
  await syncAll(a, b);
  await onA.correct(1, { kg: 40 });
  await onA.delete(2);
  await onB.correct('group', { kg: 80 });
  await onB.correct(1, { grade: 'B' });
  await syncAll(a, b);

  for (const harvests of [onA, onB]) {
    assert.deepEqual(harvests.byPalm(), { 1: [40], 3: [20], 4: [20] });
    assert.equal(harvests.find(1).grade, 'B');
  }
});
