import isEqual from 'fast-deep-equal';

import { fitOf } from '../../../../domain/geometry/layout.js';
import { checkOutline } from '../../../../domain/geometry/outline.js';
import { toPolygon } from '../../../../domain/geometry/rings.js';
import { countGrid, layOutGrid } from '../../../../domain/grid.js';
import { Refusal } from '../../../../domain/refusal.js';
import { hasHandwork, withGridReplaced, withoutAddedOffLand, withoutHandwork } from './handwork.js';
import { showPlan, standingPalms } from './shown.js';

const gridIn = (plan, id) => plan.grids.find((grid) => grid.id === id);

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
    // Once palms have been matched to crowns, a new longest edge must not swing the rows.
    fit: grid.fit ?? (hasHandwork(plan, grid.id) ? fitOf(grid.layout) : null),
  };
}

/** Lays every grid again, the one with this `id` with some changes. Throws what `layOutGrid` does. */
function layAgain(start, grove, { id, ...changes } = {}) {
  return start.grids.reduce((plan, old) => {
    const wanted = old.id === id ? { ...old, ...changes } : old;
    const options = optionsFor(plan, grove, old);
    const fit = wanted.fit ?? options.fit;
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
export const nextGridId = (plan) => `grid${plan.grids.length}`;

/** Clears a grid of handwork, or starts it: in the block being traced, or else on all free land. */
function withBlankGrid(plan, id) {
  if (gridIn(plan, id)) return withoutHandwork(plan, id);
  const area = plan.sketch?.rings[0] ?? null;
  const grid = { id, area, startCorner: 'northWest', fit: null, layout: null };
  return { ...plan, sketch: null, grids: area ? [...plan.grids, grid] : [grid, ...plan.grids] };
}

export const withGenerated = (plan, grove, id, spacingM) =>
  withGridsLaid(withBlankGrid(plan, id), grove, { id, spacingM });

export function countGenerated(plan, grove, id, spacingM) {
  const blank = withBlankGrid(plan, id);
  return countGrid(toPolygon(plan.rings), spacingM, optionsFor(blank, grove, gridIn(blank, id)));
}
