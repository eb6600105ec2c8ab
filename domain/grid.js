import { frameAlongLongestEdge } from './geometry/frame.js';
import { planeAround, ringInMetres } from './geometry/localPlane.js';
import { numberPalms } from './geometry/numbering.js';
import { checkOutline, edgesInMetres } from './geometry/outline.js';
import { createScanner } from './geometry/scanline.js';
import { MAX_PALMS, SPACING_M } from './limits.js';
import { Refusal } from './refusal.js';

const isSpacing = (metres) =>
  Number.isFinite(metres) && metres >= SPACING_M.min && metres <= SPACING_M.max;

// Every tenth of a metre is tried, because a wider spacing can hold more palms than a closer one.
function smallestSpacingAbove(spacingM, fits) {
  for (let tenths = Math.floor(spacingM * 10) + 1; tenths <= SPACING_M.max * 10; tenths++) {
    if (fits(tenths / 10)) return tenths / 10;
  }
  return null;
}

/**
 * The palms `[{ number, lat, lng }]` that fill a GeoJSON Polygon, in rows along its longest edge.
 * Throws a Refusal, whose `code` says why, rather than return an empty or shortened grid.
 *
 * @param options.saved palms already on the farm: the grid keeps half a spacing clear of them
 * @param options.firstNumber the number of the first new palm
 * @param options.startCorner where numbering starts; it moves no palm
 */
export function generateGrid(polygon, spacingM, options = {}) {
  const { saved = [], firstNumber = 1, startCorner = 'northWest' } = options;
  const outline = checkOutline(polygon);
  if (!isSpacing(spacingM)) throw new Refusal('bad-spacing');

  const plane = planeAround(outline);
  const frame = frameAlongLongestEdge(ringInMetres(outline.coordinates[0], plane));
  const scan = createScanner(
    edgesInMetres(outline, plane).map((edge) => edge.map(frame.fromPlane)),
    saved.map(({ lat, lng }) => frame.fromPlane(plane.toMetres(lng, lat))),
  );
  const runsAt = (metres) => scan(metres, MAX_PALMS - saved.length);

  const runs = runsAt(spacingM);
  if (!runs) {
    const smallestSpacingM = smallestSpacingAbove(spacingM, (metres) => runsAt(metres)?.length > 0);
    throw new Refusal('too-many-palms', { smallestSpacingM });
  }
  if (runs.length === 0) throw new Refusal('no-palms');
  return numberPalms(runs, { plane, frame, spacingM, firstNumber, startCorner });
}
