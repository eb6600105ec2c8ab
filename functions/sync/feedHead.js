import { latestRevision, PATH } from '../../domain/feeds.js';
import { MAX_PALMS } from '../../domain/limits.js';
import { countStanding } from '../../domain/palms/block.js';
import { parseBlockId } from '../../domain/palms/ids.js';
import { Refusal } from '../../domain/refusal.js';

// A feed's head document says who reads it, how far it has come, and how many palms it holds.

export const newHead = (ownerId) => ({
  ownerId,
  readers: [ownerId],
  revisions: {},
  plantings: {},
  palmCount: 0,
  deleted: false,
});

/** A planting is counted whole at its first block, so that the limit never cuts a grid short. */
function withPlanting(head, { id, fields: { plantingSize } }) {
  const { plantingId } = parseBlockId(id);
  if (head.plantings[plantingId] === plantingSize) return head;
  if (plantingId in head.plantings) throw new Refusal('invalid');
  const palmCount = head.palmCount + plantingSize;
  if (palmCount > MAX_PALMS) throw new Refusal('farmFull');
  return { ...head, palmCount, plantings: { ...head.plantings, [plantingId]: plantingSize } };
}

function checkPalmsExist({ plantings }, palmSet = {}) {
  const exists = ([plantingId, ranges]) => ranges.at(-1)[1] < plantings[plantingId];
  if (!Object.entries(palmSet).every(exists)) throw new Refusal('missing');
}

function withEffects(head, change, before, after) {
  checkPalmsExist(head, change.fields?.palms);
  switch (`${change.entity}.${change.op}`) {
    case 'palms.create':
      return withPlanting(head, change);
    case 'palms.delete':
      return { ...head, palmCount: head.palmCount - countStanding(before) + countStanding(after) };
    case 'farms.delete':
      return { ...head, deleted: true };
    default:
      return head;
  }
}

/** The head once a change has turned the record `before` into `after`. */
export function advanceHead(head, change, before, after) {
  const revisions = { ...head.revisions, [change.entity]: latestRevision(head.revisions) + 1 };
  return { ...withEffects(head, change, before, after), revisions };
}

/** Each reader's own document lists their feeds, so that one read tells a phone what is new. */
export function publishHead(workspace, feedId, head) {
  workspace.put(PATH.feed(feedId), head);
  for (const path of head.readers.map(PATH.user)) {
    const user = workspace.get(path);
    const feeds = { ...user.feeds, [feedId]: head.revisions };
    if (head.deleted) delete feeds[feedId];
    workspace.put(path, { ...user, feeds });
  }
}
