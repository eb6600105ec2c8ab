import { after, before, test } from 'node:test';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { DEMO_PROJECT } from '../../dev/stack/addresses.js';
import { ENTITIES } from '../../domain/records/entities.js';
import { admin } from '../support/admin.js';
import { newId } from '../support/headlessPhone.js';

const [owner, supervisor, worker, install] = [newId(), newId(), newId(), newId()];
const FEED = `feeds/farm-${newId()}`;
const COLLECTIONS = Object.keys(ENTITIES).map((entity) => `${FEED}/${entity}`);
const OUTBOX = `users/${owner}/outbox/${install}`;
const BATCH = { sentAt: 1, items: '[]' };
const SERVER_ONLY = [
  FEED,
  `users/${owner}/receipts/${install}`,
  'signInCodes/any',
  'rateLimits/any',
];
const RECORDS = COLLECTIONS.map((collection) => `${collection}/any`);

let environment;
const as = (uid, role) => environment.authenticatedContext(uid, role && { role }).firestore();

before(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: DEMO_PROJECT.projectId });
  await admin.db.doc(`users/${owner}`).set({ role: 'owner', subscription: { tier: 'trial' } });
  await admin.db.doc(FEED).set({ readers: [owner, supervisor, worker], deleted: false });
  for (const path of RECORDS) await admin.db.doc(path).set({ revision: 1 });
});
after(() => environment.cleanup());

const OUTSIDERS = {
  'a signed-out client': () => environment.unauthenticatedContext().firestore(),
  'another owner': () => as(newId(), 'owner'),
  'a supervisor who is not on the farm': () => as(newId(), 'supervisor'),
  'an account with no role': () => as(owner),
};

for (const [outsider, connect] of Object.entries(OUTSIDERS)) {
  test(`${outsider} can read and write nothing`, async () => {
    const db = connect();
    for (const path of [`users/${owner}`, OUTBOX, ...SERVER_ONLY, ...RECORDS]) {
      await assertFails(db.doc(path).get());
      await assertFails(db.doc(path).set(BATCH));
      await assertFails(db.doc(path).delete());
    }
    for (const path of ['users', 'feeds', ...COLLECTIONS])
      await assertFails(db.collection(path).get());
    await assertFails(db.collectionGroup('farms').get());
  });
}

test("a farm's owner and supervisor read its records, and a worker does not", async () => {
  for (const path of COLLECTIONS) {
    await assertSucceeds(as(owner, 'owner').collection(path).get());
    await assertSucceeds(as(supervisor, 'supervisor').collection(path).get());
    await assertFails(as(worker, 'worker').collection(path).get());
  }
});

test('nobody writes their own role, subscription or list of feeds', async () => {
  const user = as(owner, 'owner').doc(`users/${owner}`);
  await assertSucceeds(user.get());
  await assertFails(user.update({ role: 'supervisor' }));
  await assertFails(user.update({ subscription: { tier: 'premium' } }));
  await assertFails(user.update({ feeds: {} }));
  await assertFails(user.delete());
  await assertFails(as(worker, 'worker').doc(`users/${worker}`).set({ role: 'owner' }));
});

test('even the owner writes no record directly', async () => {
  const db = as(owner, 'owner');
  for (const path of [...SERVER_ONLY, ...RECORDS])
    await assertFails(db.doc(path).set({ revision: 2 }));
  for (const path of SERVER_ONLY) await assertFails(db.doc(path).get());
});

test('an outbox takes a batch from its own user, and nothing else', async () => {
  const db = as(owner, 'owner');
  await assertSucceeds(db.doc(OUTBOX).set(BATCH));
  await assertFails(as(supervisor, 'supervisor').doc(OUTBOX).set(BATCH));
  await assertFails(db.doc(`users/${owner}/outbox/short`).set(BATCH));
  for (const wrong of [
    { role: 'owner' },
    { sentAt: 'now' },
    { items: [] },
    { items: 'x'.repeat(300_001) },
  ]) {
    await assertFails(db.doc(OUTBOX).set({ ...BATCH, ...wrong }));
  }
});
