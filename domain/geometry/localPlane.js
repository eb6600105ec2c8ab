import { bbox } from '@turf/bbox';

const EQUATOR_RADIUS_M = 6378137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS = Math.PI / 180;

/**
 * Metres east (x) and north (y) of an origin on the WGS84 ellipsoid.
 *
 * A second-order series around the origin: across a farm it keeps a spacing true to a hundredth of
 * a millimetre, and it needs no trigonometry for each point.
 */
export function planeAt(origin) {
  const sin = Math.sin(origin.lat * RADIANS);
  const cos = Math.cos(origin.lat * RADIANS);
  const squash = 1 - ECCENTRICITY_SQUARED * sin * sin;
  const normalRadius = EQUATOR_RADIUS_M / Math.sqrt(squash);
  const meridianRadius = (normalRadius * (1 - ECCENTRICITY_SQUARED)) / squash;
  const meridianGrowth = (1.5 * ECCENTRICITY_SQUARED * sin * cos) / squash;
  const parallelBend = sin / cos / (2 * normalRadius);
  const parallelRadius = (rise) =>
    normalRadius * cos - meridianRadius * rise * (sin + (cos * rise) / 2);

  return {
    toMetres(lng, lat) {
      const rise = (lat - origin.lat) * RADIANS;
      const x = (lng - origin.lng) * RADIANS * parallelRadius(rise);
      return [x, meridianRadius * rise * (1 + meridianGrowth * rise) + parallelBend * x * x];
    },

    toDegrees(x, y) {
      const arc = (y - parallelBend * x * x) / meridianRadius;
      const rise = arc * (1 - meridianGrowth * arc);
      return {
        lat: origin.lat + rise / RADIANS,
        lng: origin.lng + x / parallelRadius(rise) / RADIANS,
      };
    },
  };
}

/** The plane centred on a polygon, the same whatever its winding or first corner. */
export function planeAround(polygon) {
  const [west, south, east, north] = bbox(polygon);
  return planeAt({ lat: (south + north) / 2, lng: (west + east) / 2 });
}

export const ringInMetres = (ring, plane) => ring.map(([lng, lat]) => plane.toMetres(lng, lat));
