import { MAX_PALMS } from '../limits.js';
import { memoize } from '../memoize.js';
import { columnOf } from '../palms/block.js';
import { parseBlockId } from '../palms/ids.js';
import { yearOf } from '../periods.js';
import { matchVariety, varietyKey } from '../varieties.js';
import { forEachShare, weightOf } from './weights.js';

/** `[{ year, weight, grades, harvests }]` for each year with a harvest, oldest first. */
export const seasonsOf = memoize((harvests) => {
  const seasons = new Map();
  for (const harvest of harvests) {
    const year = yearOf(harvest.date);
    if (!seasons.has(year)) seasons.set(year, { year, weight: 0, grades: {}, harvests: [] });
    const season = seasons.get(year);
    const weight = weightOf(harvest.kg);
    season.weight += weight;
    season.grades[harvest.grade] = (season.grades[harvest.grade] ?? 0) + weight;
    season.harvests.push(harvest);
  }
  return [...seasons.values()].sort((a, b) => a.year - b.year);
});

/** For each planting, its palms' weights by index. */
const weightsByPalm = memoize(({ harvests }) => {
  const plantings = {};
  function add(plantingId, index, weight) {
    (plantings[plantingId] ??= new Float64Array(MAX_PALMS))[index] += weight;
  }
  for (const harvest of harvests) forEachShare(harvest, add);
  return plantings;
});

/**
 * A season's `[{ key, variety, weight, palms }]`, heaviest first, where `palms` counts distinct palms.
 * A palm counts under the variety that it has now, even if it has died or been removed.
 */
export function yieldByVariety(season, grove) {
  const [byKey, bySpelling] = [new Map(), new Map()];
  function openRow(spelling) {
    const key = varietyKey(spelling);
    const variety = matchVariety(spelling) ?? spelling;
    if (!byKey.has(key)) byKey.set(key, { key, variety, weight: 0, palms: 0 });
    bySpelling.set(spelling, byKey.get(key));
    return byKey.get(key);
  }

  for (const block of grove.values()) {
    const { plantingId, firstIndex } = parseBlockId(block.id);
    const weights = weightsByPalm(season)[plantingId] ?? [];
    columnOf(block, 'variety').forEach((spelling, slot) => {
      const weight = weights[firstIndex + slot];
      if (!weight) return;
      const row = bySpelling.get(spelling) ?? openRow(spelling);
      row.weight += weight;
      row.palms += 1;
    });
  }
  return [...byKey.values()].sort((a, b) => b.weight - a.weight);
}
