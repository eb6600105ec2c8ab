import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildsOn } from '../../../domain/changes/buildsOn.js';
import { setOnPalms } from '../../../domain/changes/palmChanges.js';
import { workChanges } from '../../../domain/changes/workChanges.js';
import { twoPhones } from '../../support/memory/twoPhones.js';
import { palmsNumbered } from '../../support/work.js';

const { a: phone, farmId } = await twoPhones({ palms: 12 });
const numbered = (numbers) => palmsNumbered(phone, farmId, numbers);

test('a bulk update builds only on one that set the same field of the same palm', () => {
  const set = (numbers, fields) =>
    setOnPalms(farmId, phone.grove(farmId), numbered(numbers), fields).changes;
  const earlier = set('1-3', { health: 'dead' });
  assert.equal(buildsOn(set('3-5', { health: 'watch' }), earlier), true);
  assert.equal(buildsOn(set('4-5', { health: 'watch' }), earlier), false);
  assert.equal(buildsOn(set('1-3', { variety: 'barhi' }), earlier), false);
});

test("an entry's deletions stand apart from each other, but not from its corrections", () => {
  const removal = workChanges.detach(farmId, 'entry', numbered(2));
  const correct = (id) => workChanges.update(farmId, id, { note: 'Dry fronds' });
  assert.equal(buildsOn(workChanges.delete(farmId, 'entry'), removal), false);
  assert.equal(buildsOn(correct('entry'), removal), true);
  assert.equal(buildsOn(removal, correct('entry')), true);
  assert.equal(buildsOn(correct('another'), removal), false);
});
