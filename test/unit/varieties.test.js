import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  KNOWN_VARIETIES,
  matchVariety,
  spellingsOf,
  totalByVariety,
  varietyFromText,
} from '../../domain/varieties.js';

test('case, marks, spaces, "Al-" and Urdu letter forms do not matter', () => {
  const same = {
    sukkari: ['SUKKARI', 'سُكَّري', 'سُكَّرِي', 'سکری', 'السكري', 'ســكرى', ' Al-Sukkari ', 'al sukkari'],
    khalas: ['KHALĀS', 'الخلاص', 'اخلاص'],
    ajwa: ['عجوه', 'عجوہ', 'ʿAjwa'],
    'deglet-nour': ['degletnour', 'Deglet-Noor'],
    allig: ['Allig'],
    medjool: ['مجهول'],
  };
  for (const [id, texts] of Object.entries(same)) {
    for (const text of texts) assert.equal(matchVariety(text), id, text);
  }
});

test('a near spelling never matches', () => {
  assert.deepEqual(['Barhi', 'Barni', 'شكري', 'سكري'].map(matchVariety), [
    'barhi',
    'barni',
    'shakri',
    'sukkari',
  ]);
  for (const text of ['Barhni', 'Degla', 'Nabta', 'Maktoumi', 'مجهل', 'غير محدد', 'Unknown', '']) {
    assert.equal(matchVariety(text), null, text);
  }
});

test('every id and listed spelling leads to its own variety', () => {
  for (const id of KNOWN_VARIETIES) {
    for (const spelling of [id, ...spellingsOf(id)]) assert.equal(matchVariety(spelling), id);
  }
});

test('an unmatched name keeps its own row, and only a blank is Unknown', () => {
  const typed = ['Wanana', ' wanana', 'WANANA', 'KHALĀS', 'خلاص', '   '];
  assert.deepEqual(totalByVariety(typed.map((text) => [varietyFromText(text), 1])), [
    { variety: 'Wanana', total: 3 },
    { variety: 'khalas', total: 2 },
    { variety: null, total: 1 },
  ]);
});
