import isEqual from 'fast-deep-equal';

import { fitOf } from '../../../../domain/geometry/layout.js';
import { checkOutline } from '../../../../domain/geometry/outline.js';
import { toPolygon } from '../../../../domain/geometry/rings.js';
import { countGrid, layOutGrid } from '../../../../domain/grid.js';
import { listPalms } from '../../../../domain/palms/grove.js';
import { Refusal } from '../../../../domain/refusal.js';
import { hasHandwork, withGridReplaced, withoutAddedOffLand, withoutHandwork } from './handwork.js';
import { fitOfSavedRows } from './savedRows.js';
import { showPlan, standingPalms } from './shown.js';

const gridIn = (plan, id) => plan.grids.find((grid) => grid.id === id);

function fitFor(plan, grove, grid) {
  if (grid.fit) return grid.fit;
  // Once palms have been matched to crowns, a new longest edge must not swing the rows.
  if (hasHandwork(plan, grid.id)) return fitOf(grid.layout);
  // On any other lines, new palms would come up between the saved rows.
  return grid.area ? null : fitOfSavedRows(listPalms(grove), grid.spacingM);
}

/** A grid keeps clear of saved palms and earlier grids' palms, and gives later blocks their land. */
function optionsFor(plan, grove, grid) {
  const later = plan.grids.slice(plan.grids.indexOf(grid) + 1);
  const yielding = [grid, ...later].map(({ id }) => id);
  const shown = showPlan(plan, grove);
  const isInTheWay = ({ index }) =>
    index < shown.saved.length || !yielding.includes(shown.groupAt(index));
  return {
    saved: standingPalms(shown).filter(isInTheWay),
    within: grid.area && toPolygon([grid.area]),
    without: later.map(({ area }) => toPolygon([area])),
  };
}

/** Lays every grid again, the one with this `id` with some changes. Throws what `layOutGrid` does. */
function layAgain(start, grove, { id, ...changes } = {}) {
  return start.grids.reduce((plan, old) => {
    const wanted = old.id === id ? { ...old, ...changes } : old;
    const options = optionsFor(plan, grove, old);
    const fit = fitFor(plan, grove, wanted);
    const layout = layOutGrid(toPolygon(plan.rings), wanted.spacingM, { ...options, fit });
    if (old.id === id && layout.runs.length === 0) throw new Refusal('no-palms');
    const grid = { ...wanted, fit, layout };
    return isEqual(grid, old) ? plan : withGridReplaced(plan, old, grid);
  }, start);
}

export const withGridsLaid = (plan, grove, changes) =>
  withoutAddedOffLand({ ...layAgain(plan, grove, changes), flaw: null });

/** Unsaved grids follow the outline. While they cannot, the plan has a `flaw` that stops its saving. */
export function withRings(plan, grove, rings) {
  const redrawn = { ...plan, rings, isRedrawn: true };
  try {
    checkOutline(toPolygon(rings));
    return withGridsLaid(redrawn, grove);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ...redrawn, flaw: { code: error.code, details: error.details } };
  }
}

/** The id that the grid of a new block, or the first grid, will have. */
export const nextGridId = (plan, from = 0) =>
  gridIn(plan, `grid${from}`) ? nextGridId(plan, from + 1) : `grid${from}`;

/** Clears a grid of handwork, or starts it: in the block being traced, or else on all free land. */
function withBlankGrid(plan, id) {
  if (gridIn(plan, id)) return withoutHandwork(plan, id);
  const area = plan.sketch?.rings[0] ?? null;
  const grid = { id, area, startCorner: 'northWest', fit: null, layout: null };
  return { ...plan, sketch: null, grids: area ? [...plan.grids, grid] : [grid, ...plan.grids] };
}

export const withGenerated = (plan, grove, id, spacingM) =>
  withGridsLaid(withBlankGrid(plan, id), grove, { id, spacingM });

/** The other grids take back its land. */
export function withoutGrid(plan, grove, id) {
  const grids = plan.grids.filter((grid) => grid.id !== id);
  return withGridsLaid({ ...withoutHandwork(plan, id), grids }, grove);
}

export function countGenerated(plan, grove, id, spacingM) {
  const blank = withBlankGrid(plan, id);
  const grid = gridIn(blank, id);
  const fit = fitFor(blank, grove, { ...grid, spacingM });
  return countGrid(toPolygon(plan.rings), spacingM, { ...optionsFor(blank, grove, grid), fit });
}
