// The map editor with no screen: its reducer, on the store's own rules.
import assert from 'node:assert/strict';

import { createFarm } from '../../domain/changes/farmChanges.js';
import { isValidChange } from '../../domain/changes/rules.js';
import { listPalms } from '../../domain/palms/grove.js';
import * as places from '../../domain/places.js';
import { catchUp } from '../../src/screens/Map/editor/catchUp.js';
import { fromDraft } from '../../src/screens/Map/editor/draft.js';
import { drawingOf } from '../../src/screens/Map/editor/drawing.js';
import { nextGridId } from '../../src/screens/Map/editor/grids.js';
import { planChanges } from '../../src/screens/Map/editor/planChanges.js';
import { reduceEditor, startEditor } from '../../src/screens/Map/editor/reducer.js';
import { rosterOf } from '../../src/screens/Map/editor/roster.js';
import { showPlan, standingPalms } from '../../src/screens/Map/editor/shown.js';
import { sightOf } from '../../src/screens/Map/editor/sight.js';
import { memoize } from '../../domain/memoize.js';
import { selectFarm, selectGrove } from '../../src/store/selectors.js';
import { withChanges } from '../../src/store/view.js';
import { newId } from './headlessPhone.js';
import { box, positionAt } from './land.js';
import { words } from './words.js';

export const FARM_ID = 'f'.repeat(16);

const t = words('en');

/** The site, `{ farm, grove }`, after some changes. */
export function written({ feeds: before }, changes) {
  assert.ok(changes.every(isValidChange));
  const feeds = withChanges(before, changes, { uid: 'owner', role: 'owner' });
  const grove = selectGrove({ feeds }, FARM_ID);
  const palms = listPalms(grove).toSorted((a, b) => a.number - b.number);
  return { feeds, farm: selectFarm({ feeds }, FARM_ID), grove, palms };
}

export const blankSite = (fields) =>
  written({ feeds: {} }, createFarm(FARM_ID, { name: 'A', ...fields }));

/** Places are metres east and north, and palms go by the number that they show. */
export function openEditor(site = blankSite(), draft) {
  const rosterFor = memoize((grids) => rosterOf(site.grove, grids));
  const editor = {
    state: startEditor(fromDraft(draft, site)),
    plan: () => catchUp(editor.state.history.present, site),
    shown: () => showPlan(editor.plan(), site.grove, rosterFor(editor.plan().grids)),
    sight: () => sightOf(editor.plan(), editor.shown(), editor.state, site.farm),
    drawing: () =>
      drawingOf(
        { ...editor.state, ...editor.sight(), plan: editor.plan(), shown: editor.shown() },
        t,
      ),
    palms: () => standingPalms(editor.shown()).sort((a, b) => a.number - b.number),
    palm: (number) => editor.palms().find((palm) => palm.number === number),
    idOf: (number) => editor.shown().idAt(editor.palm(number).index),
    changes: () => planChanges(editor.plan(), { ...site, newId, places }),
    save: () => written(site, editor.changes()),

    act(type, detail) {
      editor.state = reduceEditor(editor.state, { type, site, ...detail });
      return editor;
    },
    trace(corners) {
      for (const corner of corners) editor.act('addCorner', { position: positionAt(corner) });
      return editor;
    },
    sketch: (purpose, corners) => editor.act('startSketch', { purpose }).trace(corners),
    generate: (spacingM, id = nextGridId(editor.plan())) =>
      editor.act('generate', { id, spacingM }),
    moveCorner: (index, place) =>
      editor.act('placeCorner', { corner: { ring: 0, index }, position: positionAt(place) }),
    move: (number, place) =>
      editor.act('movePalm', { id: editor.idOf(number), position: positionAt(place) }),
    add: (place) => editor.act('addPalm', { position: positionAt(place) }),
    remove: (...numbers) => editor.act('removePalms', { ids: numbers.map(editor.idOf) }),
  };
  return editor;
}

export const generated = (widthM, heightM, site) =>
  openEditor(site).trace(box(widthM, heightM)).generate(8);
