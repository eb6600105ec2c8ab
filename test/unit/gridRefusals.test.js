import assert from 'node:assert/strict';
import { test } from 'node:test';

import { generateGrid } from '../../domain/grid.js';
import { box, metresBetween, polygonOf, positionAt } from '../support/land.js';

const generating = (rings, spacingM, options) => () =>
  generateGrid(polygonOf(rings), spacingM, options);

const alongOneLine = (...metres) => metres.map((east) => [east, 0]);
const tooMany = (smallestSpacingM) => ({ code: 'too-many-palms', details: { smallestSpacingM } });

test('crossed edges are refused, with the place where they cross', () => {
  const [a, b, c, d] = box(80, 80);
  assert.throws(generating([[a, c, b, d]], 8), ({ code, details }) => {
    const [[lng, lat]] = details.crossings;
    return code === 'edges-cross' && metresBetween({ lat, lng }, positionAt([40, 40])) < 0.01;
  });
});

test('an outline that encloses nothing is refused', () => {
  for (const ring of [
    alongOneLine(0, 50, 50),
    alongOneLine(0, 25, 50),
    alongOneLine(0, 600, 300, 900),
    alongOneLine(0),
  ]) {
    assert.throws(generating([ring], 8), { code: 'no-area' });
  }
  assert.throws(generating([], 8), { code: 'no-area' });
  assert.throws(generating([box(NaN, 80)], 8), { code: 'no-area' });
  assert.throws(() => generateGrid(null, 8), { code: 'no-area' });
});

test('a hole must lie inside the boundary and outside other holes', () => {
  const farm = box(80, 48);
  assert.throws(generating([farm, box(16, 16, [100, 0])], 8), { code: 'stray-hole' });
  assert.throws(generating([farm, box(30, 30, [8, 8]), box(9, 9, [16, 16])], 8), {
    code: 'stray-hole',
  });
  assert.throws(generating([farm, box(16, 16, [72, 8])], 8), { code: 'edges-cross' });
});

test('a spacing must be a number from 1 to 20', () => {
  for (const spacingM of [0, 0.99, 20.01, -8, NaN, Infinity, null, undefined, '8']) {
    assert.throws(generating([box(80, 80)], spacingM), { code: 'bad-spacing' });
  }
  assert.equal(generating([box(80, 80)], 1)().length, 6400);
  assert.equal(generating([box(80, 80)], 20)().length, 16);
});

test('a plot too small for one palm is refused', () => {
  assert.throws(generating([box(30, 3)], 8), { code: 'no-palms' });
});

test('an outline can have 1,000 corners and no more', () => {
  const circle = (corners) =>
    Array.from({ length: corners }, (_, at) =>
      [Math.cos, Math.sin].map((part) => 200 * part((2 * Math.PI * at) / corners)),
    );
  assert.ok(generating([circle(1000)], 8)().length > 1900);
  assert.throws(generating([circle(997), box(8, 8)], 8), { code: 'too-many-corners' });
});

test('20,000 palms fit, and one more row does not', () => {
  assert.equal(generating([box(1600, 800)], 8)().length, 20000);
  assert.throws(generating([box(1600, 808)], 8), tooMany(8.1));
});

test('too many palms are refused with the smallest spacing that fits', () => {
  assert.throws(generating([box(200, 200)], 1), tooMany(1.5));
  assert.throws(generating([box(200, 200)], 1.4), tooMany(1.5));
  assert.equal(generating([box(200, 200)], 1.5)().length, 133 * 133);
});

test('an outline the size of a country is refused, with no spacing to offer', () => {
  assert.throws(generating([box(900000, 700000)], 1), tooMany(null));
});

test('saved palms count towards the limit', () => {
  const saved = generating([box(1600, 792)], 8)();
  assert.equal(generating([box(160, 80, [0, -100])], 8, { saved })().length, 200);
  assert.throws(generating([box(168, 80, [0, -100])], 8, { saved }), tooMany(8.2));
});
