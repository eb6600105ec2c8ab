import assert from 'node:assert/strict';
import { test } from 'node:test';

import { editPalms } from '../../domain/changes/palmChanges.js';
import { MAX_CORNERS } from '../../domain/limits.js';
import { findPalm } from '../../domain/palms/grove.js';
import { rangesOf } from '../../domain/ranges.js';
import { commandsBetween } from '../../src/map/commands.js';
import { toDraft } from '../../src/screens/Map/editor/draft.js';
import { countGenerated } from '../../src/screens/Map/editor/grids.js';
import { hasHandwork } from '../../src/screens/Map/editor/handwork.js';
import { rowOf } from '../../src/screens/Map/editor/rowOf.js';
import { bearingBetween, box, metresBetween, positionAt } from '../support/land.js';
import { blankSite, FARM_ID, generated, openEditor, written } from '../support/mapEditor.js';

// On 80 × 48 m, palm 1 stands at [4, 44] and each row has ten.

const DROP = { lat: 25.38312, lng: 49.58612 };

const numbersOf = (palms) => rangesOf(palms.map((palm) => palm.number));
const assertAt = (palm, place) =>
  assert.ok(metresBetween(palm, positionAt(place)) < 0.01, `palm ${palm.number}`);
const draftOf = (editor) => JSON.parse(JSON.stringify(toDraft(editor.plan(), '8')));
const rowThrough = (editor, number) => numbersOf(rowOf(editor.shown(), editor.palm(number).index));
const fit = (editor, place, degrees = 0) =>
  editor.act('fitGrid', {
    id: 'grid0',
    fit: { anchor: positionAt(place), angle: (degrees * Math.PI) / 180 },
  });

test('a dropped palm is saved at exactly its coordinates, and no other moves', () => {
  const editor = generated(80, 48);
  const positionsOf = ({ palms }) => palms.map(({ lat, lng }) => ({ lat, lng }));
  const expected = positionsOf(editor.save()).with(4, DROP);
  editor.act('movePalm', { id: editor.idOf(5), position: DROP });
  assert.deepEqual(new Set(positionsOf(editor.save())), new Set(expected));
});

test('Save suggests a currency and region only where the farm has none', () => {
  const { farm } = generated(80, 48, blankSite({ currency: 'USD' })).save();
  assert.deepEqual([farm.currency, farm.region], ['USD', 'SA']);
});

test('moved and added palms take their place in their row, and numbers have no gaps', () => {
  const { palms } = generated(80, 48).remove(60, 2).move(1, [24, 45]).add([8, 35]).save();
  assert.deepEqual(numbersOf(palms), [[1, 59]]);
  [
    [20, 44],
    [24, 45],
    [28, 44],
  ].forEach((place, at) => assertAt(palms[at], place));
  [
    [4, 36],
    [8, 35],
    [12, 36],
  ].forEach((place, at) => assertAt(palms[9 + at], place));
});

test('another starting corner renumbers, and keeps every palm and edit where it was', () => {
  const editor = generated(80, 48).remove(60).move(1, [2, 45]);
  const { palms } = editor.act('startNumbersAt', { id: 'grid0', startCorner: 'southEast' }).save();
  assert.equal(palms.length, 59);
  assertAt(palms[0], [68, 4]);
  assertAt(palms[58], [2, 45]);
});

test('sliding lets palms enter and leave, and turning keeps the pivot and the spacing', () => {
  const editor = generated(100, 60);
  assert.equal(editor.palms().length, 84);
  assert.equal(fit(editor, [2, 2]).palms().length, 104);

  const palms = fit(editor, [50, 30], 20).palms();
  const pivot = palms.findIndex((palm) => metresBetween(palm, positionAt([50, 30])) < 0.001);
  assert.ok(Math.abs(metresBetween(palms[pivot], palms[pivot + 1]) - 8) < 0.001);
  assert.ok(Math.abs(bearingBetween(palms[pivot], palms[pivot + 1]) - 70) < 0.01);
});

test('handwork stays on the ground when the grid slides, and goes with a new Generate', () => {
  const editor = fit(generated(80, 48).remove(3).move(1, [2, 45]), [45, 20]);
  assert.equal(editor.palms().length, 59);
  [
    [2, 45],
    [13, 44],
    [29, 44],
  ].forEach((place, at) => assertAt(editor.palm(at + 1), place));
  assert.ok(hasHandwork(editor.plan(), 'grid0'));

  assert.equal(countGenerated(editor.plan(), new Map(), 'grid0', 8), 60);
  assertAt(editor.generate(8, 'grid0').palm(3), [21, 44]);
  assert.ok(!hasHandwork(editor.plan(), 'grid0'));
});

test('Generate on a saved farm carries on its slid or turned rows, and plants nothing between them', () => {
  for (const degrees of [0, 20, 110]) {
    const site = fit(generated(80, 48), [7, 41], degrees).move(31, [41.5, 22.5]).remove(31).save();
    const full = fit(generated(104, 48), [7, 41], degrees).palms();
    const editor = openEditor(site).moveCorner(1, [104, 0]).moveCorner(2, [104, 48]);
    const offered = countGenerated(editor.plan(), site.grove, 'grid0', 8);
    const added = editor.generate(8).palms().slice(site.palms.length);

    assert.equal(added.length, offered);
    assert.ok(added.length >= 16 && added.length <= 21, `${added.length} at ${degrees}°`);
    for (const palm of added) assert.ok(full.some((point) => metresBetween(point, palm) < 0.05));
  }
});

test('a gap and a moved palm outlast their points leaving the outline and coming back', () => {
  const narrowed = generated(80, 48).move(10, [73, 44]).remove(20);
  narrowed.moveCorner(2, [74, 48]).moveCorner(1, [74, 0]);
  const widen = (editor) => editor.moveCorner(2, [80, 48]).moveCorner(1, [80, 0]);

  const editor = widen(openEditor(blankSite(), draftOf(narrowed)));
  assert.equal(editor.palms().length, 59);
  assertAt(editor.palm(10), [73, 44]);
  assert.equal(widen(narrowed.generate(8, 'grid0')).palms().length, 60);
});

test("back at the boundary, the spacing is the farm's and not the last block's", () => {
  for (const editor of [generated(80, 48), openEditor(generated(80, 48).remove(51).save())]) {
    editor.act('chooseStep', { step: 'grid' }).sketch('block', box(24, 12));
    editor.act('choose', { choice: { spacingText: '6' } }).generate(6);
    assert.equal(editor.act('chooseStep', { step: 'boundary' }).state.spacingText, '8');
  }
});

test('an unsaved grid follows the outline, and cannot be saved while edges cross', () => {
  const editor = generated(80, 80).move(10, [77, 77]).moveCorner(1, [-20, 40]);
  assert.throws(editor.save, { code: 'edges-cross' });
  assert.equal(editor.act('chooseStep', { step: 'palms' }).state.refusal.code, 'edges-cross');
  assert.equal(editor.moveCorner(1, [40, 0]).moveCorner(2, [40, 80]).save().palms.length, 50);
});

test('a hole takes out its palms and refuses others, and must lie inside', () => {
  const editor = generated(80, 48)
    .sketch('hole', box(16, 16, [16, 16]))
    .act('cutHole');
  assert.equal(editor.move(1, [24, 24]).state.refusal.code, 'dropped-outside');
  assert.equal(editor.add([24, 24]).state.refusal.code, 'added-outside');
  editor.sketch('hole', box(5, 5, [90, 0])).act('cutHole');
  assert.equal(editor.state.refusal.code, 'stray-hole');
  assert.equal(editor.save().palms.length, 56);
});

test('a block takes its land from the unsaved grid, and its numbers continue', () => {
  const { palms, farm } = generated(80, 48)
    .sketch('block', box(24, 48, [56, 0]))
    .generate(6)
    .save();
  assert.deepEqual([numbersOf(palms), farm.spacingM], [[[1, 42 + 32]], 8]);
  assertAt(palms[41], [52, 4]);
  assertAt(palms[42], [59, 45]);
});

test('a deleted block gives back its land, and a saved one still shows its spacing', () => {
  const editor = generated(80, 48).sketch('block', box(24, 24)).generate(4);
  editor
    .sketch('block', box(24, 24, [56, 0]))
    .generate(6)
    .act('deleteBlock', { id: 'grid1' });
  assert.equal(editor.palms().length, 60 - 9 + 16);

  const site = editor.sketch('block', box(24, 24)).generate(3).save();
  assert.deepEqual(numbersOf(site.palms), [[1, 60 - 18 + 16 + 64]]);
  assert.deepEqual(openEditor(site).sight().spacings, [8, 3, 6]);
});

test('moving a saved palm writes that palm and nothing else', () => {
  const editor = openEditor(generated(80, 48).save());
  editor.act('movePalm', { id: editor.idOf(5), position: DROP });
  assert.deepEqual(
    editor.changes().map(({ edits }) => edits),
    [[{ field: 'position', slots: [[4, 4]], value: DROP }]],
  );
});

test('a removed palm keeps its record, and its number is not given again', () => {
  const full = generated(80, 48).save();
  const { palms, grove } = openEditor(full).remove(60).generate(8).save();
  assert.deepEqual(numbersOf(palms), [
    [1, 59],
    [61, 61],
  ]);
  assert.deepEqual(findPalm(grove, full.palms[59].id), { ...full.palms[59], removed: true });
});

test('saved palms that a new outline leaves out are listed and kept', () => {
  const site = generated(80, 48).save();
  const editor = openEditor(site).act('deleteRing', { ring: 0 }).trace(box(80, 32));
  assert.deepEqual(numbersOf(editor.sight().outside), [[1, 20]]);
  assert.deepEqual(editor.save().palms, site.palms);
  assert.deepEqual(numbersOf(editor.move(20, [78, 30]).remove(1).sight().outside), [[2, 19]]);
});

test('a palm on top of another is flagged until one of them goes', () => {
  const editor = openEditor(generated(80, 48).save()).move(1, [12.5, 44]).add([60, 4.5]);
  assert.deepEqual(numbersOf(editor.sight().crowded), [
    [1, 2],
    [58, 58],
    [61, 61],
  ]);
  assert.deepEqual(editor.move(2, [4, 44]).remove(58).sight().crowded, []);
});

test('a row is found across a pond, a changed number and a replanted gap, but not into another block', () => {
  const first = generated(80, 48)
    .sketch('hole', box(16, 16, [16, 16]))
    .act('cutHole')
    .sketch('block', box(24, 48, [56, 0]))
    .generate(6);
  assert.deepEqual(rowThrough(first, 16), [[15, 19]]);
  assert.deepEqual(rowThrough(first, 40), [[39, 46]]);

  const site = openEditor(first.save()).remove(3).add([20, 43]).save();
  const renumbered = written(site, editPalms(FARM_ID, [{ id: site.palms[0].id, number: 500 }]));
  assert.deepEqual(rowThrough(openEditor(renumbered), 500), [
    [2, 2],
    [4, 7],
    [71, 71],
    [500, 500],
  ]);
  assert.deepEqual(rowThrough(openEditor(site), 71), [
    [1, 2],
    [4, 7],
    [71, 71],
  ]);
});

test('a corner or a palm beyond the limit is refused', () => {
  const rings = [Array.from({ length: MAX_CORNERS }, (_, at) => [at / 1e5, 25])];
  const traced = openEditor(blankSite(), { plan: { ...openEditor().plan(), rings } }).trace([
    [0, 0],
  ]);
  assert.deepEqual([traced.state.refusal.code, traced.plan().rings], ['too-many-corners', rings]);
  assert.equal(generated(1600, 800).add([8, 8]).state.refusal.code, 'farm-full');
});

test('the draft of 20,000 palms is a few kB and restores them all', () => {
  const editor = generated(1600, 800).move(5, [30, 30]).remove(9);
  assert.ok(JSON.stringify(draftOf(editor)).length < 5000);
  assert.deepEqual(openEditor(blankSite(), draftOf(editor)).palms(), editor.palms());
});

test('a draft gives way where palms have been saved since, and keeps the rest', () => {
  const editor = generated(80, 48).move(1, [8, 10]);
  assert.equal(openEditor(editor.save(), draftOf(editor)).shown().newCount, 0);
  const { palms } = openEditor(generated(56, 48).save(), draftOf(editor)).save();
  assert.deepEqual(numbersOf(palms), [[1, 60]]);
  assertAt(palms[42], [60, 44]);
});

test('moving one of 20,000 palms sends the map under 1 kB, however much it renumbers', () => {
  const editor = generated(1600, 800);
  editor.act('removePalms', {
    ids: Array.from({ length: 500 }, (_, at) => `grid0.${7 + at * 31}`),
  });
  const before = editor.drawing();
  const commands = commandsBetween(before, editor.move(1, [1596, 4.5]).drawing());
  assert.ok(commands.some(([name]) => name === 'changePalms'));
  assert.ok(JSON.stringify(commands).length < 1000);
});
