import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateFarm } from '../../../domain/changes/farmChanges.js';
import { editPalms, plantPalms } from '../../../domain/changes/palmChanges.js';
import { PATH } from '../../../domain/feeds.js';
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

test('a retry also sends what depended on the refused write', async () => {
  const { server, a, lateFarmId } = await afterLapse();
  server.documents.get(PATH.user(a.account.uid)).subscription.expiresAt += 365 * DAY;
  await a.store.retry(a.state().writes[0].id);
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
  await server.clock.advance(44 * DAY);
  await a.sync();

  assert.deepEqual(a.outbox(), ['subscriptionLapsed']);
});
