import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateFarm } from '../../../domain/changes/farmChanges.js';
import { editPalms } from '../../../domain/changes/palmChanges.js';
import { selectFarms } from '../../../src/store/selectors.js';
import { memoryServer } from '../../support/memory/server.js';
import { memoryStorage } from '../../support/memory/storage.js';
import { twoPhones } from '../../support/memory/twoPhones.js';

function phoneWith(limits) {
  const server = memoryServer();
  return server.openPhone(server.addUser(), { storage: memoryStorage(limits) });
}

test('20,000 palms load from storage that cannot read a value over 1 MB', async () => {
  const phone = await phoneWith({ largestValue: 1e6 });
  const farmId = await phone.addFarm(20000);
  const saved = phone.palms(farmId);
  await phone.restart();
  assert.deepEqual(phone.palms(farmId), saved);

  await phone.sync();
  await phone.restart();
  assert.equal(saved.length, 20000);
  assert.deepEqual(phone.palms(farmId), saved);
});

test('on a full phone a save is refused whole, and older data is intact', async () => {
  const phone = await phoneWith({ capacity: 50_000 });
  const farmId = await phone.addFarm(100);
  await assert.rejects(phone.addFarm(20000), { code: 'storageFull' });
  await phone.write(updateFarm(farmId, { name: 'Still saves' }));
  await phone.restart();

  assert.deepEqual(
    selectFarms(phone.state()).map((farm) => farm.name),
    ['Still saves'],
  );
  assert.equal(phone.palms(farmId).length, 100);
});

test('an edit to one palm of 20,000 rewrites one chunk', async () => {
  const { a, farmId } = await twoPhones({ palms: 20000 });
  const written = [];
  a.storage.beforeWrite = (key) => written.push(key);
  await a.write(editPalms(farmId, [{ id: a.palm(farmId, 7).id, health: 'sick' }]));
  await a.sync();

  assert.equal(written.filter((key) => key.includes('/feeds/')).length, 1);
});

test('a pull with nothing new is one read, and writes nothing', async () => {
  const { a } = await twoPhones();
  a.calls = [];
  a.storage.beforeWrite = (key) => assert.fail(key);
  await a.sync();

  assert.deepEqual(
    a.calls.map((call) => call.name),
    ['readUser'],
  );
});
