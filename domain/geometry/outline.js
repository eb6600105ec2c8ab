import { kinks } from '@turf/kinks';

import { MAX_CORNERS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { planeAround, ringInMetres } from './localPlane.js';
import { contains } from './measure.js';
import { between, distance, edgesOf, fanAreas, perimeterOf, sum } from './planar.js';
import { toPolygon, toRings } from './rings.js';

/** A point this close to an edge is not interior. */
export const EDGE_CLEARANCE_M = 0.05;

const LONGEST_CHORD_M = 1000;

// Unsigned triangles, because the two halves of a bow tie cancel out and it is not flat.
function isFlat(polygon) {
  const ring = ringInMetres(polygon.coordinates[0], planeAround(polygon));
  return sum(fanAreas(ring).map(Math.abs)) <= perimeterOf(ring) * EDGE_CLEARANCE_M;
}

function hasStrayHole([boundary, ...holes]) {
  const liesIn = (ring, [[lng, lat]]) => contains(toPolygon([ring]), { lat, lng });
  return holes.some(
    (hole) =>
      !liesIn(boundary, hole) || holes.some((other) => other !== hole && liesIn(other, hole)),
  );
}

/** Where the edges of open rings cross or touch, as [lng, lat]. */
export const crossingsOf = (rings) =>
  kinks(toPolygon(rings.filter((corners) => corners.length >= 3))).features.map(
    ({ geometry }) => geometry.coordinates,
  );

const isOnEarth = ([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) < 90;
const isRing = (corners) => corners.length >= 3 && corners.every(isOnEarth);

/** The polygon, closed and without repeated corners. Throws a Refusal unless it bounds land. */
export function checkOutline(polygon) {
  const rings = polygon?.type === 'Polygon' ? toRings(polygon) : [];
  if (rings.length === 0 || !rings.every(isRing)) throw new Refusal('no-area');
  if (rings.flat().length > MAX_CORNERS) throw new Refusal('too-many-corners');

  const outline = toPolygon(rings);
  if (isFlat(outline)) throw new Refusal('no-area');

  const crossings = crossingsOf(rings);
  if (crossings.length > 0) throw new Refusal('edges-cross', { crossings });
  if (hasStrayHole(rings)) throw new Refusal('stray-hole');
  return outline;
}

/**
 * Every edge of an outline, in metres. An edge that is straight on the map bends on the ground, by
 * 10 cm over 3 km, so a long one is followed in several chords.
 */
export function edgesInMetres(outline, plane) {
  return outline.coordinates.flatMap(edgesOf).flatMap((edge) => {
    const chords = Math.ceil(distance(...ringInMetres(edge, plane)) / LONGEST_CHORD_M);
    const stops = Array.from({ length: chords + 1 }, (_, stop) => between(...edge, stop / chords));
    return edgesOf(ringInMetres(stops, plane));
  });
}
