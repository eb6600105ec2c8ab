import { applyChange } from '../../domain/changes/rules.js';
import { hasSettled, refusalOf } from './outbox.js';

// Feeds are `{ [feedId]: { [entity]: Map of records by id } }`, and are never mutated.

export const recordFor = (feeds, { feedId, entity, id }) => feeds[feedId]?.[entity]?.get(id);

export function withChanges(feeds, changes, author) {
  const next = { ...feeds };
  for (const change of changes) {
    const { feedId, entity, id } = change;
    const before = recordFor(next, change);
    const after = applyChange(before, change, { author });
    if (after === before) continue;
    if (next[feedId]?.[entity] === feeds[feedId]?.[entity]) {
      next[feedId] = { ...next[feedId], [entity]: new Map(feeds[feedId]?.[entity]) };
    }
    next[feedId][entity].set(id, after);
  }
  return next;
}

/**
 * What the screens see: the pulled records with the outbox applied. A refused edit or deletion gives
 * way to the server's copy, but a record that exists only on this phone stays in sight.
 */
export function viewOf(state) {
  const shows = (item) =>
    refusalOf(state, item) ? !recordFor(state.pulled, item.change) : !hasSettled(state, item);
  const items = state.writes.flatMap((write) => write.items).filter(shows);
  const changes = items.map((item) => item.change);
  return withChanges(state.pulled, changes, state.account);
}
