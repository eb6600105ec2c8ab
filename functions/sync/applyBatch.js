import { isValidChange } from '../../domain/changes/rules.js';
import { latestRevision, PATH } from '../../domain/feeds.js';
import { BATCH } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import { admitChange } from './admitChange.js';

const NO_RECEIPT = { lastSeq: 0, lastMadeAt: 0, refusals: [] };

/** Sorts as text: by time, and then by install, so that a tie falls the same way everywhere. */
const stampOf = (madeAt, installId) => madeAt.toString(36).padStart(9, '0') + installId;

async function loadDocuments(workspace, changes, otherPaths) {
  const headPaths = changes.map(({ feedId }) => PATH.feed(feedId));
  await workspace.load([...otherPaths, ...headPaths, ...changes.map(PATH.record)]);
  const readers = headPaths.flatMap((path) => workspace.get(path)?.readers ?? []);
  await workspace.load(readers.map(PATH.user));
}

/**
 * Applies one install's `items`, each `{ seq, updatedAt, change }`, and returns a verdict for each:
 * `{ seq, refused }` with the reason, or `{ seq, revision }` with a revision that holds the change.
 * The install's receipt makes a repeated item change nothing and get its verdict again.
 */
export async function applyBatch(workspace, { uid, installId, sentAt, items }, now) {
  const receiptPath = PATH.receipt(uid, installId);
  const validChanges = items.map((item) => item.change).filter(isValidChange);
  await loadDocuments(workspace, validChanges, [PATH.user(uid), receiptPath]);

  const author = { ...workspace.get(PATH.user(uid)), uid };
  let { lastSeq, lastMadeAt, refusals } = workspace.get(receiptPath) ?? NO_RECEIPT;

  for (const { seq, updatedAt, change } of items) {
    if (seq <= lastSeq) continue;
    // Take out the phone's clock error, and never let one install's time run backwards.
    const madeAt = Math.max(lastMadeAt, Math.min(now, updatedAt + now - sentAt));
    try {
      if (!validChanges.includes(change)) throw new Refusal('invalid');
      admitChange(workspace, change, { author, madeAt, now, stamp: stampOf(madeAt, installId) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals = [...refusals, { seq, refused: error.code }].slice(-BATCH.changes);
    }
    [lastSeq, lastMadeAt] = [seq, madeAt];
    workspace.put(receiptPath, { lastSeq, lastMadeAt, refusals });
  }

  return items.map(({ seq, change }) => {
    const refusal = refusals.find((verdict) => verdict.seq === seq);
    if (refusal) return refusal;
    const head = workspace.get(PATH.feed(change?.feedId));
    return { seq, revision: head?.readers.includes(uid) ? latestRevision(head.revisions) : 0 };
  });
}
