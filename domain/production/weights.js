import { shareOf } from '../money.js';
import { countPalmSet, intersectPalmSets } from '../palms/palmSet.js';

// A weight is a whole number of hundredths of a kilogram, so sums are exact. A harvest's `kg` is split
// equally among its `palms` in the order of their ids, which no renumbering changes.

export const weightOf = (kg) => Math.round(kg * 100);

export const kgOf = (weight) => weight / 100;

/** Calls `visit(plantingId, index, weight)` for each palm of a harvest. */
export function forEachShare({ palms, kg }, visit) {
  const [total, count] = [weightOf(kg), countPalmSet(palms)];
  let rank = 0;
  for (const plantingId of Object.keys(palms).sort()) {
    for (const [first, last] of palms[plantingId]) {
      for (let index = first; index <= last; index += 1, rank += 1) {
        visit(plantingId, index, shareOf(total, count, rank));
      }
    }
  }
}

function firstPalms(palms, count) {
  const taken = {};
  let wanted = count;
  for (const plantingId of Object.keys(palms).sort()) {
    for (const [first, last] of palms[plantingId]) {
      if (wanted === 0) return taken;
      const size = Math.min(wanted, last - first + 1);
      (taken[plantingId] ??= []).push([first, first + size - 1]);
      wanted -= size;
    }
  }
  return taken;
}

/** The kilograms that fall to `some` of a harvest's palms. */
export function kgOn({ palms, kg }, some) {
  const [total, count] = [weightOf(kg), countPalmSet(palms)];
  const heavier = intersectPalmSets(some, firstPalms(palms, total % count));
  return kgOf(Math.floor(total / count) * countPalmSet(some) + countPalmSet(heavier));
}

/** The total of a weight that was given as a 'total', or for 'each' palm. */
export const totalKg = ({ kg, per, palms }) =>
  per === 'each' ? kgOf(weightOf(kg) * countPalmSet(palms)) : kg;
