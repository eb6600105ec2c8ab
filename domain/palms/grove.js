import { memoize } from '../memoize.js';
import { totalByVariety, varietyKey } from '../varieties.js';
import { columnOf, countStanding, palmsAt, standingSlots } from './block.js';
import { parsePalmId } from './ids.js';

// A grove is all of one farm's palms: a Map of its blocks by id. An edit replaces only the blocks
// it touches, so whatever is remembered for each block makes the next answer cheap.

const standingPalms = memoize((block) => palmsAt(block, standingSlots(block)));

/** Every standing palm as an object, in no set order. An untouched block gives the same objects. */
export const listPalms = memoize((grove) => [...grove.values()].flatMap(standingPalms));

export const countPalms = (grove) =>
  [...grove.values()].reduce((count, block) => count + countStanding(block), 0);

/** The palm with this id, standing or removed. */
export function findPalm(grove, id) {
  const { blockId, slot } = parsePalmId(id);
  const block = grove.get(blockId);
  return block && slot < block.size ? palmsAt(block, [slot])[0] : undefined;
}

/** One more than any number that a palm of this farm has ever had. */
export const nextPalmNumber = (grove) =>
  [...grove.values()].reduce((top, block) => Math.max(top, block.topNumber), 0) + 1;

function livingSlots(block) {
  const health = columnOf(block, 'health');
  return standingSlots(block).filter((slot) => health[slot] !== 'dead');
}

function counterOf(field, slotsOf = standingSlots) {
  const add = (counts, value, count) => counts.set(value, (counts.get(value) ?? 0) + count);
  const countBlock = memoize((block) => {
    const values = columnOf(block, field);
    return slotsOf(block).reduce((counts, slot) => add(counts, values[slot], 1), new Map());
  });
  return memoize((grove) => {
    const counts = new Map();
    for (const block of grove.values()) {
      for (const [value, count] of countBlock(block)) add(counts, value, count);
    }
    return counts;
  });
}

export const countByHealth = counterOf('health');
export const countByVariety = counterOf('variety');
export const countLivingByPlantingDay = counterOf('plantedOn', livingSlots);

/** `[{ variety, total }]`, largest first, with the spellings of one name counted together. */
export const varietiesOf = memoize((grove) => totalByVariety(countByVariety(grove)));

/** A test that passes every spelling that this farm has of a variety. */
export function isVariety(grove, variety) {
  const stored = [...countByVariety(grove).keys()];
  const spellings = stored.filter((spelling) => varietyKey(spelling) === varietyKey(variety));
  return (spelling) => spellings.includes(spelling);
}
