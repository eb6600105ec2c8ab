// A span is a [from, to] stretch of one row, the line at a given `v`. It is empty if from > to.

const NOWHERE = [Infinity, -Infinity];
const EVERYWHERE = [-Infinity, Infinity];

const isFilled = ([from, to]) => from <= to;

/** Where `slope * u` lies between two bounds. */
function solve(slope, low, high) {
  if (slope === 0) return low <= 0 && high >= 0 ? EVERYWHERE : NOWHERE;
  return slope > 0 ? [low / slope, high / slope] : [high / slope, low / slope];
}

export function spanNearPoint(point, v, reach) {
  const halfSquared = reach * reach - (v - point[1]) ** 2;
  if (halfSquared < 0) return NOWHERE;
  const half = Math.sqrt(halfSquared);
  return [point[0] - half, point[0] + half];
}

/** The part of a row within reach of an edge's side. Its two ends are points. */
export function spanBesideEdge([a, b], v, reach) {
  const du = b[0] - a[0];
  const dv = b[1] - a[1];
  const rise = v - a[1];
  const length = Math.sqrt(du * du + dv * dv);
  const nearLine = solve(dv, rise * du - reach * length, rise * du + reach * length);
  const betweenEnds = solve(du, -rise * dv, length * length - rise * dv);
  return [
    a[0] + Math.max(nearLine[0], betweenEnds[0]),
    a[0] + Math.min(nearLine[1], betweenEnds[1]),
  ];
}

/** The parts of a row that lie beyond the boundary or in a hole, by the even-odd rule. */
export function spansOutside(edges, v) {
  const crossings = edges
    .filter(([a, b]) => a[1] > v !== b[1] > v)
    .map(([a, b]) => a[0] + ((v - a[1]) * (b[0] - a[0])) / (b[1] - a[1]))
    .sort((a, b) => a - b);
  const stops = [-Infinity, ...crossings, Infinity];
  const spans = [];
  for (let at = 0; at < stops.length; at += 2) spans.push([stops[at], stops[at + 1]]);
  return spans;
}

/** What none of the spans covers, in order. */
export function gapsBetween(spans) {
  const gaps = [];
  let covered = -Infinity;
  for (const [from, to] of spans.filter(isFilled).sort((a, b) => a[0] - b[0])) {
    if (from > covered) gaps.push([covered, from]);
    covered = Math.max(covered, to);
  }
  return gaps;
}
