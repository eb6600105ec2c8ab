import { crossingsOf } from '../../../domain/geometry/outline.js';
import { between, distance } from '../../../domain/geometry/planar.js';
import { positionOf, sidesOf, toPolygon, withCornerAt } from '../../../domain/geometry/rings.js';
import { createEdgeLabels } from './edgeLabels.js';
import { emptySource, feature, fill, pointAt } from './features.js';
import { isInView, screenPointOf } from './nearest.js';
import { OUTLINE_LAYERS } from './outlineStyle.js';

/** An edge shorter than this, in points, has no room for its length or for a handle of its own. */
const ROOMY_EDGE = 72;
const HALF_A_LABEL = 28;

function shapesOf(rings, prefix = '') {
  const { coordinates } = toPolygon(rings);
  return [
    rings[0].length >= 3 && feature('Polygon', coordinates, { role: `${prefix}land` }),
    rings[0].length >= 2 && feature('MultiLineString', coordinates, { role: `${prefix}edges` }),
  ].filter(Boolean);
}

/**
 * Draws the farm's `rings` and any `sketch`, which is rings too, over them. If the outline
 * `isEditable`, the topmost of the two gets handles, lengths, and marks where its edges cross.
 */
export function addOutlineLayer(gl, map) {
  const label = createEdgeLabels(gl, map);
  let outline = { rings: [[]] };
  const editedIn = ({ isEditable, sketch, rings }) => (isEditable ? (sketch ?? rings) : []);

  function middlesOf(rings) {
    const lengthOf = (ends) => distance(...ends.map((end) => screenPointOf(map, positionOf(end))));
    // Two corners have one edge between them, not one each way.
    return sidesOf(rings)
      .slice(rings[0]?.length === 2 ? 1 : 0)
      .filter(({ ends }) => lengthOf(ends) >= ROOMY_EDGE)
      .map((side) => ({ ...side, ...positionOf(between(...side.ends, 0.5)) }));
  }

  function draw(shown) {
    const edited = editedIn(shown);
    const middles = middlesOf(edited);
    const chosen = shown.corner && edited[shown.corner.ring]?.[shown.corner.index];
    const points = (role, places) => places.map((at) => feature('Point', at, { role }));
    fill(map, 'outline', [
      ...shapesOf(shown.rings),
      ...(shown.sketch ? shapesOf(shown.sketch, 'sketch-') : []),
      ...middles.map((middle) => pointAt(middle, { role: 'middle' })),
      ...points('corner', edited.flat()),
      ...points('chosen-corner', chosen ? [chosen] : []),
      ...points('crossing', crossingsOf(shown.isHole ? [...shown.rings, ...edited] : edited)),
    ]);
    label(middles.filter(isInView(map, -HALF_A_LABEL)), shown.unit);
  }

  const redraw = () => draw(outline);
  map.addSource('outline', emptySource());
  OUTLINE_LAYERS.forEach((layer) => map.addLayer(layer));
  map.on('moveend', () => outline.isEditable && redraw());

  return {
    show(next) {
      outline = next;
      redraw();
    },
    preview(corner, position) {
      const moved = withCornerAt(editedIn(outline), corner, position);
      draw({ ...outline, corner, [outline.sketch ? 'sketch' : 'rings']: moved });
    },
    endPreview: redraw,
    land: () => toPolygon(outline.rings),
    middles: () => middlesOf(editedIn(outline)),
    corners: () =>
      editedIn(outline).flatMap((corners, ring) =>
        corners.map((at, index) => ({ corner: { ring, index }, ...positionOf(at) })),
      ),
  };
}
