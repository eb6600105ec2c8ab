import { updateFarm } from '../../../../domain/changes/farmChanges.js';
import { editPalms, plantPalms } from '../../../../domain/changes/palmChanges.js';
import { centroidOf } from '../../../../domain/geometry/measure.js';
import { checkOutline } from '../../../../domain/geometry/outline.js';
import { toPolygon } from '../../../../domain/geometry/rings.js';

function farmFields({ rings, isRedrawn, grid }, farm, places) {
  const boundary = checkOutline(toPolygon(rings));
  const centroid = centroidOf(boundary);
  const wanted = {
    boundary: isRedrawn ? boundary : farm.boundary,
    spacingM: grid?.spacingM ?? farm.spacingM,
    currency: farm.currency ?? places.suggestCurrency(centroid),
    region: farm.region ?? places.suggestRegion(centroid),
  };
  return Object.entries(wanted).filter(([name, value]) => value !== farm[name]);
}

/** The changes that save a plan, to be written together. Throws a Refusal for a bad outline. */
export function planChanges(plan, { farm, plantingId, places }) {
  const fields = farmFields(plan, farm, places);
  const moved = Object.entries(plan.savedMoves).map(([id, position]) => ({ id, position }));
  const planted = (plan.grid?.palms ?? []).map((palm) =>
    palm.number in plan.gridMoves ? { ...palm, ...plan.gridMoves[palm.number] } : palm,
  );
  return [
    ...(fields.length > 0 ? updateFarm(farm.id, Object.fromEntries(fields)) : []),
    ...editPalms(farm.id, moved),
    ...plantPalms(farm.id, plantingId, planted),
  ];
}
