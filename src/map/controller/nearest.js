import { TARGET } from '../../constants/theme.js';

/** How far from a thing, in points, a touch still means it. */
export const REACH = TARGET / 2;

/** The one of `places` nearest a point of the screen, with its distance, or null out of reach. */
export function nearestTo(map, point, places) {
  const { lat, lng } = map.unproject(point);
  const eastScale = Math.cos((lat * Math.PI) / 180);
  let nearest = null;
  let least = Infinity;
  for (const place of places) {
    const apart = (place.lat - lat) ** 2 + ((place.lng - lng) * eastScale) ** 2;
    if (apart < least) [nearest, least] = [place, apart];
  }
  if (!nearest) return null;

  const { x, y } = map.project([nearest.lng, nearest.lat]);
  const distance = Math.hypot(x - point[0], y - point[1]);
  return distance <= REACH ? { place: nearest, origin: [x, y], distance } : null;
}
