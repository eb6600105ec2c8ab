import { recordFor } from './view.js';

const EDITS = ['update', 'attach', 'separate'];

/** A change in the outbox whose record a pull has just shown to be deleted by another phone. */
export function findOverruledEdit(state, before) {
  if (state.pulled === before.pulled) return undefined;
  const wasShown = (change) => {
    const record = recordFor(before.feeds, change);
    return record && !record.deleted;
  };
  return state.writes
    .flatMap(({ items }) => items.map((item) => item.change))
    .filter(({ op }) => EDITS.includes(op))
    .find((change) => wasShown(change) && recordFor(state.pulled, change)?.deleted);
}
