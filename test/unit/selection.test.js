import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  plantPalms,
  removePalms,
  renumberRepeats,
  setOnPalms,
} from '../../domain/changes/palmChanges.js';
import { ageInYears, plantingDay } from '../../domain/palms/age.js';
import { parseNumberRanges, writeRanges } from '../../domain/palms/numberRanges.js';
import { neighboursOf, repeatedNumbers } from '../../domain/palms/scan.js';
import { searchPalms } from '../../domain/palms/search.js';
import { byNumbers, selectPalms } from '../../domain/palms/selection.js';
import { rangesOf } from '../../domain/ranges.js';
import { newId, syncAll } from '../support/headlessPhone.js';
import { twoPhones } from '../support/memory/twoPhones.js';
import { palmsNumbered } from '../support/work.js';

const { a: phone, farmId } = await twoPhones({ palms: 20 });
const set = (numbers, fields) =>
  phone.write(
    setOnPalms(farmId, phone.grove(farmId), palmsNumbered(phone, farmId, numbers), fields).changes,
  );
await set('1-6', { variety: 'khalas' });
await set('7', { variety: 'ghur' });
await set('8', { variety: 'ghars' });
await set('9', { variety: 'Wanana' });
await set('10', { variety: 'wanana' });
await set('2, 9', { health: 'sick' });
await set('6', { health: 'dead' });
await phone.write(removePalms(farmId, palmsNumbered(phone, farmId, '13-19')));
const grove = phone.grove(farmId);

test('ranges are read in any digits, with any dashes and separators', () => {
  for (const text of [
    '1-5، ٤-٨',
    '۱–۸',
    '8-1',
    '1 to 4 and 5,6 7;8',
    '١ إلى ٧ و٨',
    '1 سے 8,',
    '1 ـ 8',
  ]) {
    assert.equal(selectPalms(grove, byNumbers(text)).count, 8, text);
  }
  for (const text of ['1-', '1.5', 'row 3', '1-2-3']) {
    assert.equal(selectPalms(grove, byNumbers(text)).problem, 'rangesUnreadable', text);
  }
});

test('a comma before three digits is queried only where both readings fit the farm', () => {
  assert.deepEqual(parseNumberRanges('1,250', 300), {
    ranges: [
      [1, 1],
      [250, 250],
    ],
  });
  assert.deepEqual(parseNumberRanges('1,250', 2000), { problem: 'rangesAmbiguous' });
  assert.deepEqual(parseNumberRanges('1-1,000', 2000), { ranges: [[1, 1000]] });
  assert.deepEqual(parseNumberRanges('1,200-1,205', 60), { ranges: [[1200, 1205]] });
  assert.deepEqual(parseNumberRanges('100,101,102', 20000), { ranges: [[100, 102]] });
  assert.deepEqual(parseNumberRanges('1-5,100-200', 20000), {
    ranges: [
      [1, 5],
      [100, 200],
    ],
  });
});

test('ranges read back as they were written', () => {
  const ranges = fc
    .array(fc.integer({ min: 1, max: 1100 }), { maxLength: 400, size: 'max' })
    .map(rangesOf);
  const readsBack = (written) =>
    assert.deepEqual(parseNumberRanges(writeRanges(written), 20000).ranges, written);
  fc.assert(fc.property(ranges, readsBack), { seed: 1 });
});

test('the selector names numbers that do not exist', () => {
  const { count, missing } = selectPalms(grove, byNumbers('10-999999999'));
  assert.deepEqual(
    { count, missing },
    {
      count: 4,
      missing: [
        [13, 19],
        [21, 999999999],
      ],
    },
  );
});

test('a variety or "all" leaves out dead palms and says how many', () => {
  const counts = ({ count, dead }) => [count, dead];
  assert.deepEqual(counts(selectPalms(grove, { by: 'all' })), [12, 1]);
  assert.deepEqual(counts(selectPalms(grove, { by: 'variety', variety: 'khalas' })), [5, 1]);
  assert.deepEqual(counts(selectPalms(grove, { by: 'variety', variety: 'WANANA' })), [2, 0]);
  assert.deepEqual(counts(selectPalms(grove, { by: 'variety', variety: null })), [3, 0]);
});

test('search finds palms by number, variety and health', () => {
  const labels = {
    palm: 'نخلة',
    unknown: 'غير محدد',
    healthy: 'سليمة',
    watch: 'مراقبة',
    sick: 'مريضة',
    dead: 'ميتة',
    needCare: 'تحتاج عناية',
  };
  const found = {
    '١٢': [12],
    'النخلة 12': [12],
    15: [],
    khal: [1, 2, 3, 4, 5, 6],
    غر: [7],
    مريضه: [2, 9],
    'تحتاج عناية': [2, 9],
    'الخلاص sick': [2],
    'khalas 2, 3': [2, 3],
    '2 3 sick': [2],
    'غير محدد': [11, 12, 20],
    'sick, dead': [2, 6, 9],
    'ghur ghars': [7, 8],
    '12-': [12],
    '١٢.': [12],
    Barhi: [],
    '؟': [],
  };
  for (const [query, numbers] of Object.entries(found)) {
    assert.deepEqual(
      searchPalms(grove, query, labels).map((hit) => hit.number),
      numbers,
      query,
    );
  }
});

test('the next palm is found across a gap', () => {
  const { previous, next } = neighboursOf(grove, phone.palm(farmId, 12).id);
  assert.deepEqual([previous.number, next.number], [11, 20]);
});

test('a palm that is 4 on 1 March 2026 turns 5 on 1 March 2027', () => {
  const plantedOn = plantingDay(4, '2026-03-01');
  assert.deepEqual(
    ['2026-03-01', '2027-02-28', '2027-03-01'].map((day) => ageInYears(plantedOn, day)),
    [4, 4, 5],
  );
  assert.equal(ageInYears(plantingDay(1, '2028-02-29'), '2028-02-29'), 1);
});

test('two phones that give out one number keep both palms, which can be renumbered', async () => {
  const { a, b, farmId: id } = await twoPhones({ palms: 2 });
  for (const each of [a, b])
    await each.write(plantPalms(id, newId(), [{ number: 3, lat: 25, lng: 49 }]));
  await syncAll(a, b);
  assert.deepEqual(
    repeatedNumbers(a.grove(id)).map((hit) => hit.number),
    [3],
  );

  await a.write(renumberRepeats(id, a.grove(id)));
  assert.deepEqual(
    a.palms(id).map((palm) => palm.number),
    [1, 2, 3, 4],
  );
});
