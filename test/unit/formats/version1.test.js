import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { harvestsIn } from '../../../domain/production/harvests.js';
import { recordsIn, selectFarms } from '../../../src/store/selectors.js';
import { syncAll } from '../../support/headlessPhone.js';
import { memoryServer } from '../../support/memory/server.js';
import { memoryStorage } from '../../support/memory/storage.js';
import { workLogOf } from '../../support/work.js';

// What release 1 stored on a phone, with unsent work, and on the server. Never edit or regenerate it:
// a later release must open it as it is, or through a migration.
const SAMPLE = readFileSync(new URL('version1.json', import.meta.url), 'utf8');
const { account, farmId } = JSON.parse(SAMPLE);

async function openSample() {
  const { savedAt, phone, server: documents } = JSON.parse(SAMPLE);
  const [server, storage] = [memoryServer(), memoryStorage()];
  await server.clock.advance(savedAt - server.clock.now());
  for (const [path, document] of Object.entries(documents)) server.documents.set(path, document);
  for (const [key, value] of Object.entries(phone)) storage.values.set(key, value);
  return { server, phone: await server.openPhone(account, { storage }) };
}

function assertWhole(phone) {
  const all = (entity) =>
    Object.values(phone.state().feeds).flatMap((feed) => recordsIn(feed, entity));
  const { id, ...palm } = phone.palm(farmId, 30);
  assert.deepEqual(
    selectFarms(phone.state()).map((farm) => [farm.name, phone.palms(farm.id).length]),
    [
      ['North Grove', 9],
      ['Unsent', 4],
    ],
  );
  assert.equal(phone.farm(farmId).boundary.coordinates[0].length, 5);
  assert.deepEqual(palm, {
    number: 30,
    lat: 25.38312,
    lng: 49.58612,
    variety: 'khalas',
    plantedOn: '2022-03-01',
    health: 'watch',
    notes: 'مائلة',
    removed: false,
  });
  assert.deepEqual(Object.values(workLogOf(phone, farmId)), [
    { note: 'Dry fronds', numbers: [4, 7, 8] },
  ]);
  assert.deepEqual(
    all('harvests')
      .flatMap(harvestsIn)
      .map(({ kg }) => kg)
      .sort(),
    [10, 25],
  );

  const expected = {
    sales: ['unitPrice', 8],
    expenses: ['amount', 60],
    tasks: ['status', 'done'],
    members: ['role', 'supervisor', 'worker'],
    payItems: ['amount', 9000],
    documents: ['title', 'contract'],
    leave: ['type', 'annual'],
    diagnoses: ['part', 'frond'],
  };
  for (const [entity, [field, ...values]] of Object.entries(expected)) {
    assert.deepEqual(
      all(entity)
        .map((record) => record[field])
        .sort(),
      values,
      entity,
    );
  }
  assert.equal(all('identifications').length, 1);
}

test("a phone's version 1 data opens whole with no network", async () => {
  assertWhole((await openSample()).phone);
});

test("its unsent work uploads onto the server's version 1 data, and a new phone gets it all", async () => {
  const { server, phone } = await openSample();
  const fresh = await server.openPhone(account);
  await syncAll(phone, fresh);
  assert.deepEqual(phone.outbox(), []);
  assertWhole(fresh);
});
