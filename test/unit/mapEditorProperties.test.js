import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { COMPASS_CORNERS } from '../../domain/geometry/frame.js';
import { contains } from '../../domain/geometry/measure.js';
import { findPalm, nextPalmNumber } from '../../domain/palms/grove.js';
import { commandsBetween } from '../../src/map/commands.js';
import { applyChanges, unpackPalms } from '../../src/map/palmMessages.js';
import { toDraft } from '../../src/screens/Map/editor/draft.js';
import { box, metresBetween, positionAt } from '../support/land.js';
import { blankSite, generated, openEditor } from '../support/mapEditor.js';

const SAVED = generated(56, 48).remove(5).save();
const STARTS = [
  { site: blankSite(), open: () => generated(80, 48) },
  { site: SAVED, open: () => openEditor(SAVED) },
];

const pickFrom = (options, pick) => options[pick % options.length];
const throughJson = (value) => JSON.parse(JSON.stringify(value));

/** Each does what a user could, with whichever palm, grid and corner the dice chose. */
const STEPS = {
  addCorner: (editor, { place }) => editor.trace([place]),
  moveCorner: (editor, { corner, place }) => corner && editor.moveCorner(corner.index, place),
  deleteCorner: (editor, { corner }) => corner && editor.act('deleteCorner', { corner }),
  cutHole: (editor, { place }) => editor.sketch('hole', box(10, 9, place)).act('cutHole'),
  addBlock: (editor, { place, spacingM }) =>
    editor.sketch('block', box(30, 20, place)).generate(spacingM),
  generate: (editor, { grid, spacingM }) => editor.generate(spacingM, grid?.id),
  fit: (editor, { grid, place, pick }) =>
    grid &&
    editor.act('fitGrid', { id: grid.id, fit: { anchor: positionAt(place), angle: pick / 100 } }),
  startAt: (editor, { grid, pick }) =>
    grid &&
    editor.act('startNumbersAt', {
      id: grid.id,
      startCorner: pickFrom(Object.keys(COMPASS_CORNERS), pick),
    }),
  move: (editor, { palm, place }) => palm && editor.move(palm.number, place),
  add: (editor, { place }) => editor.add(place),
  remove: (editor, { palm }) => palm && editor.remove(palm.number),
  undo: (editor) => editor.act('undo'),
};
const OPEN_WITH_A_FLAW = ['addCorner', 'moveCorner', 'deleteCorner', 'generate', 'undo'];

function take(editor, { name, pick, ...step }) {
  const { rings, grids, flaw } = editor.plan();
  if (flaw && !OPEN_WITH_A_FLAW.includes(name)) return;
  const corner = pickFrom(
    rings[0].map((_, index) => ({ ring: 0, index })),
    pick,
  );
  STEPS[name](editor, {
    ...step,
    pick,
    corner,
    grid: pickFrom(grids, pick),
    palm: pickFrom(editor.palms(), pick),
  });
  if (editor.plan().sketch) editor.act('cancelSketch');
}

function forAnyRun(names, check) {
  const step = fc.record({
    name: fc.constantFrom(...names),
    place: fc.tuple(fc.nat(850), fc.nat(520)).map((tenths) => tenths.map((at) => at / 10 + 0.013)),
    spacingM: fc.integer({ min: 5, max: 12 }),
    pick: fc.nat(628),
  });
  const steps = fc.array(fc.noBias(step), { maxLength: 25, size: 'max' });
  fc.assert(fc.property(fc.constantFrom(...STARTS), steps, check), { seed: 8, numRuns: 120 });
}

test('any run of edits undoes to its start and redoes to its end', () => {
  forAnyRun(
    Object.keys(STEPS).filter((name) => name !== 'undo'),
    ({ open }, steps) => {
      const editor = open();
      const snapshot = () => throughJson([editor.plan(), editor.palms()]);
      const [start, depth] = [snapshot(), editor.state.history.past.length];
      steps.forEach((step) => take(editor, step));
      const end = snapshot();

      while (editor.state.history.past.length > depth) editor.act('undo');
      assert.deepEqual(snapshot(), start);
      while (editor.state.history.future.length > 0) editor.act('redo');
      assert.deepEqual(snapshot(), end);
    },
  );
});

test('saved numbers are unique: old palms keep theirs, and new ones follow inside with no gaps', () => {
  forAnyRun(Object.keys(STEPS), ({ site, open }, steps) => {
    const editor = open();
    steps.forEach((step) => take(editor, step));
    while (editor.plan().flaw && editor.state.history.past.length > 0) editor.act('undo');
    fc.pre(!editor.plan().flaw);

    const { palms, grove, farm } = editor.save();
    assert.equal(new Set(palms.map((palm) => palm.number)).size, editor.shown().count);
    assert.equal(palms.length, editor.shown().count);
    for (const { id, number } of site.palms) assert.equal(findPalm(grove, id).number, number);
    palms
      .filter(({ id }) => !findPalm(site.grove, id))
      .forEach((palm, at) => {
        assert.equal(palm.number, nextPalmNumber(site.grove) + at);
        assert.ok(contains(farm.boundary, palm));
      });
  });
});

test('the map, told only what changed, and a reopened draft both show what the editor holds', () => {
  forAnyRun(Object.keys(STEPS), ({ site, open }, steps) => {
    const editor = open();
    let [sent, onMap] = [{}, []];
    for (const step of steps) {
      take(editor, step);
      const drawing = editor.drawing();
      const { showPalms, changePalms = showPalms?.changes } = Object.fromEntries(
        throughJson(commandsBetween(sent, drawing)),
      );
      if (showPalms) onMap = unpackPalms(showPalms.packed);
      if (changePalms) applyChanges(onMap, changePalms);
      sent = drawing;

      assert.equal(onMap.filter((palm) => palm.number).length, editor.palms().length);
      for (const palm of editor.palms()) {
        assert.equal(onMap[palm.index].number, palm.number);
        assert.ok(metresBetween(onMap[palm.index], palm) < 0.001);
      }
    }
    const draft = throughJson(toDraft(editor.plan(), '8'));
    assert.deepEqual(openEditor(site, draft).palms(), editor.palms());
  });
});
