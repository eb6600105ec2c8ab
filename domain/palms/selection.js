import { mixed } from 'yup';
import { memoize } from '../memoize.js';
import { rangesInclude, rangesOf, subtractRanges } from '../ranges.js';
import { withRule } from '../schemas.js';
import { isVariety, nextPalmNumber } from './grove.js';
import { numbersOf, parseNumberRanges, writeRanges } from './numberRanges.js';
import { countPalmSet, intersectPalmSets } from './palmSet.js';
import { palmSetOfHits, scanPalms } from './scan.js';

// A selection is `{ by: 'numbers', text }`, `{ by: 'variety', variety }` or `{ by: 'all' }`.

export const byNumbers = (text = '') => ({ by: 'numbers', text });

export const isBlank = ({ by, text }) => by === 'numbers' && text.trim() === '';

/** Shows as numbers, but means exactly these palms, whatever becomes of their numbers. */
export const selectionOf = (grove, palms) => ({
  ...byNumbers(writeRanges(numbersOf(grove, palms))),
  palms,
});

function resultOf(palms, notes) {
  const count = countPalmSet(palms);
  const problem = count === 0 ? 'noPalmsChosen' : undefined;
  return { palms, count, missing: [], dead: 0, problem, ...notes };
}

function selectNumbers(grove, { text, palms }) {
  if (palms) return resultOf(palms);
  const { ranges, problem } = parseNumberRanges(text, nextPalmNumber(grove) - 1);
  if (problem) return resultOf({}, { problem });
  const hits = scanPalms(grove, { number: (number) => rangesInclude(ranges, number) });
  return resultOf(palmSetOfHits(hits), {
    missing: subtractRanges(ranges, rangesOf(hits.map((hit) => hit.number))),
  });
}

function selectLiving(grove, tests) {
  const dead = scanPalms(grove, { health: (health) => health === 'dead', ...tests }).length;
  const living = scanPalms(grove, { health: (health) => health !== 'dead', ...tests });
  return resultOf(palmSetOfHits(living), { dead });
}

// A form asks about the same selection many times in one render.
const selectorFor = memoize((grove) =>
  memoize((selection) => {
    if (selection.by === 'numbers') return selectNumbers(grove, selection);
    if (selection.by === 'all') return selectLiving(grove, {});
    return selectLiving(grove, { variety: isVariety(grove, selection.variety) });
  }),
);

/**
 * The set of `palms` that a selection means, and their `count`. It also names the `missing` numbers,
 * counts the `dead` palms that it left out, and gives a `problem` if there is nothing to act on.
 */
export const selectPalms = (grove, selection) => selectorFor(grove)(selection);

/** The `barred` palms have a record of their own for what is being corrected. */
export const selectionSchema = (grove, barred = {}) =>
  withRule(mixed(), (selection) => {
    const { palms, problem } = selectPalms(grove, selection);
    return problem ?? (countPalmSet(intersectPalmSets(barred, palms)) > 0 && 'hasOwnRecord');
  });
