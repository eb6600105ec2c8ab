import assert from 'node:assert/strict';
import { test } from 'node:test';

import { iso1A2Code } from '@rapideditor/country-coder';

import { localArea } from '../../domain/areaUnits.js';
import { areaM2, centroidOf } from '../../domain/geometry/measure.js';
import { GROWING_REGIONS } from '../../domain/growingRegions.js';
import { suggestCurrency, suggestRegion } from '../../domain/places.js';
import { box, metresBetween, polygonOf, positionAt } from '../support/land.js';

const suggestionsAt = (position) => [suggestCurrency(position), suggestRegion(position)];

test('a place suggests its currency and its calendar', () => {
  const at = (name) => suggestionsAt(GROWING_REGIONS.find(({ id }) => id === name));
  assert.deepEqual(at('ahsa'), ['SAR', 'SA']);
  assert.deepEqual(at('siwa'), ['EGP', 'EG']);
  assert.deepEqual(at('tafilalet'), ['MAD', 'MA']);
  assert.deepEqual(at('basra'), ['IQD', 'IQ']);
  assert.deepEqual(at('ain'), ['AED', 'other']);
  assert.deepEqual(at('khairpur'), ['PKR', 'other']);
});

test('open sea and unclaimed land suggest no currency', () => {
  assert.deepEqual(suggestionsAt({ lat: 0, lng: -140 }), [null, 'other']);
  assert.deepEqual(suggestionsAt({ lat: 21.88, lng: 33.7 }), [null, 'other']);
});

test('every growing region lies in the country that it names', () => {
  for (const { id, country, lat, lng } of GROWING_REGIONS) {
    assert.equal(iso1A2Code([lng, lat]), country, id);
  }
});

test('an area leaves out its holes, in either winding', () => {
  const hole = box(16, 16, [16, 16]);
  for (const ring of [box(80, 48), box(80, 48).reverse()]) {
    assert.equal(areaM2(polygonOf([ring, hole], { turn: 30 })).toFixed(2), '3584.00');
  }
  assert.equal(Math.round(areaM2(polygonOf([box(1600, 800)]))), 1280000);
});

test('a centroid is not pulled towards a side with many corners', () => {
  const [first, ...rest] = box(80, 48);
  const centroid = centroidOf(polygonOf([[first, [1, 0], [2, 0], [3, 0], ...rest]]));
  assert.ok(metresBetween(centroid, positionAt([40, 24])) < 0.01);
});

test('an area is given in the unit of its region', () => {
  assert.deepEqual(localArea(5000, 'SA'), { unit: 'dunam', value: 5 });
  assert.deepEqual(localArea(5000, 'IQ'), { unit: 'iraqiDunam', value: 2 });
  assert.deepEqual(localArea(4200.83, 'EG'), { unit: 'feddan', value: 1 });
  for (const region of ['MA', 'other', null]) {
    assert.deepEqual(localArea(5000, region), { unit: 'hectare', value: 0.5 });
  }
});
