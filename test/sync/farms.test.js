import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteFarm, updateFarm } from '../../domain/changes/farmChanges.js';
import { editPalms, removePalms } from '../../domain/changes/palmChanges.js';
import { nextPalmNumber } from '../../domain/palms/grove.js';
import { palmSetOf } from '../../domain/palms/palmSet.js';
import { admin } from '../support/admin.js';
import { emulatorPhone } from '../support/emulatorPhone.js';
import { syncAll } from '../support/headlessPhone.js';
import { plot } from '../support/plots.js';

async function sharedFarm(palms) {
  const a = await emulatorPhone();
  const b = await emulatorPhone(a.account.address);
  const farmId = await a.addFarm(palms);
  await syncAll(a, b);
  return { a, b, farmId };
}

test('a farm of several batches and pages arrives whole on a second phone', async () => {
  const { a, b, farmId } = await sharedFarm(15000);

  assert.deepEqual(b.farm(farmId).boundary, plot(15000).boundary);
  assert.equal(b.palms(farmId).length, 15000);
  assert.deepEqual(b.palms(farmId), a.palms(farmId));
  assert.deepEqual(a.outbox(), []);
});

test('a moved palm has exactly its new place, and a removed one keeps its number taken', async () => {
  const { a, b, farmId } = await sharedFarm(10);
  const before = a.palms(farmId);
  const position = { lng: 49.58612, lat: 25.38312 };
  await a.write(editPalms(farmId, [{ id: before[4].id, position }]));
  await a.write(removePalms(farmId, palmSetOf([before[9].id])));
  await syncAll(a, b);

  assert.deepEqual(b.palms(farmId), before.slice(0, 9).with(4, { ...before[4], ...position }));
  assert.equal(nextPalmNumber(b.grove(farmId)), 11);
});

test('two phones that upload at the same moment lose nothing', async () => {
  const { a, b, farmId } = await sharedFarm(10);
  await a.write(updateFarm(farmId, { name: 'From A' }));
  await b.write(updateFarm(farmId, { palmValue: 800 }));
  await Promise.all([a.push(), b.push()]);
  await syncAll(a, b);

  assert.deepEqual([a.farm(farmId).name, a.farm(farmId).palmValue], ['From A', 800]);
  assert.deepEqual(b.farm(farmId), a.farm(farmId));
});

test('a deleted farm is erased from the server and from every phone', async () => {
  const { a, b, farmId } = await sharedFarm(10);
  await a.write(deleteFarm(farmId));
  await syncAll(a, b);

  assert.deepEqual(await admin.db.doc(`feeds/farm-${farmId}`).listCollections(), []);
  for (const phone of [a, b]) assert.ok(![...phone.storage.values].join().includes(farmId));
});
