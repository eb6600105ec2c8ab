import { bbox } from '@turf/bbox';
import { planeAround, ringInMetres } from '../../../domain/geometry/localPlane.js';
import { areaM2 } from '../../../domain/geometry/measure.js';
import { columnOf } from '../../../domain/palms/block.js';
import { countPalms, listPalms } from '../../../domain/palms/grove.js';

const MARGIN = 8;
const SMALLEST_CROWN = 3;
const LARGEST_CROWN = 12;

// Ten fronds, as five lenses through the crown's centre.
const FROND_ANGLES = [0.1, 0.73, 1.36, 1.99, 2.62];

const at = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A crown as relative moves, so that one drawing serves every palm. */
function crownPath(radius) {
  return FROND_ANGLES.map((angle) => {
    const [x, y] = [radius * Math.cos(angle), radius * Math.sin(angle)];
    const [bowX, bowY] = [x - y * 0.26, y + x * 0.26];
    return `m${at(-x, -y)}q${at(bowX, bowY)} ${at(2 * x, 2 * y)}q${at(-bowX, -bowY)} ${at(-2 * x, -2 * y)}m${at(x, y)}`;
  }).join('');
}

/** SVG paths of a farm that fit a box. Too many palms to tell apart give just their `rowAngle`. */
export function planPaths(boundary, grove, width, height) {
  const plane = planeAround(boundary);
  const [, , east, north] = bbox(boundary);
  const [halfWidthM, halfHeightM] = plane.toMetres(east, north);
  const scale = Math.min((width / 2 - MARGIN) / halfWidthM, (height / 2 - MARGIN) / halfHeightM);
  const toBox = ([x, y]) => [width / 2 + x * scale, height / 2 - y * scale];
  const place = ({ lng, lat }) => toBox(plane.toMetres(lng, lat));

  const ringPath = (ring) => ringInMetres(ring, plane).map((corner) => at(...toBox(corner)));
  const outline = boundary.coordinates.map((ring) => `M${ringPath(ring).join('L')}Z`).join('');

  const count = countPalms(grove);
  const radius = Math.min(LARGEST_CROWN, 0.5 * scale * Math.sqrt(areaM2(boundary) / count));
  if (radius < SMALLEST_CROWN) {
    const fullest = [...grove.values()].reduce((a, b) => (b.size > a.size ? b : a));
    const [first, second = first] = columnOf(fullest, 'position').slice(-2).map(place);
    return {
      outline,
      rowAngle: (Math.atan2(second[1] - first[1], second[0] - first[0]) * 180) / Math.PI,
    };
  }

  const crown = crownPath(radius);
  const crownsOf = (palms) => palms.map((palm) => `M${at(...place(palm))}${crown}`).join('');
  const palms = listPalms(grove);
  return {
    outline,
    radius,
    healthy: crownsOf(palms.filter((palm) => palm.health === 'healthy')),
    ailing: crownsOf(palms.filter((palm) => palm.health !== 'healthy')),
  };
}
