import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { centerOfMass } from '@turf/center-of-mass';

import { planeAround, planeAt, ringInMetres } from './localPlane.js';
import { fanAreas, sum } from './planar.js';
import { toPolygon } from './rings.js';

/** The ground that a GeoJSON Polygon covers on the WGS84 ellipsoid, less its holes. */
export function areaM2(polygon) {
  const plane = planeAround(polygon);
  const [whole, ...holes] = polygon.coordinates.map((ring) =>
    Math.abs(sum(fanAreas(ringInMetres(ring, plane)))),
  );
  return whole - sum(holes);
}

export function centroidOf(polygon) {
  const [lng, lat] = centerOfMass(polygon).geometry.coordinates;
  return { lat, lng };
}

export const contains = (polygon, { lat, lng }) =>
  booleanPointInPolygon([lng, lat], polygon, { ignoreBoundary: true });

/** The places inside open rings, which may still be too short to enclose any. */
export function enclosedBy(rings, places) {
  const polygon = toPolygon(rings);
  return rings[0].length < 3 ? [] : places.filter((place) => contains(polygon, place));
}

export const metresApart = (a, b) => Math.hypot(...planeAt(a).toMetres(b.lng, b.lat));

export const shiftedBy = (position, [eastM, northM]) => planeAt(position).toDegrees(eastM, northM);

/** Gives the squared metres from a position to others near it, cheaply enough to try a whole farm. */
function squaredMetresFrom({ lat, lng }) {
  const step = shiftedBy({ lat, lng }, [1, 1]);
  const [perLng, perLat] = [1 / (step.lng - lng), 1 / (step.lat - lat)];
  return (place) => ((place.lng - lng) * perLng) ** 2 + ((place.lat - lat) * perLat) ** 2;
}

export function isWithin(metres, position) {
  const squaredTo = squaredMetresFrom(position);
  return (place) => squaredTo(place) < metres * metres;
}

export function nearestOf(places, position) {
  const squaredTo = squaredMetresFrom(position);
  let nearest;
  let least = Infinity;
  for (const place of places) {
    const squared = squaredTo(place);
    if (squared < least) {
      nearest = place;
      least = squared;
    }
  }
  return nearest;
}
