import { EDGE_CLEARANCE_M } from './outline.js';
import { gapsBetween, spanBesideEdge, spanNearPoint, spansOutside } from './spans.js';

/** Lines of the grid sit half a spacing from the frame's axes. */
export const lineAt = (index, spacingM) => (index + 0.5) * spacingM;
const firstLineAfter = (metres, spacingM) => Math.floor(metres / spacingM - 0.5) + 1;
const lastLineBefore = (metres, spacingM) => Math.ceil(metres / spacingM - 0.5) - 1;

const byTop = (a, b) => a.top - b.top;

/** For rows asked for in order, the shapes within reach of each, without searching them all. */
function sweep(sorted, reach) {
  let next = 0;
  let near = [];
  return (v) => {
    while (next < sorted.length && sorted[next].top - reach <= v) near.push(sorted[next++]);
    near = near.filter(({ bottom }) => bottom + reach >= v);
    return near.map(({ shape }) => shape);
  };
}

/**
 * Prepares to find the free grid points among an outline's edges and the palms already standing,
 * both in a grid's frame. It works a row at a time, so counting costs nothing for each palm.
 * `spansBarredAt(v)` gives any other parts of a row that must stay empty.
 *
 * The function returned gives the runs `{ row, first, last }` of free columns at a spacing, or
 * null as soon as they hold more than `limit` points.
 */
export function createScanner(edges, standing, spansBarredAt) {
  const edgeList = edges
    .map((shape) => ({
      shape,
      top: Math.min(shape[0][1], shape[1][1]),
      bottom: Math.max(shape[0][1], shape[1][1]),
    }))
    .sort(byTop);
  const palmList = standing
    .map((shape) => ({ shape, top: shape[1], bottom: shape[1] }))
    .sort(byTop);
  const farthest = edgeList.reduce((most, { bottom }) => Math.max(most, bottom), -Infinity);

  return function scan(spacingM, limit) {
    const edgesNear = sweep(edgeList, EDGE_CLEARANCE_M);
    const palmsNear = sweep(palmList, spacingM / 2);
    const lastRow = lastLineBefore(farthest, spacingM);
    const runs = [];
    let count = 0;

    for (let row = firstLineAfter(edgeList[0].top, spacingM); row <= lastRow; row++) {
      const v = lineAt(row, spacingM);
      const near = edgesNear(v);
      const taken = spansOutside(near, v).concat(spansBarredAt(v));
      for (const edge of near) {
        taken.push(spanBesideEdge(edge, v, EDGE_CLEARANCE_M));
        taken.push(spanNearPoint(edge[0], v, EDGE_CLEARANCE_M));
      }
      for (const palm of palmsNear(v)) taken.push(spanNearPoint(palm, v, spacingM / 2));

      for (const [from, to] of gapsBetween(taken)) {
        const [first, last] = [firstLineAfter(from, spacingM), lastLineBefore(to, spacingM)];
        if (first > last) continue;
        runs.push({ row, first, last });
        count += last - first + 1;
      }
      if (count > limit) return null;
    }
    return runs;
  };
}
