import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PALM_COLOURS } from '../../dev/model/lookAtPhotos.js';
import { farmFeed, PATH } from '../../domain/feeds.js';
import { allowancePath } from '../../functions/ai/gate.js';
import { selectQueuedPhotos } from '../../src/store/analysisSelectors.js';
import { selectCollection } from '../../src/store/selectors.js';
import { createPhotoQueue } from '../../src/sync/createPhotoQueue.js';
import { createSync } from '../../src/sync/createSync.js';
import { admin } from '../support/admin.js';
import { emulatorPhone } from '../support/emulatorPhone.js';
import { lapse } from '../support/lapse.js';
import { DAY } from '../support/memory/clock.js';
import { uriOf } from '../support/photos.js';

const PHOTO = uriOf(PALM_COLOURS.frond.blackScorch);

/** A phone with no MediaStore, and a farm that it has not uploaded yet. */
async function phoneWithQueue() {
  const phone = await emulatorPhone();
  const farmId = await phone.addFarm();
  const network = { isConnected: async () => phone.link !== 'down' && !phone.seemsOffline };

  phone.launch = async () => {
    await phone.restart();
    const sync = createSync(phone.store, phone.services);
    phone.queue = createPhotoQueue(phone.store, sync, { ...phone.services, network });
    phone.settle = () => sync.syncNow().then(phone.queue.run).then(phone.queue.run);
  };
  phone.photograph = async () => {
    await phone.queue.add(PHOTO, { entity: 'diagnoses', farmId, palmId: null, part: 'frond' });
    await phone.queue.run();
  };
  phone.tally = async () => ({
    queued: selectQueuedPhotos(phone.state()).map(({ problem }) => problem?.code ?? 'waiting'),
    results: selectCollection(phone.state(), farmFeed(farmId), 'diagnoses').size,
    calls: (await admin.db.doc(allowancePath(phone.account.uid)).get()).get('calls') ?? 0,
  });
  await phone.launch();
  return phone;
}

test('photos taken offline outlive a restart, and then run by themselves, once each', async () => {
  const phone = await phoneWithQueue();
  phone.link = 'down';
  await phone.photograph();
  await phone.photograph();
  await phone.launch();
  await phone.settle();
  assert.deepEqual(await phone.tally(), { queued: ['waiting', 'waiting'], results: 0, calls: 0 });

  phone.link = 'up';
  await Promise.all([phone.settle(), phone.settle()]);
  assert.deepEqual(await phone.tally(), { queued: [], results: 2, calls: 2 });
});

test('a reply that is lost keeps the photo, and costs no second call', async () => {
  const phone = await phoneWithQueue();
  await phone.settle();
  phone.link = 'losingReplies';
  await phone.photograph();
  assert.deepEqual(await phone.tally(), { queued: ['unreachable'], results: 0, calls: 1 });

  phone.link = 'up';
  await phone.launch();
  await phone.settle();
  assert.deepEqual(await phone.tally(), { queued: [], results: 1, calls: 1 });
});

test('a photo runs while the server answers, even if the system reports no connection', async () => {
  const phone = await phoneWithQueue();
  phone.seemsOffline = true;
  await phone.settle();
  await phone.photograph();
  assert.deepEqual(await phone.tally(), { queued: [], results: 1, calls: 1 });

  phone.link = 'down';
  await phone.photograph();
  assert.deepEqual(await phone.tally(), { queued: ['waiting'], results: 1, calls: 1 });
});

test('a photo that a lapse stopped runs by itself after renewal', async () => {
  const phone = await phoneWithQueue();
  await phone.settle();
  await lapse(phone);
  await phone.photograph();
  await phone.settle();
  assert.deepEqual(await phone.tally(), { queued: ['subscriptionLapsed'], results: 0, calls: 0 });

  await admin.db
    .doc(PATH.user(phone.account.uid))
    .update({ 'subscription.expiresAt': Date.now() + 365 * DAY });
  await phone.launch();
  await phone.settle();
  assert.deepEqual(await phone.tally(), { queued: [], results: 1, calls: 1 });
});
