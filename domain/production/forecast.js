import { columnOf, standingSlots } from '../palms/block.js';
import { varietiesOf } from '../palms/grove.js';
import { yearOf } from '../periods.js';
import { totalByVariety, varietyKey } from '../varieties.js';
import { seasonsOf, yieldByVariety } from './seasons.js';
import { kgOf } from './weights.js';

const SEASONS_USED = 3;

/** The day from which a year's harvests count as a finished season. */
export const seasonEnd = (year) => `${year}-12-01`;

export const comingSeason = (today) => yearOf(today) + (today < seasonEnd(yearOf(today)) ? 0 : 1);

function countHealthy(grove) {
  const counts = new Map();
  for (const block of grove.values()) {
    const [health, variety] = [columnOf(block, 'health'), columnOf(block, 'variety')];
    for (const slot of standingSlots(block)) {
      if (health[slot] === 'healthy')
        counts.set(variety[slot], (counts.get(variety[slot]) ?? 0) + 1);
    }
  }
  return new Map(totalByVariety(counts).map(({ variety, total }) => [varietyKey(variety), total]));
}

function project(seasons, healthy) {
  const sum = (field) => seasons.reduce((total, season) => total + season[field], 0);
  return {
    meanKg: kgOf(sum('weight')) / seasons.length,
    meanPalms: sum('palms') / seasons.length,
    kg: Math.round(kgOf((sum('weight') * healthy) / sum('palms'))),
  };
}

/**
 * The coming season of each variety on the farm: `{ variety, healthy, seasons, meanKg, meanPalms, kg }`.
 * With no finished season there is no `kg`, but what is `lacking`: 'anyHarvest' or 'finishedSeason'.
 */
export function forecastOf(harvests, grove, today) {
  const healthyCounts = countHealthy(grove);
  const yields = seasonsOf(harvests).flatMap((season) =>
    yieldByVariety(season, grove).map((row) => ({ ...row, year: season.year })),
  );
  return varietiesOf(grove).map(({ variety }) => {
    const key = varietyKey(variety);
    const healthy = healthyCounts.get(key) ?? 0;
    const recorded = yields.filter((row) => row.key === key);
    const seasons = recorded.filter(({ year }) => year < comingSeason(today)).slice(-SEASONS_USED);
    const lacking = recorded.length > 0 ? 'finishedSeason' : 'anyHarvest';
    return {
      variety,
      healthy,
      seasons,
      ...(seasons.length > 0 ? project(seasons, healthy) : { lacking }),
    };
  });
}
