import { booksFeed, farmFeed, holderOf, userFeed } from '../../domain/feeds.js';
import { ENTITIES } from '../../domain/records/entities.js';
import { Refusal } from '../../domain/refusal.js';
import { newHead, readHead } from './records.js';

export const endsFeed = ({ entity, op }) => ENTITIES[entity].holdsFeed && op === 'delete';

/** A farm's or member's feed starts with that record. Books and a user's own start when first used. */
async function firstHead(workspace, { feedId, entity, op }, uid) {
  if (feedId === userFeed(uid) || (ENTITIES[entity].holdsFeed && op === 'create'))
    return newHead(uid);
  const farmId = holderOf(feedId);
  const farm = feedId === booksFeed(farmId) && (await readHead(workspace, farmFeed(farmId)));
  if (!farm) throw new Refusal('missing');
  return { ...newHead(farm.ownerId), deleted: farm.deleted };
}

/** The head of a change's feed, if that feed is open to its author. */
export async function openHead(workspace, change, { uid }) {
  const head =
    (await readHead(workspace, change.feedId)) ?? (await firstHead(workspace, change, uid));
  if (head.deleted && !endsFeed(change)) throw new Refusal('holderDeleted');
  if (!head.readers.includes(uid)) throw new Refusal('noAccess');
  return head;
}
