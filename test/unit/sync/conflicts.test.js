import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteFarm, updateFarm } from '../../../domain/changes/farmChanges.js';
import { editPalms } from '../../../domain/changes/palmChanges.js';
import { syncAll } from '../../support/headlessPhone.js';
import { DAY, MINUTE } from '../../support/memory/clock.js';
import { twoPhones } from '../../support/memory/twoPhones.js';

const editPalm7 = (phone, farmId, fields) =>
  phone.write(editPalms(farmId, [{ id: phone.palm(farmId, 7).id, ...fields }]));

test('an old offline edit does not replace a later correction', async () => {
  const { server, a, b, farmId } = await twoPhones();
  await editPalm7(a, farmId, { notes: 'dry' });
  await server.clock.advance(5 * MINUTE);
  await editPalm7(b, farmId, { notes: 'watered' });
  await b.sync();
  await server.clock.advance(55 * MINUTE);
  await syncAll(a, b);

  assert.equal(a.palm(farmId, 7).notes, 'watered');
  assert.equal(b.palm(farmId, 7).notes, 'watered');
  assert.deepEqual(a.outbox(), []);
});

test('edits to different fields of one palm both hold', async () => {
  const { server, a, b, farmId } = await twoPhones({ second: 'supervisor' });
  await editPalm7(a, farmId, { variety: 'khalas' });
  await server.clock.advance(60 * MINUTE);
  await editPalm7(b, farmId, { health: 'sick' });
  await syncAll(b, a);

  for (const phone of [a, b]) {
    const { variety, health } = phone.palm(farmId, 7);
    assert.deepEqual({ variety, health }, { variety: 'khalas', health: 'sick' });
  }
});

for (const order of ['ab', 'ba']) {
  const inOrder = (phones) => [...order].map((name) => phones[name]);

  test(`edits at the same moment go to the same install, synced ${order}`, async () => {
    const { server, a, b, farmId } = await twoPhones();
    await server.clock.advance(MINUTE);
    const installOf = (phone) => phone.state().progress.installId;
    for (const phone of [a, b]) await phone.write(updateFarm(farmId, { name: installOf(phone) }));
    await syncAll(...inOrder({ a, b }));

    const winner = [a, b].map(installOf).sort().at(-1);
    assert.deepEqual([a.farm(farmId).name, b.farm(farmId).name], [winner, winner]);
  });

  test(`a deletion beats a later edit, synced ${order}`, async () => {
    const { server, a, b, farmId } = await twoPhones();
    await a.write(deleteFarm(farmId));
    await server.clock.advance(5 * MINUTE);
    await b.write(updateFarm(farmId, { name: 'Renamed' }));
    await syncAll(...inOrder({ a, b }));

    assert.deepEqual([a.farm(farmId), b.farm(farmId)], [undefined, undefined]);
    assert.deepEqual(a.outbox(), []);
  });
}

for (const days of [365, -365]) {
  test(`a clock ${days} days out neither wins nor loses unfairly`, async () => {
    const { server, a, b, farmId } = await twoPhones();
    a.clockErrorMs = days * DAY;
    await a.write(updateFarm(farmId, { name: 'Earlier' }));
    await server.clock.advance(MINUTE);
    await b.write(updateFarm(farmId, { name: 'Later', palmValue: 1 }));
    await server.clock.advance(MINUTE);
    await a.write(updateFarm(farmId, { palmValue: 2 }));
    await syncAll(b, a);

    assert.deepEqual([b.farm(farmId).name, b.farm(farmId).palmValue], ['Later', 2]);
  });
}

test('on one phone the later edit wins, even if its clock was set back between them', async () => {
  const { a, farmId } = await twoPhones();
  await a.write(updateFarm(farmId, { name: 'First' }));
  a.clockErrorMs = -DAY;
  await a.write(updateFarm(farmId, { name: 'Second' }));
  a.clockErrorMs = 0;
  await a.sync();

  assert.equal(a.farm(farmId).name, 'Second');
});

test('an edit beats a value that its phone had seen, even if its clock is put right before upload', async () => {
  const { server, a, b, farmId } = await twoPhones();
  await server.clock.advance(MINUTE);
  await editPalm7(b, farmId, { notes: 'old' });
  await syncAll(b, a);
  await server.clock.advance(MINUTE);
  a.clockErrorMs = -365 * DAY;
  await editPalm7(a, farmId, { notes: 'new' });
  a.clockErrorMs = 0;
  await syncAll(a, b);

  assert.equal(b.palm(farmId, 7).notes, 'new');
});

test('a batch whose reply is lost is applied once, however often it is sent', async () => {
  const { server, a, b, farmId } = await twoPhones();
  await a.write(updateFarm(farmId, { name: 'From A' }));
  a.link = 'losingReplies';
  for (let attempt = 0; attempt < 3; attempt += 1) await assert.rejects(a.sync());
  const revision = server.documents.get(`feeds/farm-${farmId}`).revisions.farms;
  a.link = 'up';
  await syncAll(a, b);

  assert.equal(b.farm(farmId).name, 'From A');
  assert.equal(b.state().cursors[`farm-${farmId}`], revision);
  assert.equal(revision, 3);
  assert.deepEqual(a.outbox(), []);
});
