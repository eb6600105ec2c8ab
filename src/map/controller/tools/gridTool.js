import { distance } from '../../../../domain/geometry/planar.js';
import { metresPerPoint } from '../../zoom.js';
import { nearestTo, REACH, screenPointOf } from '../nearest.js';

/** Rows closer on screen than this, in points, are a blur that nobody can fit to crowns. */
const CLOSEST_ROWS = 10;

/** Dragging any new palm slides its grid, and dragging the lever's knob turns it. */
export function gridTool(map, { grids, palmLayer }, report) {
  const gapOf = ({ spacingM }) => spacingM / metresPerPoint(map.getZoom(), map.getCenter().lat);

  const grab = (block, origin, fitAt) => ({
    origin,
    needsHold: false,
    lift() {},
    carry(position) {
      const fit = fitAt(position);
      if (block === grids.pivotBlock()) grids.lever.turnTo(fit.angle);
      if (gapOf(block) >= CLOSEST_ROWS) grids.preview(block, fit);
    },
    drop(position) {
      grids.endPreview();
      report('gridDrop', { id: block.id, fit: fitAt(position) });
    },
    cancel: grids.endPreview,
  });

  function grabKnob(point) {
    const pivot = grids.pivot();
    const knob = pivot && grids.lever.knobOf(pivot);
    if (!knob || distance(point, knob) > REACH) return null;
    const fitAt = (position) => ({
      anchor: pivot.anchor,
      angle: grids.lever.angleAt(pivot, position),
    });
    return grab(grids.pivotBlock(), knob, fitAt);
  }

  function grabGrid(point) {
    const hit = nearestTo(map, point, palmLayer().standing());
    const block = hit && grids.blockOf(hit.place.index);
    if (!block || gapOf(block) < CLOSEST_ROWS) return null;
    const fitAt = (anchor) => ({ anchor, angle: block.angle });
    return grab(block, screenPointOf(map, hit.place.home), fitAt);
  }

  return { grabAt: (point) => grabKnob(point) ?? grabGrid(point) };
}
