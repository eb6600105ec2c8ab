import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { COLUMNS } from '../../domain/palms/block.js';
import { palmId, parseBlockId } from '../../domain/palms/ids.js';
import {
  countPalmSet,
  palmSetOf,
  slotsByBlock,
  subtractPalmSets,
  unitePalmSets,
} from '../../domain/palms/palmSet.js';
import { expandRanges } from '../../domain/ranges.js';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1 });

const degrees = (limit) => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((n) => n / 1e7);
const VALUES = {
  number: fc.integer({ min: 1, max: 999999 }),
  position: fc.tuple(degrees(90), degrees(180)).map(([lat, lng]) => ({ lat, lng })),
  variety: fc.constantFrom(null, 'khalas', 'null', '__proto__', 'نبتة'),
  notes: fc.string({ unit: 'grapheme', maxLength: 2 }),
};

for (const [field, value] of Object.entries(VALUES)) {
  test(`a packed column gives back every ${field}`, () => {
    check(fc.array(value, { minLength: 1, maxLength: 250, size: 'max' }), (values) => {
      const { pack, unpack } = COLUMNS[field];
      assert.deepEqual(unpack(pack(values), values.length), values);
    });
  });
}

test('sets of palms unite and subtract as plain sets do', () => {
  const id = fc.tuple(fc.constantFrom('A', 'B'), fc.integer({ min: 235, max: 265 }));
  const ids = fc.array(
    id.map((parts) => palmId(...parts)),
    { maxLength: 80, size: 'max' },
  );
  const members = (set) =>
    slotsByBlock(set).flatMap(([blockId, slots]) => {
      const { plantingId, firstIndex } = parseBlockId(blockId);
      return expandRanges(slots).map((slot) => palmId(plantingId, firstIndex + slot));
    });

  check(ids, ids, (a, b) => {
    const united = unitePalmSets(palmSetOf(a), palmSetOf(b));
    const left = subtractPalmSets(palmSetOf(a), palmSetOf(b));
    assert.deepEqual(new Set(members(united)), new Set([...a, ...b]));
    assert.equal(countPalmSet(united), new Set([...a, ...b]).size);
    assert.deepEqual(new Set(members(left)), new Set(a.filter((each) => !b.includes(each))));
  });
});
