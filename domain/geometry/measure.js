import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { centerOfMass } from '@turf/center-of-mass';

import { planeAround, ringInMetres } from './localPlane.js';
import { fanAreas, sum } from './planar.js';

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
