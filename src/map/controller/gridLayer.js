import { planeAt } from '../../../domain/geometry/localPlane.js';
import { contains } from '../../../domain/geometry/measure.js';
import { toPolygon } from '../../../domain/geometry/rings.js';
import { MAP_COLOR } from '../../constants/mapTheme.js';
import { metresPerPoint } from '../zoom.js';
import { emptySource, fill, pointAt } from './features.js';
import { ARM, createLever } from './lever.js';
import { isInView } from './nearest.js';

export const GHOST_LAYER = {
  id: 'ghost',
  type: 'circle',
  source: 'ghost',
  paint: {
    'circle-radius': 4,
    'circle-color': MAP_COLOR.sketch,
    'circle-stroke-color': MAP_COLOR.edge,
    'circle-stroke-width': 1.5,
  },
};

/** The points of an endless grid that are on the screen. */
function pointsInView(map, { anchor, angle }, spacingM) {
  const { clientWidth, clientHeight } = map.getContainer();
  const reachM =
    (Math.hypot(clientWidth, clientHeight) + ARM) * metresPerPoint(map.getZoom(), anchor.lat);
  const reach = Math.ceil(reachM / spacingM);
  const lines = Array.from({ length: 2 * reach + 1 }, (_, line) => (line - reach) * spacingM);
  const [plane, cos, sin] = [planeAt(anchor), Math.cos(angle), Math.sin(angle)];
  return lines
    .flatMap((u) => lines.map((v) => plane.toDegrees(u * cos - v * sin, u * sin + v * cos)))
    .filter(isInView(map, 0));
}

/** The lever that turns a grid about its pivot, and the grid's ghost while it is slid or turned. */
export function addGridLayer(gl, map, outline) {
  const lever = createLever(gl, map);
  let grids = null;

  const placeLever = () => (grids ? lever.show(grids.pivot, grids.label) : lever.hide());

  map.addSource('ghost', emptySource()).addLayer(GHOST_LAYER);
  map.on('moveend', placeLever);

  return {
    /** Takes `{ blocks, pivot, label }`, or null when no grid is being fitted. */
    show(next) {
      grids = next;
      placeLever();
    },
    blockOf: (index) => grids?.blocks.find(({ first, last }) => index >= first && index <= last),
    lever,
    pivot: () => grids?.pivot,
    pivotBlock: () => grids.blocks.find(({ id }) => id === grids.pivot.id),
    preview({ spacingM, area }, fit) {
      const bounds = area ? [outline.land(), toPolygon([area])] : [outline.land()];
      const isInside = (point) => bounds.every((polygon) => contains(polygon, point));
      fill(
        map,
        'ghost',
        pointsInView(map, fit, spacingM)
          .filter(isInside)
          .map((point) => pointAt(point)),
      );
    },
    endPreview() {
      fill(map, 'ghost', []);
      placeLever();
    },
  };
}
