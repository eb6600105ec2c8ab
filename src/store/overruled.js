import { isLive } from '../../domain/records/plainRecord.js';
import { recordFor } from './view.js';

const EDITS = ['update', 'attach', 'separate'];

/** A change in the outbox whose record a pull has just shown to be deleted by another phone. */
export function findOverruledEdit(state, before) {
  if (state.pulled === before.pulled) return undefined;
  return state.writes
    .flatMap(({ items }) => items.map((item) => item.change))
    .filter(({ op }) => EDITS.includes(op))
    .find(
      (change) =>
        isLive(recordFor(before.feeds, change)) && recordFor(state.pulled, change)?.deleted,
    );
}
