import { memoize } from '../memoize.js';
import { columnOf, palmsAt, standingSlots } from './block.js';
import { palmId, parseBlockId, parsePalmId } from './ids.js';
import { palmSetOfIndexes } from './palmSet.js';

// A hit, `{ block, slot, number }`, points at a palm without unpacking the rest of it.

const placeOf = memoize((block) => parseBlockId(block.id));

const hitsOf = memoize((block) => {
  const numbers = columnOf(block, 'number');
  return standingSlots(block).map((slot) => ({ block, slot, number: numbers[slot] }));
});

/** The standing palms, by number, whose fields pass the `tests`: `{ health: (value) => … }`. */
export function scanPalms(grove, tests = {}) {
  const passing = (block) =>
    Object.entries(tests).reduce((hits, [field, passes]) => {
      const values = columnOf(block, field);
      return hits.filter((hit) => passes(values[hit.slot]));
    }, hitsOf(block));
  return [].concat(...[...grove.values()].map(passing)).sort((a, b) => a.number - b.number);
}

export const palmOfHit = ({ block, slot }) => palmsAt(block, [slot])[0];

export const idOfHit = ({ block, slot }) =>
  palmId(placeOf(block).plantingId, placeOf(block).firstIndex + slot);

export function palmSetOfHits(hits) {
  const indexes = {};
  for (const { block, slot } of hits) {
    const { plantingId, firstIndex } = placeOf(block);
    (indexes[plantingId] ??= []).push(firstIndex + slot);
  }
  return palmSetOfIndexes(indexes);
}

const inNumberOrder = memoize(scanPalms);

/** The hits before and after a palm, for someone walking a row. */
export function neighboursOf(grove, id) {
  const { blockId, slot } = parsePalmId(id);
  const hits = inNumberOrder(grove);
  const index = hits.findIndex((hit) => hit.slot === slot && hit.block.id === blockId);
  return index < 0 ? {} : { previous: hits[index - 1], next: hits[index + 1] };
}

/** Palms whose number another palm has too, which two offline phones can bring about. */
export const repeatedNumbers = memoize((grove) =>
  inNumberOrder(grove).filter(
    (hit, index, hits) => index > 0 && hits[index - 1].number === hit.number,
  ),
);
