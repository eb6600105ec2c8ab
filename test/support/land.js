// Shapes laid out and measured with GeographicLib, which shares no code with the app's geometry.
import geodesic from 'geographiclib-geodesic';

const { WGS84 } = geodesic.Geodesic;
const DEGREES = 180 / Math.PI;

export const AL_AHSA = { lat: 25.383, lng: 49.586 };

/** The position so many metres east and north of an origin, turned anticlockwise about it. */
export function positionAt([east, north], { origin = AL_AHSA, turn = 0 } = {}) {
  const bearing = Math.atan2(east, north) * DEGREES - turn;
  const { lat2, lon2 } = WGS84.Direct(origin.lat, origin.lng, bearing, Math.hypot(east, north));
  return { lat: lat2, lng: lon2 };
}

export const box = (width, height, [east, north] = [0, 0]) => [
  [east, north],
  [east + width, north],
  [east + width, north + height],
  [east, north + height],
];

export const polygonOf = (rings, placement) => ({
  type: 'Polygon',
  coordinates: rings.map((ring) =>
    [...ring, ring[0]].map((corner) => {
      const { lat, lng } = positionAt(corner, placement);
      return [lng, lat];
    }),
  ),
});

export const metresBetween = (a, b) => WGS84.Inverse(a.lat, a.lng, b.lat, b.lng).s12;

export const bearingBetween = (a, b) => WGS84.Inverse(a.lat, a.lng, b.lat, b.lng).azi1;
