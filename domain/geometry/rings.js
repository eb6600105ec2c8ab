// An outline being edited is a list of open rings of [lng, lat] corners: the boundary, then its
// holes. GeoJSON closes each ring by repeating its first corner.
import { distance, edgesOf } from './planar.js';

const isSame = (a, b) => a[0] === b[0] && a[1] === b[1];

export const toPolygon = (rings) => ({
  type: 'Polygon',
  coordinates: rings.map((ring) => [...ring, ...ring.slice(0, 1)]),
});

/** A corner that was given twice in a row counts once. */
export const toRings = (polygon) =>
  polygon.coordinates.map((ring) =>
    ring.filter((corner, index) => !isSame(corner, ring[(index + 1) % ring.length])),
  );

export const positionOf = ([lng, lat]) => ({ lat, lng });

const withSpliced = (rings, { ring, index }, count, added) =>
  rings.map((corners, at) =>
    at === ring ? [...corners.slice(0, index), ...added, ...corners.slice(index + count)] : corners,
  );

/** Moves the corner `{ ring, index }`, or inserts one there if it `isNew`. */
export const withCornerAt = (rings, corner, { lat, lng }) =>
  withSpliced(rings, corner, corner.isNew ? 0 : 1, [[lng, lat]]);

/** A hole that is left with two corners goes too. */
export const withoutCorner = (rings, corner) =>
  withSpliced(rings, corner, 1, []).filter((corners, at) => at === 0 || corners.length >= 3);

/** Every edge's two `ends`, with the new `corner` that would split it. */
export const sidesOf = (rings) =>
  toPolygon(rings).coordinates.flatMap((corners, ring) =>
    edgesOf(corners).map((ends, at) => ({ ends, corner: { ring, index: at + 1, isNew: true } })),
  );

/** The new corner that takes in a position with the shortest detour. */
export function cornerTowards(rings, { lat, lng }) {
  const detour = ({ ends: [a, b] }) =>
    distance(a, [lng, lat]) + distance([lng, lat], b) - distance(a, b);
  return sidesOf(rings).reduce((best, side) => (detour(side) < detour(best) ? side : best)).corner;
}
