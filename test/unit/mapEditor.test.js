import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { createFarm } from '../../domain/changes/farmChanges.js';
import { removePalms } from '../../domain/changes/palmChanges.js';
import { isValidChange } from '../../domain/changes/rules.js';
import { toRings } from '../../domain/geometry/rings.js';
import { MAX_CORNERS } from '../../domain/limits.js';
import { listPalms } from '../../domain/palms/grove.js';
import * as places from '../../domain/places.js';
import { changedMoves, packPalms, unpackPalms } from '../../src/map/palmMessages.js';
import { fromDraft, toDraft } from '../../src/screens/Map/editor/draft.js';
import {
  layGrid,
  onGrove,
  planOf,
  withGrid,
  withPalmAt,
  withRings,
} from '../../src/screens/Map/editor/plan.js';
import { planChanges } from '../../src/screens/Map/editor/planChanges.js';
import { reduceEditor, startEditor } from '../../src/screens/Map/editor/reducer.js';
import { selectFarm, selectGrove } from '../../src/store/selectors.js';
import { withChanges } from '../../src/store/view.js';
import { box, metresBetween, polygonOf, positionAt } from '../support/land.js';

const [FARM_ID, FIRST, SECOND] = ['f', 'a', 'b'].map((letter) => letter.repeat(16));
const DROP = { lat: 25.38312, lng: 49.58612 };

function written({ feeds: before }, changes) {
  assert.ok(changes.every(isValidChange));
  const feeds = withChanges(before, changes, { uid: 'owner', role: 'owner' });
  return { feeds, farm: selectFarm({ feeds }, FARM_ID), grove: selectGrove({ feeds }, FARM_ID) };
}

const newPhone = (fields) => written({ feeds: {} }, createFarm(FARM_ID, { name: 'A', ...fields }));
const saved = (phone, plan, plantingId = FIRST) =>
  written(phone, planChanges(plan, { farm: phone.farm, plantingId, places }));

function planned({ farm, grove }, widthM, heightM) {
  const plan = withRings(planOf(farm), toRings(polygonOf([box(widthM, heightM)])));
  return withGrid(plan, layGrid(plan, grove, 8));
}

const editorOf = (plan) => startEditor({ plan, spacingText: '8' });
const throughDisk = (plan) => JSON.parse(JSON.stringify(toDraft(plan, '8')));

test('a dropped palm is saved at exactly its coordinates, and no other moves', () => {
  const phone = newPhone();
  const plan = planned(phone, 80, 48);
  const unmoved = listPalms(saved(phone, plan).grove);
  const palms = listPalms(saved(phone, withPalmAt(plan, { number: 5 }, DROP)).grove);
  assert.deepEqual(palms, unmoved.with(4, { ...unmoved[4], ...DROP }));
});

test('Save suggests a currency and region only where the farm has none', () => {
  const phone = newPhone({ currency: 'USD' });
  const { farm } = saved(phone, planned(phone, 80, 48));
  assert.deepEqual([farm.currency, farm.region], ['USD', 'SA']);
});

test('moving a saved palm writes that palm and nothing else', () => {
  const { farm, grove } = saved(newPhone(), planned(newPhone(), 80, 48));
  const plan = withPalmAt(planOf(farm), listPalms(grove)[4], DROP);
  const changes = planChanges(plan, { farm, plantingId: SECOND, places });
  assert.deepEqual(
    changes.map(({ edits }) => edits),
    [[{ field: 'position', slots: [[4, 4]], value: DROP }]],
  );
});

test('the number of a removed palm is not given again', () => {
  const full = saved(newPhone(), planned(newPhone(), 80, 48));
  const phone = written(full, removePalms(FARM_ID, { [FIRST]: [[59, 59]] }));
  assert.deepEqual(
    planned(phone, 80, 48).grid.palms.map((palm) => palm.number),
    [61],
  );
});

test('moving a corner drops the grid, and Undo brings it back with its moves', () => {
  const plan = withPalmAt(planned(newPhone(), 80, 80), { number: 5 }, DROP);
  const move = { type: 'moveCorner', corner: { ring: 0, index: 1 }, position: positionAt([40, 0]) };
  const moved = reduceEditor(editorOf(plan), move);
  assert.equal(moved.history.present.grid, null);
  assert.equal(reduceEditor(moved, { type: 'undo' }).history.present, plan);
});

test('a corner beyond the limit is refused', () => {
  const rings = [Array.from({ length: MAX_CORNERS }, (_, at) => [at / 1e5, 25])];
  const editor = editorOf(withRings(planOf(newPhone().farm), rings));
  const after = reduceEditor(editor, { type: 'addCorner', position: DROP });
  assert.deepEqual([after.refusal.code, after.history], ['too-many-corners', editor.history]);
});

test('any run of edits undoes to its start and redoes to its end', () => {
  const start = editorOf(planned(newPhone(), 80, 48));
  const edits = fc.record({
    type: fc.constantFrom('addCorner', 'moveCorner', 'movePalm', 'layGrid'),
    corner: fc.record({ ring: fc.constant(0), index: fc.nat(3) }),
    palm: fc.record({ number: fc.integer({ min: 1, max: 60 }) }),
    position: fc.tuple(fc.nat(80), fc.nat(48)).map((metres) => positionAt(metres)),
    grid: fc.constant(start.history.present.grid),
  });
  const repeat = (type, actions, state) =>
    actions.map(() => ({ type })).reduce(reduceEditor, state);
  const property = fc.property(fc.array(edits, { maxLength: 30 }), (actions) => {
    const end = actions.reduce(reduceEditor, start);
    const undone = repeat('undo', actions, end);
    assert.deepEqual(undone.history.present, planned(newPhone(), 80, 48));
    assert.deepEqual(repeat('redo', actions, undone).history, end.history);
  });
  fc.assert(property, { seed: 8 });
});

test('the draft of 20,000 palms is under 1 kB and restores them all', () => {
  const phone = newPhone();
  const plan = withPalmAt(planned(phone, 1600, 800), { number: 5 }, DROP);
  assert.ok(JSON.stringify(toDraft(plan, '8')).length < 1000);
  assert.deepEqual(fromDraft(throughDisk(plan), phone.farm, phone.grove).plan, plan);
});

test('a grid is dropped, and its outline kept, when another phone has planted first', () => {
  const plan = planned(newPhone(), 80, 48);
  for (const widthM of [56, 80]) {
    const { farm, grove } = saved(newPhone(), planned(newPhone(), widthM, 48), SECOND);
    assert.deepEqual(onGrove(plan, grove), withGrid(plan, null));
    assert.deepEqual(fromDraft(throughDisk(plan), farm, grove).plan, withGrid(plan, null));
  }
});

test('palms cross to the map once, packed, and then only as they move', () => {
  const { palms } = planned(newPhone(), 1600, 800).grid;
  const message = JSON.stringify(packPalms(palms));
  const last = unpackPalms(JSON.parse(message)).at(-1);
  assert.ok(message.length < 300_000);
  assert.equal(last.number, 20000);
  assert.ok(metresBetween(last, palms.at(-1)) < 0.001);

  const earlier = { 3: positionAt([1, 1]) };
  const { lat, lng } = palms[3];
  assert.deepEqual(changedMoves(palms, earlier, { ...earlier, 7: DROP }), [{ index: 7, ...DROP }]);
  assert.deepEqual(changedMoves(palms, earlier, {}), [{ index: 3, lat, lng }]);
});
