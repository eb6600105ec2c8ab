import { between, distance, dot, edgesOf, minus } from './planar.js';

// Each is turned a hair clockwise, to settle the ties of a square and of a diamond.
export const COMPASS_CORNERS = {
  northWest: [-1, 1.001],
  northEast: [1.001, 1],
  southEast: [1, -1.001],
  southWest: [-1.001, -1],
};

const SAME_LENGTH_M = 0.05;

const northWestness = (point) => dot(point, COMPASS_CORNERS.northWest);
const middleOf = ([a, b]) => between(a, b, 0.5);

function longestEdge(ring) {
  const edges = edgesOf(ring);
  const longest = Math.max(...edges.map((edge) => distance(...edge)));
  return edges
    .filter((edge) => distance(...edge) >= longest - SAME_LENGTH_M)
    .sort((a, b) => northWestness(middleOf(b)) - northWestness(middleOf(a)))[0];
}

/** A grid's own axes on the local plane: `u` runs along its rows and `v` across them. */
export function frameOf({ origin, along }) {
  const [x, y] = along;
  const across = northWestness([y, -x]) < 0 ? [y, -x] : [-y, x];
  return {
    fromPlane: (point) => [dot(minus(point, origin), along), dot(minus(point, origin), across)],
    toPlane: (u, v) => [
      origin[0] + u * along[0] + v * across[0],
      origin[1] + u * along[1] + v * across[1],
    ],
    /** Whether each axis grows towards a compass corner. */
    headsFor: (corner) => ({
      u: dot(along, COMPASS_CORNERS[corner]) > 0,
      v: dot(across, COMPASS_CORNERS[corner]) > 0,
    }),
  };
}

/**
 * The axes that start at the north-western end of a ring's longest edge, and lead away from the
 * north-west. The compass decides everything, so the order of the corners does not.
 */
export function axesAlongLongestEdge(ring) {
  const [start, end] = longestEdge(ring).sort((a, b) => northWestness(b) - northWestness(a));
  return { origin: start, along: minus(end, start).map((part) => part / distance(start, end)) };
}

/** The axes that put a grid point on `point`, with rows `angle` radians anticlockwise from east. */
export function axesThrough(point, angle, spacingM) {
  const along = [Math.cos(angle), Math.sin(angle)];
  return { origin: frameOf({ origin: point, along }).toPlane(-spacingM / 2, -spacingM / 2), along };
}
