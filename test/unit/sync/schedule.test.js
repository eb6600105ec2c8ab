import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateFarm } from '../../../domain/changes/farmChanges.js';
import { createSync } from '../../../src/sync/createSync.js';
import { MINUTE } from '../../support/memory/clock.js';
import { twoPhones } from '../../support/memory/twoPhones.js';

async function runningPhone() {
  const { server, a, b, farmId } = await twoPhones();
  const sync = createSync(a.store, a.services);
  await sync.resume();
  const rename = (options) => a.write(updateFarm(farmId, { name: 'Renamed' }), options);
  return { clock: server.clock, a, b, farmId, sync, rename };
}

async function afterAnHourOffline() {
  const running = await runningPhone();
  running.a.link = 'down';
  running.a.calls = [];
  await running.rename();
  await running.clock.advance(60 * MINUTE);
  return running;
}

test('a write uploads at once', async () => {
  const { clock, a, rename } = await runningPhone();
  await rename();
  await clock.advance(200);
  assert.deepEqual(a.outbox(), []);
});

test('failures back off from 5 s to 10 min, and discard nothing', async () => {
  const { a, sync } = await afterAnHourOffline();
  const times = a.calls
    .filter((call) => call.name === 'sendBatch')
    .map(({ inputs }) => inputs[1].sentAt);
  const waits = times.slice(1).map((time, index) => (time - times[index]) / 1000);

  assert.deepEqual(waits.slice(0, 9), [5, 10, 20, 40, 80, 160, 320, 600, 600]);
  assert.deepEqual(a.outbox(), ['pending']);
  assert.equal(sync.getState().problem, 'unreachable');
});

test('work uploads within 15 s of a signal that returns unannounced', async () => {
  const { clock, a, sync } = await afterAnHourOffline();
  a.link = 'up';
  await clock.advance(15_000);

  assert.deepEqual(a.outbox(), []);
  assert.equal(sync.getState().problem, null);
});

test('Sync now does not wait for the backoff', async () => {
  const { a, sync } = await afterAnHourOffline();
  a.link = 'up';
  await sync.syncNow();
  assert.deepEqual(a.outbox(), []);
});

test("another phone's edit arrives within 15 s, but not in the background", async () => {
  const { clock, a, b, farmId, sync } = await runningPhone();
  for (const name of ['Seen', 'Unseen']) {
    await b.write(updateFarm(farmId, { name }));
    await b.sync();
    await clock.advance(15_000);
    assert.equal(a.farm(farmId).name, 'Seen');
    await sync.pause();
  }
});

test('a write on hold, and all after it, wait for its release', async () => {
  const { clock, a, rename } = await runningPhone();
  const held = await rename({ hold: true });
  await rename();
  await clock.advance(MINUTE);
  assert.deepEqual(a.outbox(), ['pending', 'pending']);

  await a.store.release(held);
  await clock.advance(200);
  assert.deepEqual(a.outbox(), []);
});
