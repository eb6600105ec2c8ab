import { isValidChange } from '../../domain/changes/rules.js';
import { stampOf } from '../../domain/changes/stamps.js';
import { latestRevision, PATH } from '../../domain/feeds.js';
import { BATCH } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import { admitChange } from './admitChange.js';
import { readHead } from './records.js';

const NO_RECEIPT = { lastSeq: 0, lastMadeAt: 0, refusals: [] };

const pathsOf = (change) => [PATH.feed(change.feedId), PATH.record(change)];

/**
 * Applies one install's `items`, each `{ seq, updatedAt, after, change }`, and returns a verdict for each:
 * `{ seq, refused }` with the reason, or `{ seq, revision }` with a revision that holds the change.
 * The install's receipt makes a repeated item change nothing and get its verdict again.
 */
export async function applyBatch(workspace, { uid, installId, sentAt, items }) {
  const { now } = workspace;
  const receiptPath = PATH.receipt(uid, installId);
  const validChanges = items.map((item) => item.change).filter(isValidChange);
  await workspace.load([PATH.user(uid), receiptPath, ...validChanges.flatMap(pathsOf)]);

  const author = { ...(await workspace.get(PATH.user(uid))), uid };
  if (!author.role) throw new Refusal('signedOut');
  let { lastSeq, lastMadeAt, refusals } = (await workspace.get(receiptPath)) ?? NO_RECEIPT;

  for (const { seq, updatedAt, after = 0, change } of items) {
    if (seq <= lastSeq) continue;
    // Take out the phone's clock error. Whatever its clock did, a change comes `after` what the phone
    // had seen, and after that install's earlier changes.
    const madeAt = Math.max(
      lastMadeAt,
      Math.min(now, Math.max(after + 1, updatedAt + now - sentAt)),
    );
    try {
      if (!validChanges.includes(change)) throw new Refusal('invalid');
      await admitChange(workspace, change, { author, madeAt, stamp: stampOf(madeAt, installId) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals = [...refusals, { seq, refused: error.code }].slice(-BATCH.changes);
    }
    [lastSeq, lastMadeAt] = [seq, madeAt];
    workspace.put(receiptPath, { lastSeq, lastMadeAt, refusals });
  }

  async function verdictOn({ seq, change }) {
    const refusal = refusals.find((verdict) => verdict.seq === seq);
    if (refusal) return refusal;
    const head = validChanges.includes(change) ? await readHead(workspace, change.feedId) : null;
    return { seq, revision: head?.readers.includes(uid) ? latestRevision(head.revisions) : 0 };
  }
  return Promise.all(items.map(verdictOn));
}
