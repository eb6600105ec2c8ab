import { toPolygon, withCornerAt } from '../../../domain/geometry/rings.js';
import { collection, emptySource, feature } from './features.js';
import { OUTLINE_LAYERS } from './outlineStyle.js';

function featuresOf({ rings, hasHandles, crossings }) {
  const { coordinates } = toPolygon(rings);
  const points = (positions, role) => positions.map((at) => feature('Point', at, { role }));
  return [
    rings[0].length >= 3 && feature('Polygon', coordinates, { role: 'land' }),
    rings[0].length >= 2 && feature('MultiLineString', coordinates, { role: 'edges' }),
    ...points(hasHandles ? rings.flat() : [], 'corner'),
    ...points(crossings, 'crossing'),
  ].filter(Boolean);
}

/** Draws the boundary, its holes, the handles on their corners and any place where edges cross. */
export function addOutlineLayer(map) {
  let outline = { rings: [[]], hasHandles: false, crossings: [] };
  const draw = (shown) => map.getSource('outline').setData(collection(featuresOf(shown)));

  map.addSource('outline', emptySource());
  OUTLINE_LAYERS.forEach((layer) => map.addLayer(layer));

  return {
    show(next) {
      outline = next;
      draw(outline);
    },
    preview(corner, position) {
      draw({ ...outline, crossings: [], rings: withCornerAt(outline.rings, corner, position) });
    },
    endPreview: () => draw(outline),
    corners: () =>
      outline.rings.flatMap((corners, ring) =>
        corners.map(([lng, lat], index) => ({ ring, index, lat, lng })),
      ),
  };
}
