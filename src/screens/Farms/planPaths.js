import { bbox } from '@turf/bbox';
import { planeAround, ringInMetres } from '../../../domain/geometry/localPlane.js';
import { areaM2 } from '../../../domain/geometry/measure.js';
import { columnOf } from '../../../domain/palms/block.js';
import { countPalms, listPalms } from '../../../domain/palms/grove.js';
import { HEALTH_STATES } from '../../../domain/records/palmFields.js';

const MARGIN = 8;
const SMALLEST_CROWN = 3;
const LARGEST_CROWN = 12;
const MOST_CROWNS = 600;

// In a wide box the farm runs off the top and bottom, sooner than shrink to a stamp.
const MOST_OVERFLOW = 1.6;

// Ten fronds, as five lenses through the crown's centre.
const FROND_ANGLES = [0.1, 0.73, 1.36, 1.99, 2.62];

const at = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A crown as relative moves, so that one drawing serves every palm. */
export function crownPath(radius, turn = 0) {
  return FROND_ANGLES.map((angle) => {
    const [x, y] = [radius * Math.cos(angle + turn), radius * Math.sin(angle + turn)];
    const [bowX, bowY] = [x - y * 0.36, y + x * 0.36];
    return `m${at(-x, -y)}q${at(bowX, bowY)} ${at(2 * x, 2 * y)}q${at(-bowX, -bowY)} ${at(-2 * x, -2 * y)}m${at(x, y)}`;
  }).join('');
}

/** The young fronds, which stand between the old ones. */
export const heartPath = (radius) => crownPath(radius * 0.65, 0.31);

function dotPath(radius) {
  const halfTurn = (across) => `a${at(radius, radius)} 0 0 0 ${at(across, 0)}`;
  return `m${at(-radius, 0)}${halfTurn(2 * radius)}${halfTurn(-2 * radius)}`;
}

/** SVG paths of a farm that fill a box. Too many palms to tell apart give just their `rowAngle`. */
export function planPaths(boundary, grove, width, height) {
  const plane = planeAround(boundary);
  const [, , east, north] = bbox(boundary);
  const [halfWidthM, halfHeightM] = plane.toMetres(east, north);
  const tallest = Math.min(width, height * MOST_OVERFLOW);
  const scale = Math.min((width / 2 - MARGIN) / halfWidthM, (tallest / 2 - MARGIN) / halfHeightM);
  const toBox = ([x, y]) => [width / 2 + x * scale, height / 2 - y * scale];
  const place = ({ lng, lat }) => toBox(plane.toMetres(lng, lat));

  const ringPath = (ring) => ringInMetres(ring, plane).map((corner) => at(...toBox(corner)));
  const outline = boundary.coordinates.map((ring) => `M${ringPath(ring).join('L')}Z`).join('');

  const count = countPalms(grove);
  const radius = Math.min(LARGEST_CROWN, 0.54 * scale * Math.sqrt(areaM2(boundary) / count));
  if (radius < SMALLEST_CROWN || count > MOST_CROWNS) {
    const fullest = [...grove.values()].reduce((a, b) => (b.size > a.size ? b : a));
    const [first, second = first] = columnOf(fullest, 'position').slice(-2).map(place);
    return {
      outline,
      rowAngle: (Math.atan2(second[1] - first[1], second[0] - first[0]) * 180) / Math.PI,
    };
  }

  const palms = listPalms(grove).map((palm) => ({
    health: palm.health,
    move: `M${at(...place(palm))}`,
  }));
  const stamp = (shape, some = palms) => some.map(({ move }) => move + shape).join('');
  const dotsOf = (health) =>
    stamp(
      dotPath(Math.round(radius * (health === 'healthy' ? 2 : 4)) / 10),
      palms.filter((palm) => palm.health === health),
    );
  return {
    outline,
    radius,
    fronds: stamp(crownPath(radius)),
    hearts: stamp(heartPath(radius)),
    dots: HEALTH_STATES.map((health) => [health, dotsOf(health)]).filter(([, path]) => path),
  };
}
