import { nearestTo, positionUnder, REACH } from '../nearest.js';

/** Adds, chooses and drags corners. The handle in the middle of an edge becomes a new one. */
export function outlineTool(map, { outline }, report) {
  const handleAt = (point, middleReach) =>
    nearestTo(map, point, outline.corners()) ??
    nearestTo(map, point, outline.middles(), middleReach);

  return {
    onTap(point) {
      const position = positionUnder(map, point);
      // A tap that is merely near an edge is more likely the next corner of a narrow plot.
      const corner = handleAt(point, REACH / 2)?.place.corner;
      if (!corner) report('groundTap', position);
      else if (corner.isNew) report('cornerDrop', { corner, position });
      else report('cornerTap', corner);
    },

    grabAt(point) {
      const hit = handleAt(point, REACH * 0.75);
      if (!hit) return null;
      const { corner } = hit.place;
      return {
        origin: hit.origin,
        // A pan that happens to start on an edge must not add a corner.
        needsHold: Boolean(corner.isNew),
        lift: () => outline.preview(corner, hit.place),
        carry(position) {
          outline.preview(corner, position);
          report('cornerCarry', { corner, position });
        },
        drop(position) {
          outline.endPreview();
          report('cornerDrop', { corner, position });
        },
        cancel() {
          outline.endPreview();
          report('cornerCarry', null);
        },
      };
    },
  };
}
