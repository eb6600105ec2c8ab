import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parseNumber, readingsOf } from '../../domain/numbers.js';
import { amountSchema } from '../../domain/schemas.js';

const READABLE = [
  [7.5, ['7.5', '7,5', '٧٫٥', '۷.۵', '٧،٥', '۷۔۵', ' 7.50 ', '\u200f7.5\u200e', '+7.5', '７.５']],
  [1250.5, ['1,250.50', '1 250,50', '1\u202f250,5', '1.250,50', '١٬٢٥٠٫٥', "1'250.5"]],
  [20.5, ['٢٠٫٥', '۲۰.۵']],
  [1.5, ['1,5', '1.5', '1.500', '١٫٥٠٠']],
  [0.5, ['.5', ',5', '0,500']],
  [1500, ['1 500', '١٬٥٠٠', '1500.', '1,500.00']],
  [1250000, ['1,250,000', '1.250.000', '12,50,000']],
  [1234.567, ['1234,567']],
  [-3, ['-3', '−3']],
];

test('numbers are read in any digits and with any separators', () => {
  for (const [value, texts] of READABLE) {
    for (const text of texts) assert.equal(parseNumber(text), value, text);
  }
});

test('what is not a number is refused', () => {
  for (const text of [
    '',
    ' ',
    '.',
    '-',
    '1,2,3',
    '1..2',
    '1 2',
    '1e3',
    '0x10',
    '8 m',
    '1-2',
    '9'.repeat(400),
  ]) {
    assert.deepEqual(readingsOf(text), [], text);
  }
});

test('a lone comma before three digits is queried, with both readings', () => {
  assert.equal(parseNumber('1,500'), null);
  assert.throws(() => amountSchema.validateSync('1,500'), {
    message: { code: 'numberAmbiguous', small: '1.5', large: '1500' },
  });
});

test('an amount written by any of our locales reads back as itself', () => {
  const locales = fc.constantFrom('en', 'en-IN', 'fr', 'de', 'ar-EG', 'ar-MA', 'ur-u-nu-arabext');
  const readsBack = (cents, locale) => {
    const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
    assert.equal(parseNumber(text), cents / 100, text);
  };
  fc.assert(fc.property(fc.nat(), locales, readsBack), { seed: 1, numRuns: 500 });
});
