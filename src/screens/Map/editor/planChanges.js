import { updateFarm } from '../../../../domain/changes/farmChanges.js';
import { editPalms, plantPalms, removePalms } from '../../../../domain/changes/palmChanges.js';
import { centroidOf } from '../../../../domain/geometry/measure.js';
import { checkOutline } from '../../../../domain/geometry/outline.js';
import { toPolygon } from '../../../../domain/geometry/rings.js';
import { MAX_PALMS } from '../../../../domain/limits.js';
import { palmSetOf } from '../../../../domain/palms/palmSet.js';
import { Refusal } from '../../../../domain/refusal.js';
import { USUAL_SPACING_M } from './draft.js';
import { newPalms, showPlan } from './shown.js';

function farmChanges({ rings, isRedrawn, grids }, shown, farm, places) {
  const boundary = checkOutline(toPolygon(rings));
  const centroid = centroidOf(boundary);
  // A block added later has its own spacing, and leaves the farm's as it was.
  const isAllNew = shown.newCount === shown.count;
  const wanted = {
    boundary: isRedrawn ? boundary : farm.boundary,
    spacingM: (isAllNew ? grids[0]?.spacingM : null) ?? farm.spacingM ?? USUAL_SPACING_M,
    currency: farm.currency ?? places.suggestCurrency(centroid),
    region: farm.region ?? places.suggestRegion(centroid),
  };
  const fields = Object.entries(wanted).filter(([name, value]) => value !== farm[name]);
  return fields.length > 0 ? updateFarm(farm.id, Object.fromEntries(fields)) : [];
}

/** Each grid is saved as a planting of its own, in order of number, so its rows can be found later. */
function plantingsIn(shown) {
  const plantings = {};
  for (const palm of newPalms(shown).sort((a, b) => a.number - b.number)) {
    (plantings[shown.groupAt(palm.index)] ??= []).push(palm);
  }
  return Object.values(plantings);
}

export const obstacleToSaving = (plan, shown) =>
  plan.flaw ?? (shown.count > MAX_PALMS ? { code: 'farm-full' } : null);

/** The changes that save a plan, to be written together. Throws a Refusal if it cannot be saved. */
export function planChanges(plan, { farm, grove, newId, places }) {
  const shown = showPlan(plan, grove);
  const obstacle = obstacleToSaving(plan, shown);
  if (obstacle) throw new Refusal(obstacle.code, obstacle.details);

  const removed = shown.saved.filter((_, index) => !shown.stands(index));
  const moved = shown.saved.filter((_, index) => shown.stands(index) && index in shown.spots);
  return [
    ...farmChanges(plan, shown, farm, places),
    // Removals go first, to make room on a full farm.
    ...removePalms(farm.id, palmSetOf(removed.map(({ id }) => id))),
    ...editPalms(
      farm.id,
      moved.map(({ id }) => ({ id, position: plan.moves[id] })),
    ),
    ...plantingsIn(shown).flatMap((palms) => plantPalms(farm.id, newId(), palms)),
  ];
}
