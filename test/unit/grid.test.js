import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { generateGrid } from '../../domain/grid.js';
import { bearingBetween, box, metresBetween, polygonOf, positionAt } from '../support/land.js';

const gridOf = (rings, spacingM, options) => generateGrid(polygonOf(rings), spacingM, options);

function assertAt(palm, metres) {
  const off = metresBetween(palm, positionAt(metres));
  assert.ok(off < 0.001, `palm ${palm.number} is ${off} m from ${metres}`);
}

describe('layout', () => {
  for (const [width, height, count] of [
    [80, 80, 100],
    [80, 48, 60],
    [100, 60, 84],
  ]) {
    test(`${width} × ${height} m at 8 m holds ${count} palms at any rotation`, () => {
      for (let turn = 0; turn < 360; turn++) {
        const palms = generateGrid(polygonOf([box(width, height)], { turn }), 8);
        assert.equal(palms.length, count, `turned ${turn}°`);
      }
    });
  }

  test('a 16 × 16 m hole in 80 × 48 m leaves 56', () => {
    assert.equal(gridOf([box(80, 48), box(16, 16, [16, 16])], 8).length, 56);
  });

  test('a point within 5 cm of an edge is not interior', () => {
    assert.equal(gridOf([box(84.04, 8)], 8).length, 10);
    assert.equal(gridOf([box(84.06, 8)], 8).length, 11);
    assert.equal(gridOf([box(80, 12.04)], 8).length, 10);
    assert.equal(gridOf([box(80, 12.06)], 8).length, 20);
  });

  test('nor is one within 5 cm of the corner of a hole', () => {
    assert.equal(gridOf([box(80, 48), box(2, 2, [20.03, 20.03])], 8).length, 59);
    assert.equal(gridOf([box(80, 48), box(2, 2, [20.04, 20.04])], 8).length, 60);
  });

  test('rows follow the long edge, 8 m apart both ways, at 31.93° N', () => {
    const placement = { origin: { lat: 31.93, lng: -4.43 }, turn: 30 };
    const palms = generateGrid(polygonOf([box(100, 60)], placement), 8);
    assert.ok(Math.abs(bearingBetween(palms[0], palms[11]) - 60) < 0.01);
    assert.ok(Math.abs(metresBetween(palms[0], palms[1]) - 8) < 0.001);
    assert.ok(Math.abs(metresBetween(palms[0], palms[12]) - 8) < 0.001);
  });

  test('a spacing of 1 m in 50.5 × 20.5 m gives equal rows with no holes', () => {
    const palms = gridOf([box(50.5, 20.5)], 1);
    assert.equal(palms.length, 1000);
    palms.forEach((palm, at) => assertAt(palm, [0.5 + (at % 50), 20 - Math.floor(at / 50)]));
  });

  test('a corner tapped twice counts once', () => {
    const [a, b, c, d] = box(80, 48);
    assert.deepEqual(gridOf([[a, b, b, c, d, a]], 8), gridOf([[a, b, c, d]], 8));
  });
});

describe('numbers', () => {
  test('run row by row from the north-west, each row in the same direction', () => {
    const palms = gridOf([box(80, 80)], 8);
    palms.forEach((palm, at) => {
      assert.equal(palm.number, at + 1);
      assertAt(palm, [4 + 8 * (at % 10), 76 - 8 * Math.floor(at / 10)]);
    });
  });

  test('can start from another corner, which moves no palm', () => {
    const from = (startCorner) => gridOf([box(100, 60)], 8, { startCorner });
    const places = (palms) => new Set(palms.map(({ lat, lng }) => `${lat} ${lng}`));
    const firstPalms = { northEast: [92, 56], southEast: [92, 8], southWest: [4, 8] };
    for (const [corner, metres] of Object.entries(firstPalms)) {
      assertAt(from(corner)[0], metres);
      assert.deepEqual(places(from(corner)), places(from('northWest')));
    }
  });
});

describe('generating again', () => {
  test('fills only the new land, and continues the numbers', () => {
    const saved = gridOf([box(80, 48)], 8);
    const added = gridOf([box(96, 48)], 8, { saved, firstNumber: 61 });
    assert.deepEqual([added.length, added[0].number, added.at(-1).number], [12, 61, 72]);
    assertAt(added[0], [84, 44]);
  });

  test('skips a point only within half a spacing of a saved palm', () => {
    const countBeside = (metres) =>
      gridOf([box(80, 48)], 8, { saved: [positionAt(metres)] }).length;
    assert.equal(countBeside([4 + 2.8, 4 + 2.8]), 59);
    assert.equal(countBeside([4 + 2.9, 4 + 2.9]), 60);
  });
});
