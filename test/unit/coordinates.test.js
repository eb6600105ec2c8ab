import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseCoordinates } from '../../domain/coordinates.js';

for (const text of [
  '31.25, -4.5',
  ' (31.25,-4.5) ',
  '31.25 −4.5',
  '31,25 -4,5',
  '31,250, -4,500',
  '٣١٫٢٥، -٤٫٥',
  '\u200f۳۱.۲۵, -۴.۵',
  '31.25° N, 4.5° W',
  `31°15'00.0"N 4°30'00.0"W`,
  '31°15′0″N 4°30′0″W',
  'geo:31.25,-4.5?z=17',
  'https://maps.example/?q=31.25%2C-4.5',
  'My farm: https://maps.example/maps/@31.25,-4.5,17z',
  'https://maps.example/maps/place/Farm/@31.2,-4.4,17z/data=!8m2!3d31.25!4d-4.5',
  'https://maps.example/?ll=31.25,-4.5&q=Farm',
  'https://maps.example/#map=17/31.25/-4.5',
]) {
  test(`reads the position in ${text}`, () => {
    assert.deepEqual(parseCoordinates(text), { lat: 31.25, lng: -4.5 });
  });
}

test('refuses text that holds no position', () => {
  for (const text of ['', 'Siwa', '31.25', '31,25', '95, 40', '25, 181', 'https://a.example/x1']) {
    assert.equal(parseCoordinates(text), null, text);
  }
});
