import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AILMENTS, ailmentsFor } from '../../domain/ai/ailments.js';
import { isUncertain, percentOf } from '../../domain/ai/confidence.js';
import { LANGUAGES } from '../../src/i18n/languages.js';
import { words } from '../support/words.js';

test('0.50 is not uncertain and 0.49 is, and nothing uncertain shows as 50%', () => {
  assert.deepEqual([0.5, 0.49].map(isUncertain), [false, true]);
  assert.deepEqual([0.29, 0.499, 0.5].map(percentOf), [29, 49, 50]);
});

test('every ailment has a name, signs and a treatment with no dose, in every language', () => {
  for (const t of Object.keys(LANGUAGES).map(words)) {
    for (const id of Object.keys(AILMENTS)) {
      for (const topic of ['name', 'signs', 'treatment'])
        assert.match(t(`ailments.${id}.${topic}`), /^\P{N}+$/u);
    }
  }
});

test('bayoud is considered only in north-west Africa', () => {
  const isConsidered = (region, corner) =>
    ailmentsFor({ region, boundary: corner && { coordinates: [[corner]] } }, 'frond').includes(
      'bayoud',
    );
  const [ghardaia, nizwa] = [
    [3.67, 32.49],
    [57.53, 22.93],
  ];
  assert.ok(isConsidered('MA') && isConsidered('other', ghardaia));
  assert.ok(!isConsidered('SA') && !isConsidered('other', nizwa) && !isConsidered(null));
});
