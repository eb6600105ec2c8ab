import { MAX_PALMS } from '../limits.js';
import {
  areRanges,
  countRanges,
  mergeRanges,
  rangesInclude,
  rangesOf,
  subtractRanges,
} from '../ranges.js';
import { idSchema, passes } from '../schemas.js';
import { BLOCK_SIZE, blockIdAt, parsePalmId } from './ids.js';

// A set of palms is `{ [plantingId]: ranges of indexes }`, so a whole farm takes a few bytes.

function mapPlantings(set, transform) {
  const entries = Object.entries(set).map(([id, value]) => [id, transform(value, id)]);
  return Object.fromEntries(entries.filter(([, ranges]) => ranges.length > 0));
}

/** From `{ [plantingId]: indexes }`. */
export const palmSetOfIndexes = (indexes) => mapPlantings(indexes, rangesOf);

export function palmSetOf(palmIds) {
  const indexes = {};
  for (const { plantingId, index } of palmIds.map(parsePalmId)) {
    (indexes[plantingId] ??= []).push(index);
  }
  return palmSetOfIndexes(indexes);
}

export const countPalmSet = (set) =>
  Object.values(set).reduce((count, ranges) => count + countRanges(ranges), 0);

/** Takes a parsed id, so that a search of many sets parses it once. */
export const palmSetHas = (set, { plantingId, index }) =>
  plantingId in set && rangesInclude(set[plantingId], index);

export const unitePalmSets = (a, b) =>
  mapPlantings({ ...a, ...b }, (ranges, id) => mergeRanges([...ranges, ...(a[id] ?? [])]));

export const subtractPalmSets = (set, cut) =>
  mapPlantings(set, (ranges, id) => subtractRanges(ranges, cut[id] ?? []));

export const intersectPalmSets = (a, b) => subtractPalmSets(a, subtractPalmSets(a, b));

/** `[[blockId, ranges of slots], …]` for the blocks that hold the set. */
export function slotsByBlock(set) {
  const blocks = {};
  for (const [plantingId, ranges] of Object.entries(set)) {
    for (const [first, last] of ranges) {
      for (let start = first - (first % BLOCK_SIZE); start <= last; start += BLOCK_SIZE) {
        const slots = [Math.max(first - start, 0), Math.min(last - start, BLOCK_SIZE - 1)];
        (blocks[blockIdAt(plantingId, start)] ??= []).push(slots);
      }
    }
  }
  return Object.entries(blocks);
}

export function isPalmSet(value) {
  const plantings = Object.entries(value);
  const isPlanting = ([id, ranges]) => passes(idSchema, id) && areRanges(ranges, MAX_PALMS);
  return plantings.length > 0 && plantings.every(isPlanting);
}
