import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFarm, deleteFarm, updateFarm } from '../../domain/changes/farmChanges.js';
import { editPalms, plantPalms } from '../../domain/changes/palmChanges.js';
import { PATH } from '../../domain/feeds.js';
import { ENTITIES } from '../../domain/records/entities.js';
import { applyOutbox } from '../../functions/sync/applyOutbox.js';
import { admin } from '../support/admin.js';
import { signedOutClient } from '../support/client.js';
import { emulatorPhone } from '../support/emulatorPhone.js';
import { newId } from '../support/headlessPhone.js';
import { batchOf, outcomesOf, sendUnchecked } from '../support/uncheckedBatch.js';

async function ownerWithFarm() {
  const phone = await emulatorPhone();
  const farmId = await phone.addFarm();
  await phone.sync();
  return { phone, farmId, palmId: phone.palm(farmId, 1).id };
}

test('a signed-out caller is turned away', async () => {
  await assert.rejects(signedOutClient().call('applyOutbox', { installId: newId() }), {
    code: 'functions/unauthenticated',
  });
});

test("nobody changes, deletes or takes over another owner's farm", async () => {
  const { farmId, palmId } = await ownerWithFarm();
  const outcomes = await sendUnchecked(await emulatorPhone(), [
    ...updateFarm(farmId, { name: 'Mine' }),
    ...editPalms(farmId, [{ id: palmId, health: 'dead' }]),
    ...createFarm(farmId, { name: 'Mine' }),
    ...deleteFarm(farmId),
  ]);
  assert.deepEqual(outcomes, Array(4).fill('noAccess'));
});

test('malformed changes are refused one by one, and the good one among them applies', async () => {
  const { phone, farmId, palmId } = await ownerWithFarm();
  const [rename] = updateFarm(farmId, { name: 'Renamed' });
  const [planting] = plantPalms(farmId, newId(), [{ number: 1, lat: 25, lng: 49 }]);
  const malformed = [
    null,
    'text',
    { ...rename, entity: 'users' },
    { ...rename, feedId: `users/${phone.account.uid}` },
    { ...rename, id: newId() },
    ...[
      { name: '' },
      { name: 'x'.repeat(61) },
      { byUserId: 'me' },
      { spacingM: '8' },
      { boundary: {} },
    ].flatMap((fields) => updateFarm(farmId, fields)),
    ...[{ health: 'fine' }, { number: 0 }, { size: 1 }, { position: { lat: 91, lng: 0 } }].flatMap(
      (fields) => editPalms(farmId, [{ id: palmId, ...fields }]),
    ),
    ...[{ position: '[' }, { position: '[]' }, { size: 2 }, { number: '[]' }].map((fields) => ({
      ...planting,
      fields: { ...planting.fields, ...fields },
    })),
  ];

  const outcomes = await sendUnchecked(phone, [...malformed, rename]);
  assert.deepEqual(outcomes, [...malformed.map(() => 'invalid'), 'accepted']);
});

test('an update never creates half a record', async () => {
  const { phone, farmId } = await ownerWithFarm();
  const outcomes = await sendUnchecked(phone, [
    ...updateFarm(newId(), { name: 'Half' }),
    ...editPalms(farmId, [{ id: `${newId()}.0`, health: 'sick' }]),
  ]);
  assert.deepEqual(outcomes, ['missing', 'missing']);
});

test('a change that makes the function fail does not block the rest', async (t) => {
  const { phone, farmId, palmId } = await ownerWithFarm();
  // Firestore rejects an array inside an array, and with it the whole transaction.
  t.mock.method(ENTITIES.palms.operations.update, 'apply', (block) => ({ ...block, notes: [[1]] }));
  const { installId, sentAt, items } = batchOf([
    ...updateFarm(farmId, { name: 'First' }),
    ...editPalms(farmId, [{ id: palmId, notes: 'Second' }]),
    ...updateFarm(farmId, { palmValue: 3 }),
  ]);
  const { uid } = phone.account;
  await admin.db.doc(PATH.outbox(uid, installId)).set({ sentAt, items: JSON.stringify(items) });

  const { verdicts } = await applyOutbox({ ...admin, clock: Date }, uid, { installId });
  await phone.sync();
  assert.deepEqual(outcomesOf(verdicts), ['accepted', 'invalid', 'accepted']);
  assert.deepEqual([phone.farm(farmId).name, phone.farm(farmId).palmValue], ['First', 3]);
});
