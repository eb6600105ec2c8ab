import { GrpcStatus } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { booksFeed } from '../../domain/feeds.js';
import { applyBatch } from './applyBatch.js';
import { eraseIfEnded } from './erase.js';
import { inTransaction } from './inTransaction.js';
import { endsFeed } from './openHead.js';
import { readOutbox } from './readOutbox.js';

/** Trouble reaching Firestore passes. A fault of ours, or a document it rejects, would recur. */
const wouldRecur = (error) =>
  error.code === GrpcStatus.INVALID_ARGUMENT ||
  [TypeError, RangeError, SyntaxError].some((fault) => error instanceof fault);

const commitBatch = (services, batch) =>
  inTransaction(services, (workspace) => applyBatch(workspace, batch));

/** A change that breaks the batch is singled out and refused, so that it cannot block the rest. */
async function commitAroundFaults(services, batch) {
  try {
    return await commitBatch(services, batch);
  } catch (error) {
    if (!wouldRecur(error)) throw error;
    if (batch.items.length === 1) {
      logError('A change could not be applied.', error);
      return commitBatch(services, { ...batch, items: [{ ...batch.items[0], change: null }] });
    }
    const verdicts = [];
    for (const item of batch.items) {
      verdicts.push(...(await commitAroundFaults(services, { ...batch, items: [item] })));
    }
    return verdicts;
  }
}

export async function applyOutbox(services, uid, { installId }) {
  const batch = await readOutbox(services.db, uid, installId);
  const verdicts = await commitAroundFaults(services, batch);

  // If this fails, the phone's retry of the batch runs it again.
  const accepted = batch.items.filter((_, index) => verdicts[index].revision > 0);
  for (const { feedId, id } of accepted.map((item) => item.change).filter(endsFeed)) {
    for (const ended of [feedId, booksFeed(id)]) await eraseIfEnded(services.db, ended);
  }
  return { verdicts };
}
