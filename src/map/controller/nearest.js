import { nearestOf } from '../../../domain/geometry/measure.js';
import { distance as between } from '../../../domain/geometry/planar.js';
import { TARGET } from '../../constants/theme.js';

/** How far from a thing, in points, a touch still means it. */
export const REACH = TARGET / 2;

export function screenPointOf(map, { lat, lng }) {
  const { x, y } = map.project([lng, lat]);
  return [x, y];
}

export function positionUnder(map, point) {
  const { lat, lng } = map.unproject(point);
  return { lat, lng };
}

/** A test for positions on the screen, or up to `margin` points beyond its edges. */
export function isInView(map, margin) {
  const { clientWidth, clientHeight } = map.getContainer();
  const northWest = positionUnder(map, [-margin, -margin]);
  const southEast = positionUnder(map, [clientWidth + margin, clientHeight + margin]);
  return ({ lat, lng }) =>
    lat < northWest.lat && lat > southEast.lat && lng > northWest.lng && lng < southEast.lng;
}

/** The one of `places` nearest a point of the screen, with its distance, or null out of reach. */
export function nearestTo(map, point, places, reach = REACH) {
  const place = nearestOf(places, positionUnder(map, point));
  if (!place) return null;
  const origin = screenPointOf(map, place);
  const distance = between(origin, point);
  return distance <= reach ? { place, origin, distance } : null;
}
