import { GrpcStatus } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { PATH } from '../../domain/feeds.js';
import { ENTITIES } from '../../domain/records/entities.js';
import { applyBatch } from './applyBatch.js';
import { readOutbox } from './readOutbox.js';
import { createWorkspace } from './workspace.js';

/** Trouble reaching Firestore passes. A fault of ours, or a document it rejects, would recur. */
const wouldRecur = (error) =>
  error.code === GrpcStatus.INVALID_ARGUMENT ||
  [TypeError, RangeError, SyntaxError].some((fault) => error instanceof fault);

function commitBatch(db, batch, now) {
  return db.runTransaction(async (transaction) => {
    const workspace = createWorkspace(async (paths) => {
      const snapshots = await transaction.getAll(...paths.map((path) => db.doc(path)));
      return snapshots.map((snapshot) => snapshot.data());
    });
    const verdicts = await applyBatch(workspace, batch, now);
    for (const [path, document] of workspace.edits()) transaction.set(db.doc(path), document);
    return verdicts;
  });
}

/** A change that breaks the batch is singled out and refused, so that it cannot block the rest. */
async function commitAroundFaults(db, batch, now) {
  try {
    return await commitBatch(db, batch, now);
  } catch (error) {
    if (!wouldRecur(error)) throw error;
    if (batch.items.length === 1) {
      logError('A change could not be applied.', error);
      return commitBatch(db, { ...batch, items: [{ ...batch.items[0], change: null }] }, now);
    }
    const verdicts = [];
    for (const item of batch.items) {
      verdicts.push(...(await commitAroundFaults(db, { ...batch, items: [item] }, now)));
    }
    return verdicts;
  }
}

/** The head stays as the farm's tombstone. If this fails, the phone's retry runs it again. */
async function eraseIfDeleted(db, feedId) {
  if (!(await db.doc(PATH.feed(feedId)).get()).get('deleted')) return;
  for (const entity of Object.keys(ENTITIES)) {
    await db.recursiveDelete(db.collection(PATH.collection(feedId, entity)));
  }
}

export async function applyOutbox({ db, clock }, request) {
  const batch = await readOutbox(db, request);
  const verdicts = await commitAroundFaults(db, batch, clock.now());
  const accepted = batch.items.filter((_, index) => verdicts[index].revision > 0);
  for (const { change } of accepted) {
    if (change.entity === 'farms' && change.op === 'delete')
      await eraseIfDeleted(db, change.feedId);
  }
  return { verdicts };
}
