import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { restateHarvest } from '../../domain/changes/harvestChanges.js';
import { editPalms, removePalms, setOnPalms } from '../../domain/changes/palmChanges.js';
import { palmSetOf } from '../../domain/palms/palmSet.js';
import { byNumbers } from '../../domain/palms/selection.js';
import { forecastOf } from '../../domain/production/forecast.js';
import { harvestsIn } from '../../domain/production/harvests.js';
import { harvestInputs } from '../../domain/production/inputs.js';
import { seasonsOf, yieldByVariety } from '../../domain/production/seasons.js';
import { forEachShare, kgOf, kgOn } from '../../domain/production/weights.js';
import { harvestsOn } from '../support/harvests.js';
import { newId } from '../support/headlessPhone.js';
import { twoPhones } from '../support/memory/twoPhones.js';
import { palmsNumbered } from '../support/work.js';

async function farmOf(palms) {
  const { a: phone, farmId } = await twoPhones({ palms });
  const harvests = harvestsOn(phone, farmId);
  const grove = () => phone.grove(farmId);
  const numbered = (numbers) => palmsNumbered(phone, farmId, numbers);
  return {
    phone,
    farmId,
    harvests,
    grove,
    numbered,
    set: (numbers, fields) =>
      phone.write(setOnPalms(farmId, grove(), numbered(numbers), fields).changes),
    forecast: (today) => forecastOf(harvests.all(), grove(), today),
  };
}

test('a harvest corrected twice ends on the palms and weight last given', async () => {
  async function holds(first, corrections, weight) {
    const { phone, farmId, harvests, numbered } = await farmOf(5);
    await harvests.log(first, 100);
    for (const numbers of corrections) {
      const inputs = { palms: numbered(numbers), kg: kgOf(weight), grade: 'B', date: '2025-09-02' };
      await phone.write(restateHarvest(farmId, harvests.find('group'), inputs, newId()));
    }
    const grades = Object.fromEntries(corrections[1].map((number) => [number, ['B']]));
    assert.deepEqual(harvests.byPalm('grade'), grades);
    assert.equal(seasonsOf(harvests.all())[0].weight, weight);
  }
  const numbers = fc.subarray([1, 2, 3, 4, 5], { minLength: 1 });
  const weights = fc.integer({ min: 5, max: 1e6 });
  await fc.assert(fc.asyncProperty(numbers, fc.tuple(numbers, numbers), weights, holds), {
    seed: 1,
  });
});

test('100 kg on three palms, edited from one palm, then as a group, then deleted', async () => {
  const { harvests } = await farmOf(3);
  await harvests.log('1-3', 100);
  assert.deepEqual(harvests.byPalm(), { 1: [33.34], 2: [33.33], 3: [33.33] });
  await harvests.correct(1, { kg: 40 });
  assert.equal(seasonsOf(harvests.all())[0].weight, 106_66);
  await harvests.correct('group', { kg: 50 });
  assert.deepEqual(harvests.byPalm(), { 1: [40], 2: [25], 3: [25] });
  await harvests.delete('group');
  assert.deepEqual(harvests.byPalm(), { 1: [40] });
  await harvests.delete(1);
  assert.deepEqual(harvests.all(), []);
});

test('a weight for each palm is exact, and a harvest can be moved to other palms', async () => {
  const { harvests, numbered } = await farmOf(6);
  await harvests.log('1-3', 1.1, { per: 'each' });
  assert.equal(harvests.find('group').kg, 3.3);
  await harvests.correct('group', { palms: numbered('5-6') });
  assert.deepEqual(harvests.byPalm(), { 5: [1.65], 6: [1.65] });
});

test('a share stays with its palm through renumbering and removal', async () => {
  const { phone, farmId, harvests, grove, numbered } = await farmOf(3);
  await harvests.log('1-3', 100);
  await phone.write(editPalms(farmId, [{ id: phone.palm(farmId, 1).id, number: 9 }]));
  await phone.write(removePalms(farmId, numbered(2)));
  assert.deepEqual(harvests.byPalm(), { 3: [33.33], 9: [33.34] });
  assert.equal(yieldByVariety(seasonsOf(harvests.all())[0], grove())[0].weight, 100_00);
});

test('a season counts each palm once, spellings together, and a blank as Unknown', async () => {
  const { harvests, grove, set } = await farmOf(4);
  await set(1, { variety: 'Red Gold' });
  await set(2, { variety: 'red-gold' });
  await harvests.log('1-3', 90);
  await harvests.log('1', 5, { grade: 'reject', date: '2025-12-31' });
  await harvests.log('1', 7, { date: '2026-01-01' });
  const [season] = seasonsOf(harvests.all());
  assert.deepEqual(season.grades, { A: 90_00, reject: 5_00 });
  assert.deepEqual(
    yieldByVariety(season, grove()).map(({ variety, weight, palms }) => [variety, weight, palms]),
    [
      ['Red Gold', 65_00, 2],
      [null, 30_00, 1],
    ],
  );
});

test('the last three recorded seasons and 200 healthy palms give 17,143 kg', async () => {
  const { harvests, set, forecast } = await farmOf(210);
  await set('201-205', { health: 'watch' });
  await set('206-210', { health: 'dead' });
  await harvests.log('1-50', 99999, { date: '2020-09-01' });
  await harvests.log('1-100', 8000, { date: '2021-09-01' });
  await harvests.log('1-100', 4000, { date: '2023-08-01' });
  await harvests.log('1-100', 5000, { date: '2023-09-01' });
  await harvests.log('1-10', 1000, { date: '2025-09-01' });
  assert.equal(forecast('2026-03-01')[0].kg, 17143);
});

test('a season counts from its 1 December, for each variety alone', async () => {
  const { harvests, set, forecast } = await farmOf(130);
  await set('1-100', { variety: 'khalas' });
  await set('101-120', { variety: 'barhi' });
  await harvests.log('1-100', 8000, { date: '2024-09-01' });
  await harvests.log('1-120', 20, { date: '2025-08-10', per: 'each' });
  const outcomes = (today) => forecast(today).map(({ kg, lacking }) => kg ?? lacking);
  assert.deepEqual(outcomes('2025-11-30'), [8000, 'finishedSeason', 'anyHarvest']);
  assert.deepEqual(outcomes('2025-12-01'), [5000, 400, 'anyHarvest']);
});

test('a weight is read in any digits, and a doubtful one is queried or refused', async () => {
  const schema = harvestInputs((await farmOf(3)).grove(), '2026-03-01');
  const usual = { selection: byNumbers('1-3'), per: 'total', grade: 'A', date: '2026-03-01' };
  const read = (kg, rest) =>
    schema.validate({ ...usual, kg, ...rest }).then(
      (clean) => clean.kg,
      ({ errors }) => errors[0].code,
    );
  const readings = {
    '1,5': 1.5,
    1.5: 1.5,
    '٢٠٫٥': 20.5,
    '۲۰.۵': 20.5,
    '1,500': 'numberAmbiguous',
    '1,2,3': 'numberUnreadable',
    '20 kg': 'numberWithUnit',
    '٢ طن': 'numberWithUnit',
    $20: 'numberWithUnit',
    twenty: 'numberUnreadable',
    '': 'required',
    0: 'notPositive',
    1.234: 'tooManyDecimals',
    0.02: 'tooLightToShare',
  };
  for (const [typed, expected] of Object.entries(readings))
    assert.equal(await read(typed), expected, typed);
  assert.equal(await read('9000000', { per: 'each' }), 'totalTooBig');
});

test('property: shares add up to their total, and deleting some moves none of the others', () => {
  const palmId = fc
    .tuple(fc.constantFrom('b', 'a', 'C'), fc.nat(30))
    .map((parts) => parts.join('.'));
  const holds = (ids, total, deletedIds) => {
    const record = { palms: palmSetOf(ids), kg: kgOf(total) };
    const shares = new Map();
    forEachShare(record, (plantingId, index, weight) =>
      shares.set(`${plantingId}.${index}`, weight),
    );
    const weights = [...shares.values()];
    assert.equal(
      weights.reduce((sum, weight) => sum + weight),
      total,
    );
    assert.ok(Math.max(...weights) - Math.min(...weights) <= 1);

    const [rest] = harvestsIn({ ...record, detached: palmSetOf(deletedIds) });
    for (const id of ids.filter((each) => !deletedIds.includes(each))) {
      assert.equal(kgOn(rest, palmSetOf([id])), kgOf(shares.get(id)));
    }
  };
  const ids = fc.uniqueArray(palmId, { minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(fc.property(ids, fc.integer({ min: 1, max: 1e9 }), ids, holds), {
    seed: 6,
    numRuns: 300,
  });
});
