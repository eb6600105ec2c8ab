import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setOnPalms } from '../../../domain/changes/palmChanges.js';
import { syncAll } from '../../support/headlessPhone.js';
import { MINUTE } from '../../support/memory/clock.js';
import { twoPhones } from '../../support/memory/twoPhones.js';
import { palmsNumbered } from '../../support/work.js';

async function setHealth(phone, farmId, numbers, health) {
  const palms = palmsNumbered(phone, farmId, numbers);
  const { changes, undo } = setOnPalms(farmId, phone.grove(farmId), palms, { health });
  await phone.write(changes, { undo });
  return () => phone.write(undo);
}

const healthOn = (phone, farmId) => phone.palms(farmId).map((palm) => palm.health);

for (const when of ['before', 'after']) {
  test(`Undo ${when} upload restores each palm's own value, and spares one changed since`, async () => {
    const { server, a, b, farmId } = await twoPhones({ palms: 4 });
    await setHealth(a, farmId, 2, 'sick');
    const undo = await setHealth(a, farmId, '1-4', 'watch');
    if (when === 'after') await syncAll(a, b);
    await server.clock.advance(MINUTE);
    await setHealth(b, farmId, 3, 'dead');
    await server.clock.advance(MINUTE);
    await undo();
    await syncAll(a, b);

    for (const phone of [a, b])
      assert.deepEqual(healthOn(phone, farmId), ['healthy', 'sick', 'dead', 'healthy']);
  });
}

for (const synced of [true, false]) {
  test(`Undo keeps an earlier edit that its phone never saw, ${synced ? 'synced' : 'offline'}`, async () => {
    const { server, a, b, farmId } = await twoPhones({ palms: 2 });
    await setHealth(b, farmId, 1, 'sick');
    if (synced) await b.sync();
    await server.clock.advance(MINUTE);
    const undo = await setHealth(a, farmId, '1-2', 'watch');
    await server.clock.advance(MINUTE);
    await setHealth(b, farmId, 2, 'watch');
    if (synced) await b.sync();
    await undo();
    await syncAll(a, b);

    assert.deepEqual(healthOn(a, farmId), ['sick', 'watch']);
  });
}

test('in 6 MB, a bulk update of 20,000 unsent palms survives a restart with its outbox entry', async () => {
  const { a } = await twoPhones();
  a.storage.capacity = 6e6;
  const farmId = await a.addFarm(20000);
  await setHealth(a, farmId, '1-20000', 'watch');
  await a.restart();

  assert.deepEqual(healthOn(a, farmId), Array(20000).fill('watch'));
  assert.deepEqual(a.outbox(), ['pending', 'pending']);
});
