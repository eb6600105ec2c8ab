import { countPoints, numberPalms } from './geometry/layout.js';
import { survey } from './geometry/survey.js';
import { SPACING_M } from './limits.js';
import { Refusal } from './refusal.js';

const isSpacing = (metres) =>
  Number.isFinite(metres) && metres >= SPACING_M.min && metres <= SPACING_M.max;

// Every tenth of a metre is tried, because a wider spacing can hold more palms than a closer one.
function smallestSpacingAbove(spacingM, layoutAt) {
  for (let tenths = Math.floor(spacingM * 10) + 1; tenths <= SPACING_M.max * 10; tenths++) {
    if (layoutAt(tenths / 10)?.runs.length > 0) return tenths / 10;
  }
  return null;
}

/** The layout behind `generateGrid`. It refuses the same things, except that it may be empty. */
export function layOutGrid(polygon, spacingM, options) {
  const layoutAt = survey(polygon, options);
  if (!isSpacing(spacingM)) throw new Refusal('bad-spacing');
  const layout = layoutAt(spacingM);
  if (layout) return layout;
  throw new Refusal('too-many-palms', {
    smallestSpacingM: smallestSpacingAbove(spacingM, layoutAt),
  });
}

/** How many palms `generateGrid` would give, without making them: 0 where it would refuse. */
export function countGrid(polygon, spacingM, options) {
  try {
    const layout = isSpacing(spacingM) && survey(polygon, options)(spacingM);
    return layout ? countPoints(layout) : 0;
  } catch (error) {
    if (error instanceof Refusal) return 0;
    throw error;
  }
}

/**
 * The palms `[{ number, lat, lng }]` that fill a GeoJSON Polygon, in rows along its longest edge.
 * Throws a Refusal, whose `code` says why, rather than return an empty or shortened grid.
 *
 * @param options.saved palms already on the farm: the grid keeps half a spacing clear of them
 * @param options.within a Polygon that confines the grid, whose longest edge the rows then follow
 * @param options.without Polygons that the grid stays out of
 * @param options.fit `{ anchor, angle }`: a grid point, and the rows' radians anticlockwise from east
 * @param options.firstNumber the number of the first new palm
 * @param options.startCorner where numbering starts; it moves no palm
 */
export function generateGrid(polygon, spacingM, options = {}) {
  const layout = layOutGrid(polygon, spacingM, options);
  if (layout.runs.length === 0) throw new Refusal('no-palms');
  return numberPalms(layout, options);
}
