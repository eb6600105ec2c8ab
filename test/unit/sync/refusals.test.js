import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateFarm } from '../../../domain/changes/farmChanges.js';
import { editPalms, plantPalms } from '../../../domain/changes/palmChanges.js';
import { newId, syncAll } from '../../support/headlessPhone.js';
import { DAY } from '../../support/memory/clock.js';
import { twoPhones } from '../../support/memory/twoPhones.js';
import { plot } from '../../support/plots.js';

test('a refused write is kept with its reason, and blocks nothing', async () => {
  const { a, b, farmId } = await twoPhones({ palms: 10000 });
  await a.write(updateFarm(farmId, { name: 'First' }));
  await a.write(plantPalms(farmId, newId(), plot(10100).palms));
  await a.write(updateFarm(farmId, { palmValue: 800 }));
  await syncAll(a, b);
  await a.restart();

  assert.deepEqual([b.farm(farmId).name, b.farm(farmId).palmValue], ['First', 800]);
  assert.equal(b.palms(farmId).length, 10000, 'no part of the grid is kept');
  assert.deepEqual(a.outbox(), ['farmFull']);
});

test('a refusal whose reply was lost is given again', async () => {
  const { server, b, farmId } = await twoPhones({ second: 'supervisor' });
  await b.write(editPalms(farmId, [{ id: b.palm(farmId, 1).id, health: 'sick' }]));
  server.setAccess(b.account, farmId, false);
  b.link = 'losingReplies';
  await assert.rejects(b.sync());
  b.link = 'up';
  await b.sync();

  assert.deepEqual(b.outbox(), ['noAccess']);
  assert.equal(b.farm(farmId), undefined);
  assert.ok(![...b.storage.values.values()].join().includes('North Grove'));
});

async function afterLapse() {
  const { server, a, farmId } = await twoPhones();
  await a.write(updateFarm(farmId, { name: 'In time' }));
  server.subscribe(a.account, 'trial', 30);
  await server.clock.advance(31 * DAY);
  const lateFarmId = await a.addFarm();
  await a.write(updateFarm(farmId, { palmValue: 5 }));
  await a.write(updateFarm(lateFarmId, { name: 'Late' }));
  await a.sync();
  return { server, a, farmId, lateFarmId };
}

test('entries made before a lapse upload, and later ones wait on the phone', async () => {
  const { a, farmId, lateFarmId } = await afterLapse();

  assert.deepEqual(a.outbox(), ['subscriptionLapsed', 'subscriptionLapsed', 'missing']);
  assert.deepEqual([a.farm(farmId).name, a.farm(farmId).palmValue], ['In time', null]);
  assert.equal(a.farm(lateFarmId).name, 'Late');
});

test('a renewal sends what waited, and what depended on it', async () => {
  const { server, a, lateFarmId } = await afterLapse();
  server.subscribe(a.account, 'premium', 365);
  await a.pull();
  await a.push();

  const other = await server.openPhone(a.account);
  await other.sync();
  assert.equal(other.farm(lateFarmId).name, 'Late');
  assert.equal(other.palms(lateFarmId).length, 10);
});

test('a discard takes what depended on the refused write, and nothing else', async () => {
  const { a, lateFarmId } = await afterLapse();
  await a.store.discard(a.state().writes[0].id);

  assert.equal(a.farm(lateFarmId), undefined);
  assert.deepEqual(a.outbox(), ['subscriptionLapsed']);
});

test('an entry made in time is refused once 14 days have passed since the lapse', async () => {
  const { server, a, farmId } = await twoPhones();
  await a.write(updateFarm(farmId, { name: 'In time' }));
  server.subscribe(a.account, 'trial', 30);
  await server.clock.advance(44 * DAY);
  await a.sync();

  assert.deepEqual(a.outbox(), ['subscriptionLapsed']);
});

test('a phone that knows of the lapse saves nothing, and still reads everything', async () => {
  const { a, farmId } = await afterLapse();
  await assert.rejects(a.write(updateFarm(farmId, { name: 'Too late' })), { code: 'renewFirst' });
  assert.equal(a.palms(farmId).length, 10);
});

test('a clock that runs years ahead does not lock a paid-up farm', async () => {
  const { a, farmId } = await twoPhones();
  a.clockErrorMs = 2000 * DAY;
  await a.sync();
  await a.restart();
  await a.write(updateFarm(farmId, { name: 'Saved' }));
  await a.sync();
  assert.deepEqual([a.farm(farmId).name, a.outbox()], ['Saved', []]);
});

test('Standard refuses a fourth farm on the phone and the server, and keeps those beyond it', async () => {
  const { server, a, b } = await twoPhones();
  const farmIds = [await a.addFarm(), await a.addFarm(), await a.addFarm()];
  await a.sync();
  server.subscribe(a.account, 'standard', 365);
  await b.addFarm();
  for (const farmId of farmIds) await a.write(updateFarm(farmId, { name: 'Kept' }));
  await syncAll(a, b);

  await assert.rejects(a.addFarm(), { code: 'farmLimit' });
  assert.deepEqual([a.outbox(), b.outbox()], [[], ['farmLimit']]);
});
