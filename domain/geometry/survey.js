import { MAX_PALMS } from '../limits.js';
import { memoize } from '../memoize.js';
import { axesAlongLongestEdge, axesThrough, frameOf } from './frame.js';
import { planeAround, ringInMetres } from './localPlane.js';
import { checkOutline, edgesInMetres } from './outline.js';
import { createScanner } from './scanline.js';
import { gapsBetween, spansOutside } from './spans.js';

/**
 * Checks a piece of land, and gives a function from a spacing to the layout that fills it, or to
 * null when that is more palms than a farm holds. The options are those of `generateGrid`.
 */
export function survey(polygon, { saved = [], within, without = [], fit }) {
  const outline = checkOutline(polygon);
  const block = within && checkOutline(within);
  const plane = planeAround(outline);
  const inMetres = ({ lat, lng }) => plane.toMetres(lng, lat);
  const usualAxes = axesAlongLongestEdge(ringInMetres((block ?? outline).coordinates[0], plane));

  const scannerOn = memoize((axes) => {
    const { fromPlane } = frameOf(axes);
    const edgesOf = (shape) => edgesInMetres(shape, plane).map((edge) => edge.map(fromPlane));
    const [own, others] = [block && edgesOf(block), without.map(edgesOf)];
    return createScanner(edgesOf(outline), saved.map(inMetres).map(fromPlane), (v) => [
      ...(own ? spansOutside(own, v) : []),
      ...others.flatMap((edges) => gapsBetween(spansOutside(edges, v))),
    ]);
  });

  return (spacingM) => {
    const axes = fit ? axesThrough(inMetres(fit.anchor), fit.angle, spacingM) : usualAxes;
    const runs = scannerOn(axes)(spacingM, MAX_PALMS - saved.length);
    return runs && { centre: plane.origin, axes, spacingM, runs };
  };
}
