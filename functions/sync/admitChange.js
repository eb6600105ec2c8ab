import { applyChange, mayMakeChange } from '../../domain/changes/rules.js';
import { latestRevision, PATH } from '../../domain/feeds.js';
import { fromDocument, toDocument } from '../../domain/records/entities.js';
import { Refusal } from '../../domain/refusal.js';
import { coversEntry } from '../../domain/subscription.js';
import { advanceHead, newHead, publishHead } from './feedHead.js';

const isFarmOp = (change, op) => change.entity === 'farms' && change.op === op;

function openHead(workspace, change, { uid }) {
  const head = workspace.get(PATH.feed(change.feedId));
  if (!head && isFarmOp(change, 'create')) return newHead(uid);
  if (!head) throw new Refusal('missing');
  if (!head.readers.includes(uid)) throw new Refusal('noAccess');
  if (head.deleted && !isFarmOp(change, 'delete')) throw new Refusal('farmDeleted');
  return head;
}

/** Applies one valid change to the workspace, or throws and leaves the workspace as it was. */
export function admitChange(workspace, change, { author, madeAt, stamp, now }) {
  const head = openHead(workspace, change, author);
  const stored = workspace.get(PATH.record(change));
  const before = stored && fromDocument(change.entity, stored);
  if (head.deleted || before?.deleted) return;

  if (!before && change.op !== 'create') throw new Refusal('missing');
  if (!mayMakeChange(author, change, before)) throw new Refusal('notAllowed');
  const { subscription } = workspace.get(PATH.user(head.ownerId));
  if (!coversEntry(subscription, madeAt, now)) throw new Refusal('subscriptionLapsed');

  const after = applyChange(before, change, { author, stamp });
  if (after === before) return;
  const nextHead = advanceHead(head, change, before, after);
  workspace.put(PATH.record(change), {
    ...toDocument(change.entity, after),
    updatedAt: Math.max(madeAt, before?.updatedAt ?? 0),
    revision: latestRevision(nextHead.revisions),
  });
  publishHead(workspace, change.feedId, nextHead);
}
