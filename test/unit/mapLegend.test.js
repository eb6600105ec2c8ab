import assert from 'node:assert/strict';
import { test } from 'node:test';

import { editPalms } from '../../domain/changes/palmChanges.js';
import { HEALTH_STATES } from '../../domain/records/palmFields.js';
import { PALM_MARKS } from '../../src/constants/mapTheme.js';
import { LEGENDS } from '../../src/screens/Map/legends.js';
import { FARM_ID, generated, written } from '../support/mapEditor.js';

const VARIETIES = ['Nabta', 'NABTA', 'khalas', 'sukkari', 'barhi', 'ajwa', 'Red', 'Yellow', null];

test('each entry of a legend has a shape of its own, and counts the palms drawn with it', () => {
  const site = generated(80, 48).save();
  const edits = site.palms.map(({ id }, at) => ({
    id,
    variety: VARIETIES[at % 9],
    health: HEALTH_STATES[at % 4],
  }));
  const { grove, palms } = written(site, editPalms(FARM_ID, edits));

  for (const { entries, markOf } of Object.values(LEGENDS).map((legendOf) => legendOf(grove))) {
    assert.equal(new Set(entries.map(({ mark }) => PALM_MARKS[mark].shape)).size, entries.length);
    for (const { mark, total } of entries)
      assert.equal(palms.filter((palm) => markOf(palm) === mark).length, total);
  }
  assert.deepEqual(
    LEGENDS.variety(grove).entries.map(({ total }) => total),
    [14, 7, 7, 7, 7, 12, 6],
  );
});
