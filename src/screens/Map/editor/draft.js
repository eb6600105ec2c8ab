// A draft holds how a grid was laid rather than its palms, so it stays small on any size of farm.
import { Refusal } from '../../../../domain/refusal.js';
import { hasChanges, layGrid, planOf, withGrid } from './plan.js';

export const USUAL_SPACING_M = 8;

export const draftNameOf = (farmId) => `map-${farmId}`;

export function toDraft(plan, spacingText) {
  if (!hasChanges(plan)) return null;
  const { palms, ...recipe } = plan.grid ?? {};
  return { ...plan, grid: plan.grid && { ...recipe, count: palms.length }, spacingText };
}

/** The farm may have changed since the draft was made. Then the grid is left to be laid anew. */
function withGridLaidAgain(plan, grove) {
  const { spacingM, savedMoves, firstNumber, count } = plan.grid;
  try {
    const grid = layGrid({ rings: plan.rings, savedMoves }, grove, spacingM);
    const isSame = grid.firstNumber === firstNumber && grid.palms.length === count;
    return isSame ? { ...plan, grid } : withGrid(plan, null);
  } catch (error) {
    if (error instanceof Refusal) return withGrid(plan, null);
    throw error;
  }
}

export function fromDraft(draft, farm, grove) {
  const saved = planOf(farm);
  if (!draft) return { plan: saved, spacingText: String(farm.spacingM ?? USUAL_SPACING_M) };

  const { spacingText, ...drafted } = draft;
  const plan = drafted.isRedrawn ? drafted : { ...drafted, rings: saved.rings };
  return { plan: plan.grid ? withGridLaidAgain(plan, grove) : plan, spacingText };
}
