import { createStore } from 'zustand/vanilla';
import { WAIT_MS } from '../../domain/ai/limits.js';
import { subscriptionOf } from '../../domain/subscription.js';
import {
  addressOfResult,
  queuedDraftName,
  selectQueuedPhotos,
} from '../store/analysisSelectors.js';
import { isUploaded } from '../store/selectors.js';
import { recordFor } from '../store/view.js';

const FUNCTIONS = { identifications: 'identifyDate', diagnoses: 'diagnosePalm' };

/**
 * Takes photos to the model, one at a time. Each stays on the disk until its result is on the phone:
 * waiting while there is no connection, or with the `problem` that stopped it. Its state is `{ busy }`.
 */
export function createPhotoQueue(store, sync, services) {
  const { backend, network, mediaStore, photos, clock, newId } = services;
  const status = createStore(() => ({ busy: false }));
  let round = null;

  const queued = () => selectQueuedPhotos(store.getState());
  const save = (item) => store.saveDraft(queuedDraftName(item.id), item);
  const discard = (id) => store.saveDraft(queuedDraftName(id), null);

  function hasResult(item) {
    const { pulled, account } = store.getState();
    return Boolean(recordFor(pulled, addressOfResult(account, item)));
  }

  async function send({ entity, uri, problem, ...request }) {
    if (!isUploaded(store.getState(), request.farmId)) await sync.syncNow();
    const photo = uri ?? (await mediaStore.get(request.photoPath));
    if (entity === 'identifications') request.miniature = await photos.miniatureOf(photo);
    await backend.call(FUNCTIONS[entity], { ...request, photo }, WAIT_MS.phone);
    await sync.syncNow();
  }

  /** A system can report no connection while the server answers, so a sync has the last word. */
  async function isOnline() {
    if (await network.isConnected()) return true;
    if (!sync.getState().problem) await sync.syncNow();
    return !sync.getState().problem;
  }

  async function analyse(item) {
    try {
      if (!hasResult(item)) await send(item);
      if (hasResult(item)) await discard(item.id);
    } catch ({ code = 'unexpected', details }) {
      const wentOffline = code === 'unreachable' && !(await isOnline());
      if (!wentOffline && queued().includes(item))
        await save({ ...item, problem: { code, details } });
    }
  }

  async function analyseWaiting() {
    const tried = new Set();
    const isDue = (item) => !tried.has(item) && (!item.problem || hasResult(item));
    const next = () => queued().find(isDue);
    while (next() && (await isOnline()) && !store.getState().closed) {
      const item = next();
      if (!item) return;
      tried.add(item);
      status.setState({ busy: true });
      await analyse(item);
    }
  }

  function endRound() {
    round = null;
    status.setState({ busy: false });
  }

  // If not even a problem can be saved, the photo stays waiting for the next round.
  const run = () => (round ??= analyseWaiting().then(endRound, endRound));

  async function retry(...items) {
    for (const { problem, ...item } of items) await save(item);
    await run();
  }

  const paidUntil = () => subscriptionOf(store.getState().account)?.expiresAt ?? 0;
  let wasPaidUntil = paidUntil();

  // A good sync shows that the server is in reach, which a connection alone does not.
  const remove = sync.subscribe(({ syncedAt }, before) => {
    if (syncedAt === before.syncedAt) return;
    const cured = { unreachable: before.problem, subscriptionLapsed: paidUntil() > wasPaidUntil };
    wasPaidUntil = paidUntil();
    retry(...queued().filter(({ problem }) => cured[problem?.code])).catch(() => {});
  });

  return Object.assign(status, {
    /** Keeps a photo with its `{ entity, farmId, … }`, and gives the id that its result will have. */
    async add(uri, fields) {
      const photoPath = (await mediaStore?.save(uri)) ?? null;
      const item = { id: newId(), takenAt: clock.now(), photoPath, ...fields };
      await save(photoPath ? item : { ...item, uri });
      run();
      return item.id;
    },
    run,
    retry,
    discard,
    remove,
  });
}
