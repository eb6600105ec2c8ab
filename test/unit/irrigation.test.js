import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { plantPalms, setOnPalms } from '../../domain/changes/palmChanges.js';
import { applyChange } from '../../domain/changes/rules.js';
import { addDaysTo } from '../../domain/days.js';
import {
  BASE_LITRES,
  countByMaturity,
  dailyLitres,
  waterPlan,
  waterTable,
  withTopUp,
} from '../../domain/irrigation.js';
import { ageInYears, plantingDay } from '../../domain/palms/age.js';
import { byNumbers, selectPalms } from '../../domain/palms/selection.js';
import { SOIL_TYPES } from '../../domain/records/farms.js';
import { newId } from '../support/headlessPhone.js';
import { plot } from '../support/plots.js';

const TODAY = '2026-03-01';
const aged = (years) => ({ plantedOn: plantingDay(years, TODAY) });

function groveOf(count, fieldsByNumbers) {
  const [farmId, grove] = [newId(), new Map()];
  const apply = (change) => grove.set(change.id, applyChange(grove.get(change.id), change, {}));
  plantPalms(farmId, newId(), plot(count).palms).forEach(apply);
  for (const [numbers, fields] of Object.entries(fieldsByNumbers)) {
    const { palms } = selectPalms(grove, byNumbers(numbers));
    setOnPalms(farmId, grove, palms, fields).changes.forEach(apply);
  }
  return grove;
}

test('100 mature, 10 of unknown age and 20 young need 25,960 L a day, and the dead nothing', () => {
  const grove = groveOf(140, {
    '1-100': aged(12),
    '111-130': aged(2),
    '131-135': { ...aged(2), health: 'dead' },
    '136-140': { health: 'dead' },
  });
  const palms = countByMaturity(grove, TODAY);
  assert.deepEqual(palms, { mature: 110, young: 20, unknownAge: 10 });
  const each = { mature: withTopUp(200, 10), young: withTopUp(80, 10) };
  assert.deepEqual(dailyLitres(each, palms), { mature: 24200, young: 1760, total: 25960 });
});

test('check 3: sand with a 10% top-up is exactly 1.1 times the base', () => {
  const mature = waterTable({ soilType: 'sand', topUpPct: 10 }).map((season) => season.mature);
  assert.deepEqual(mature, [170.5, 286, 418, 434.5, 308, 165]);
});

test('a palm that is 4 on 1 March 2026 is watered as mature from 1 March 2027', () => {
  const grove = groveOf(4, { '1-4': aged(4) });
  assert.equal(countByMaturity(grove, '2027-02-28').young, 4);
  assert.equal(countByMaturity(grove, '2027-03-01').mature, 4);
});

test('young means an age under 5 on the palm’s own page, also around 29 February', () => {
  const around = (day) => [-2, -1, 0, 1].map((days) => addDaysTo(day, days));
  for (const year of [2023, 2024]) {
    for (const plantedOn of around(`${year}-03-01`)) {
      const grove = groveOf(4, { 1: { plantedOn } });
      for (const today of around(`${year + 5}-03-01`)) {
        const young = Number(ageInYears(plantedOn, today) < 5);
        assert.equal(countByMaturity(grove, today).young, young, `${plantedOn} on ${today}`);
      }
    }
  }
});

test('the seasons are two months each, from January', () => {
  const monthsOn = (day) =>
    waterPlan({ soilType: 'clay', topUpPct: 0 }, new Map(), day).current.months;
  assert.deepEqual(monthsOn('2028-01-01'), [1, 2]);
  assert.deepEqual(monthsOn('2028-02-29'), [1, 2]);
  assert.deepEqual(monthsOn('2028-03-01'), [3, 4]);
  assert.deepEqual(monthsOn('2028-12-31'), [11, 12]);
});

test('a total is exact to the hundredth, whatever the soil, top-up and palms', () => {
  const count = fc.nat(10_000);
  const isExact = (soilType, topUpPct, season, mature, young) => {
    const base = BASE_LITRES[soilType];
    const hundredths =
      (base.mature[season] * mature + base.young[season] * young) * (100 + topUpPct);
    const each = waterTable({ soilType, topUpPct })[season];
    assert.equal(dailyLitres(each, { mature, young }).total, hundredths / 100);
  };
  const soil = fc.constantFrom(...SOIL_TYPES);
  fc.assert(fc.property(soil, fc.nat(100), fc.nat(5), count, count, isExact), { seed: 1 });
});

test('the base table follows from the documented method', () => {
  const evaporationMm = [3.5, 5.9, 8.7, 9.0, 6.4, 3.4];
  const shadeM2 = 34.6;
  const efficiencies = { sand: 0.75, sandyLoam: 0.8, loam: 0.85, clay: 0.9 };
  for (const soil of SOIL_TYPES) {
    const litres = (ageFactor) =>
      evaporationMm.map(
        (mm) => 5 * Math.round((mm * 0.95 * shadeM2 * ageFactor) / efficiencies[soil] / 5),
      );
    assert.deepEqual(BASE_LITRES[soil], { mature: litres(1), young: litres(0.4) });
  }
});
