// Every action that changes the plan, and so can be undone. Each takes the plan, the action and the
// site, and gives the new `plan` with whatever else changes in the editor, or throws a Refusal.
import { checkOutline } from '../../../../domain/geometry/outline.js';
import {
  cornerTowards,
  toPolygon,
  withCornerAt,
  withoutCorner,
} from '../../../../domain/geometry/rings.js';
import { MAX_CORNERS, MAX_PALMS } from '../../../../domain/limits.js';
import { palmId } from '../../../../domain/palms/ids.js';
import { Refusal } from '../../../../domain/refusal.js';
import { withGenerated, withGridsLaid, withoutGrid, withRings } from './grids.js';
import { ADDED, isOnLand, planOf, withoutPalms, withPalmAdded, withPalmAt } from './plan.js';
import { showPlan } from './shown.js';

/** Corners belong to the sketch while there is one, and otherwise to the farm. */
function reshape(plan, grove, change) {
  const rings = change((plan.sketch ?? plan).rings);
  if (rings.flat().length > MAX_CORNERS) throw new Refusal('too-many-corners');
  return {
    plan: plan.sketch
      ? { ...plan, sketch: { ...plan.sketch, rings } }
      : withRings(plan, grove, rings),
  };
}

export const EDITS = {
  addCorner(plan, { position }, { farm, grove }) {
    // While tracing, corners come in order. A finished outline bends its nearest edge instead.
    const isFinished =
      !plan.sketch &&
      !plan.isRetraced &&
      (farm.boundary || plan.grids.length > 0 || plan.rings.length > 1);
    return reshape(plan, grove, (rings) => {
      const next = { ring: 0, index: rings[0].length };
      return withCornerAt(
        rings,
        isFinished && next.index >= 3 ? cornerTowards(rings, position) : next,
        position,
      );
    });
  },
  placeCorner: (plan, { corner, position }, { grove }) =>
    reshape(plan, grove, (rings) => withCornerAt(rings, corner, position)),
  deleteCorner: (plan, { corner }, { grove }) =>
    reshape(plan, grove, (rings) => withoutCorner(rings, corner)),
  /** Deleting the boundary itself starts its tracing again. */
  deleteRing: (plan, { ring }, { grove }) =>
    ring === 0
      ? reshape({ ...plan, isRetraced: true }, grove, ([, ...holes]) => [[], ...holes])
      : reshape(plan, grove, (rings) => rings.filter((_, at) => at !== ring)),

  startSketch: (plan, { purpose }) => ({
    plan: { ...plan, sketch: { purpose, rings: [[]] } },
    mode: null,
  }),
  cancelSketch: (plan) => ({ plan: { ...plan, sketch: null } }),
  cutHole(plan, _, { grove }) {
    checkOutline(toPolygon(plan.sketch.rings));
    const rings = [...plan.rings, ...plan.sketch.rings];
    checkOutline(toPolygon(rings));
    return { plan: withRings({ ...plan, sketch: null }, grove, rings) };
  },

  generate: (plan, { id, spacingM }, { grove }) => ({
    plan: {
      ...withGenerated(plan, grove, id, spacingM),
      isRetraced: false,
      step: plan.step === 'grid' ? 'grid' : 'palms',
    },
    pivot: { id },
    mode: null,
  }),
  deleteBlock: (plan, { id }, { grove }) => ({ plan: withoutGrid(plan, grove, id), mode: null }),
  fitGrid: (plan, { id, fit }, { grove }) => ({
    plan: withGridsLaid(plan, grove, { id, fit }),
    pivot: { id, position: fit.anchor },
  }),
  startNumbersAt: (plan, { id, startCorner }, { grove }) => ({
    plan: withGridsLaid(plan, grove, { id, startCorner }),
  }),

  movePalm(plan, { id, position }) {
    if (!isOnLand(plan, position)) throw new Refusal('dropped-outside');
    return { plan: withPalmAt(plan, id, position), chosenIds: [id] };
  },
  addPalm(plan, { position }, { grove }) {
    if (!isOnLand(plan, position)) throw new Refusal('added-outside');
    if (showPlan(plan, grove).count >= MAX_PALMS) throw new Refusal('farm-full');
    return { plan: withPalmAdded(plan, position), chosenIds: [palmId(ADDED, plan.added.length)] };
  },
  removePalms: (plan, { ids }) => ({ plan: withoutPalms({ ...plan, sketch: null }, ids) }),

  startOver: (_plan, _action, site) => ({ plan: planOf(site), mode: null }),
};
