import assert from 'node:assert/strict';
import { test } from 'node:test';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import * as fc from 'fast-check';

import { generateGrid } from '../../domain/grid.js';
import { box, metresBetween, polygonOf } from '../support/land.js';

const holdsFor = (...parts) => fc.assert(fc.property(...parts), { seed: 8, numRuns: 200 });

const decimal = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);

const placements = fc.record({
  origin: fc.record({ lat: decimal(-60, 60), lng: decimal(-170, 170) }),
  turn: fc.oneof(fc.constantFrom(0, 45, 90), decimal(0, 360)),
});

/** Corners at any distance around a centre: concave as often as not, and never crossed. */
const stars = fc.array(decimal(40, 150), { minLength: 4, maxLength: 24 }).map((radii) =>
  radii.map((radius, at) => {
    const angle = (2 * Math.PI * at) / radii.length;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  }),
);
const rings = fc.oneof(stars, fc.constantFrom(box(80, 80), box(100, 60), box(85, 85)));
const spacings = decimal(4, 20);

test('80 × 80 m holds 100 palms with each corner up to 0.5 m off', () => {
  const slips = fc.array(decimal(-0.5, 0.5), { minLength: 8, maxLength: 8 });
  holdsFor(slips, placements, (slip, placement) => {
    const ring = box(80, 80).map(([x, y], at) => [x + slip[2 * at], y + slip[2 * at + 1]]);
    assert.equal(generateGrid(polygonOf([ring], placement), 8).length, 100);
  });
});

test('every palm is inside the boundary and outside its hole, numbered from 1', () => {
  holdsFor(stars, placements, spacings, (ring, placement, spacingM) => {
    const polygon = polygonOf([ring, box(20, 20, [-10, -10])], placement);
    generateGrid(polygon, spacingM).forEach(({ number, lat, lng }, at) => {
      assert.equal(number, at + 1);
      assert.ok(booleanPointInPolygon([lng, lat], polygon));
    });
  });
});

test('palms stay inside an edge long enough to bend on the ground', () => {
  const polygon = { type: 'Polygon', coordinates: [[...box(0.1, 0.000038, [20, 60]), [20, 60]]] };
  for (const { lat, lng } of generateGrid(polygon, 8)) {
    assert.ok(booleanPointInPolygon([lng, lat], polygon));
  }
});

test('winding and the first corner tapped change nothing', () => {
  holdsFor(rings, placements, spacings, fc.nat(), (ring, placement, spacingM, shift) => {
    const gridOf = (corners) => generateGrid(polygonOf([corners], placement), spacingM);
    const shifted = ring.map((_, at) => ring[(at + shift) % ring.length]);
    assert.deepEqual(gridOf(shifted), gridOf(ring));
    assert.deepEqual(gridOf(shifted.reverse()), gridOf(ring));
  });
});

test('spacing is true to 1 mm anywhere in a farm of 20,000 palms', () => {
  const cells = fc.record({ row: fc.nat(98), column: fc.nat(198) });
  holdsFor(placements, decimal(1, 20), cells, (placement, spacingM, { row, column }) => {
    const farm = polygonOf([box(200 * spacingM, 100 * spacingM)], placement);
    const palms = generateGrid(farm, spacingM);
    const at = row * 200 + column;
    for (const neighbour of [palms[at + 1], palms[at + 200]]) {
      assert.ok(Math.abs(metresBetween(palms[at], neighbour) - spacingM) < 0.001);
    }
  });
});

test('generating again gives exactly the points that no saved palm is near', () => {
  holdsFor(rings, placements, decimal(8, 12), (ring, placement, spacingM) => {
    const polygon = polygonOf([ring], placement);
    const saved = generateGrid(polygon, 19.37).slice(0, 12);
    const isFree = (point) => saved.every((palm) => metresBetween(palm, point) > spacingM / 2);
    const places = (palms) => palms.map(({ lat, lng }) => [lat, lng]);
    assert.deepEqual(
      places(generateGrid(polygon, spacingM, { saved })),
      places(generateGrid(polygon, spacingM).filter(isFree)),
    );
  });
});
