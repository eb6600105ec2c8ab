import { SPACING_M } from '../limits.js';
import { planeAt } from './localPlane.js';
import { distance, dot, edgesOf, minus, sum } from './planar.js';

const NEIGHBOURS = 20;
const LONGEST_STRIDE_M = SPACING_M.max * 1.25;
export const SAME_STRIDE_M = 0.05;

/** Of the steps from each palm to the next, the most typical. Gaps and ends of rows are outliers. */
function strideOf(points) {
  const steps = edgesOf(points)
    .filter((edge) => distance(...edge) > 0 && distance(...edge) <= LONGEST_STRIDE_M)
    .map(([from, to]) => minus(to, from));
  const oddness = (step) => sum(steps.map((other) => distance(step, other)));
  return [...steps].sort((a, b) => oddness(a) - oddness(b))[0];
}

function strideAt(palm, planted, plane) {
  const at = planted.indexOf(palm);
  const near = planted.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS);
  return strideOf(near.map(({ lat, lng }) => plane.toMetres(lng, lat)));
}

/**
 * The row that a palm stands in. Rows are not stored, so it is found from the palms `planted` with
 * it, in their order. Any `others` that have since filled its gaps belong to it too. For a palm that
 * is itself one of the others, the rows' direction is read at a `guide` among the planted.
 */
export function rowThrough(palm, planted, others, guide = palm) {
  const plane = planeAt(palm);
  const pointOf = ({ lat, lng }) => plane.toMetres(lng, lat);
  const stride = strideAt(guide, planted, plane);
  if (!stride) return [palm];

  const stridesTo = (other, way) => dot(pointOf(other), way) / dot(way, way);
  const isInLine = (other) => Math.abs(stridesTo(other, [-stride[1], stride[0]])) < 0.5;
  const row = planted.filter(isInLine);
  const reaches = row.map((other) => stridesTo(other, stride));
  const [first, last] = [Math.min(...reaches), Math.max(...reaches)];
  const isBetweenEnds = (other) =>
    stridesTo(other, stride) > first && stridesTo(other, stride) < last;
  return [...row, ...others.filter(isInLine).filter(isBetweenEnds)];
}

/**
 * The `{ spacingM, fit }` of the grid that laid some palms, given in the order of their planting, or
 * null if they make no rows. Those that were moved by hand are out of step, and do not count.
 */
export function gridBehind(planted) {
  const guide = planted[planted.length >> 1];
  const plane = planeAt(guide);
  const stride = strideAt(guide, planted, plane);
  if (!stride) return null;

  const steps = edgesOf(planted.map(({ lat, lng }) => plane.toMetres(lng, lat))).filter(
    ([from, to]) => distance(minus(to, from), stride) < SAME_STRIDE_M,
  );
  if (steps.length < 2) return null;
  const mean = [0, 1].map(
    (axis) => sum(steps.map(([from, to]) => to[axis] - from[axis])) / steps.length,
  );
  const [anchor] = steps[steps.length >> 1];
  return {
    spacingM: Math.hypot(...mean),
    fit: { anchor: plane.toDegrees(...anchor), angle: Math.atan2(mean[1], mean[0]) },
  };
}
