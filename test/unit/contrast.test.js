import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hex as contrast } from 'wcag-contrast';
import { COLOR, TONE } from '../../src/constants/theme.js';

test('text keeps a contrast of 4.5 on every ground that it is drawn on', () => {
  const inks = [COLOR.forest, COLOR.frond, COLOR.quiet, COLOR.danger];
  const grounds = [COLOR.page, COLOR.card, COLOR.limeWash];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...Object.values(TONE).map(({ ink, fill }) => [ink, fill]),
    [COLOR.lime, COLOR.forest],
  ];
  assert.deepEqual(
    pairs.filter((pair) => contrast(...pair) < 4.5),
    [],
  );
});

test('the edge of an input keeps a contrast of 3', () => {
  assert.ok(contrast(COLOR.outline, COLOR.page) >= 3);
});
