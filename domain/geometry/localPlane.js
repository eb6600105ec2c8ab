import { bbox } from '@turf/bbox';

const EQUATOR_RADIUS_M = 6378137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS = Math.PI / 180;
const DEGREES = 180 / Math.PI;

/**
 * Metres east (x) and north (y) of an origin on the WGS84 ellipsoid.
 *
 * A second-order series around the origin: across a farm it keeps a spacing true to a hundredth of
 * a millimetre, and it needs no trigonometry for each point.
 */
class LocalPlane {
  constructor(origin) {
    const sin = Math.sin(origin.lat * RADIANS);
    const cos = Math.cos(origin.lat * RADIANS);
    const squash = 1 - ECCENTRICITY_SQUARED * sin * sin;
    this.origin = origin;
    this.sin = sin;
    this.cos = cos;
    this.normalRadius = EQUATOR_RADIUS_M / Math.sqrt(squash);
    this.meridianRadius = (this.normalRadius * (1 - ECCENTRICITY_SQUARED)) / squash;
    this.meridianCurvature = 1 / this.meridianRadius;
    this.meridianGrowth = (1.5 * ECCENTRICITY_SQUARED * sin * cos) / squash;
    this.parallelBend = sin / cos / (2 * this.normalRadius);
  }

  /** The radius of the parallel that lies `rise` radians north of the origin. */
  parallelRadius(rise) {
    const { sin, cos, normalRadius, meridianRadius } = this;
    return normalRadius * cos - meridianRadius * rise * (sin + (cos * rise) / 2);
  }

  toMetres(lng, lat) {
    const { origin, meridianRadius, meridianGrowth, parallelBend } = this;
    const rise = (lat - origin.lat) * RADIANS;
    const x = (lng - origin.lng) * RADIANS * this.parallelRadius(rise);
    return [x, meridianRadius * rise * (1 + meridianGrowth * rise) + parallelBend * x * x];
  }

  // The way back is in three parts, so that a whole grid can take it with no object in between.

  riseAt(x, y) {
    const arc = (y - this.parallelBend * x * x) * this.meridianCurvature;
    return arc * (1 - this.meridianGrowth * arc);
  }

  latAt(rise) {
    return this.origin.lat + rise * DEGREES;
  }

  lngAt(x, rise) {
    return this.origin.lng + (x / this.parallelRadius(rise)) * DEGREES;
  }

  toDegrees(x, y) {
    const rise = this.riseAt(x, y);
    return { lat: this.latAt(rise), lng: this.lngAt(x, rise) };
  }
}

export const planeAt = ({ lat, lng }) => new LocalPlane({ lat, lng });

/** The plane centred on a polygon, the same whatever its winding or first corner. */
export function planeAround(polygon) {
  const [west, south, east, north] = bbox(polygon);
  return planeAt({ lat: (south + north) / 2, lng: (west + east) / 2 });
}

export const ringInMetres = (ring, plane) => ring.map(([lng, lat]) => plane.toMetres(lng, lat));
