import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { chatLink } from '../../domain/chatLink.js';
import { parseCoordinates, writeCoordinates } from '../../domain/coordinates.js';
import { createFormat } from '../../src/i18n/format.js';
import { LANGUAGES } from '../../src/i18n/languages.js';
import { requestMessage } from '../../src/screens/Tools/requestMessage.js';
import { words } from '../support/words.js';

const position = { lat: 31.43, lng: -4.23 };
const awkward = fc.constantFrom(
  'A & B #1',
  'نخيل الأحساء',
  '50% + ?',
  '&phone=1',
  '{{at}} $t(common.save)',
);
const typed = fc.oneof(awkward, fc.string({ unit: 'grapheme' }));

for (const language of Object.keys(LANGUAGES)) {
  test(`any name and note arrive intact in ${language}, at the one number`, () => {
    const speech = { t: words(language), format: createFormat(language) };
    const arrives = (name, note) => {
      const message = requestMessage(speech, { kind: 'mapping', name, position, palms: 0, note });
      const { searchParams } = new URL(chatLink('+12025550100', message));
      assert.deepEqual([...searchParams.values()], ['12025550100', message]);
      for (const part of [name, note.trim(), '31.43000, -4.23000'])
        assert.ok(message.includes(part));
    };
    fc.assert(fc.property(typed, typed, arrives), { seed: 1 });
  });
}

test('written coordinates read back', () => {
  assert.deepEqual(parseCoordinates(writeCoordinates(position)), position);
});
