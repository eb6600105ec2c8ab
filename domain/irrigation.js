import { Big } from 'big.js';
import { plantingDay } from './palms/age.js';
import { countLivingByPlantingDay } from './palms/grove.js';
import { monthNumberOf } from './periods.js';

export const MATURE_AT_YEARS = 5;

/** The six seasons, each as its two months. */
const SEASONS = [1, 3, 5, 7, 9, 11].map((first) => [first, first + 1]);

/** Litres for one palm a day, by season: an estimate, which docs/agronomy.md derives. */
export const BASE_LITRES = {
  sand: { mature: [155, 260, 380, 395, 280, 150], young: [60, 105, 155, 160, 110, 60] },
  sandyLoam: { mature: [145, 240, 355, 370, 265, 140], young: [60, 95, 145, 150, 105, 55] },
  loam: { mature: [135, 230, 335, 350, 245, 130], young: [55, 90, 135, 140, 100, 55] },
  clay: { mature: [130, 215, 320, 330, 235, 125], young: [50, 85, 125, 130, 95, 50] },
};

/** The fewest and most days between waterings, as general practice has it. */
export const WATERING_GAPS = {
  sand: { summer: [1, 2], winter: [3, 5] },
  sandyLoam: { summer: [2, 3], winter: [5, 7] },
  loam: { summer: [3, 5], winter: [7, 10] },
  clay: { summer: [5, 7], winter: [10, 14] },
};

export const withTopUp = (litres, topUpPct) =>
  new Big(topUpPct).div(100).plus(1).times(litres).toNumber();

/** Living palms as `{ mature, young, unknownAge }`. Those of unknown age are among the mature. */
export function countByMaturity(grove, today) {
  const lastMaturePlanting = plantingDay(MATURE_AT_YEARS, today);
  const living = countLivingByPlantingDay(grove);
  const palms = { mature: 0, young: 0, unknownAge: living.get(null) ?? 0 };
  for (const [plantedOn, count] of living) {
    palms[plantedOn !== null && plantedOn > lastMaturePlanting ? 'young' : 'mature'] += count;
  }
  return palms;
}

/** A day's litres for all the `palms`, as `{ mature, young, total }`. */
export function dailyLitres(litresEach, palms) {
  const mature = new Big(litresEach.mature).times(palms.mature);
  const young = new Big(litresEach.young).times(palms.young);
  return {
    mature: mature.toNumber(),
    young: young.toNumber(),
    total: mature.plus(young).toNumber(),
  };
}

/** Each season's `months`, with the litres a day for one `mature` and one `young` palm. */
export const waterTable = ({ soilType, topUpPct }) =>
  SEASONS.map((months, index) => ({
    months,
    mature: withTopUp(BASE_LITRES[soilType].mature[index], topUpPct),
    young: withTopUp(BASE_LITRES[soilType].young[index], topUpPct),
  }));

/** A farm's table of `seasons`, the `current` one, its `palms`, and the `litres` they need today. */
export function waterPlan(farm, grove, today) {
  const seasons = waterTable(farm);
  const current = seasons.find(({ months }) => months.includes(monthNumberOf(today)));
  const palms = countByMaturity(grove, today);
  return { seasons, current, palms, litres: dailyLitres(current, palms) };
}
