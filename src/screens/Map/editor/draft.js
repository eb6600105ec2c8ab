import { hasChanges, planOf } from './plan.js';

export const USUAL_SPACING_M = 8;

export const draftNameOf = (farmId) => `plan-${farmId}`;

export const toDraft = (plan, spacingText) =>
  hasChanges(plan) || plan.sketch?.rings[0].length > 0 ? { plan, spacingText } : null;

export const fromDraft = (draft, site) =>
  draft ?? { plan: planOf(site), spacingText: String(site.farm.spacingM ?? USUAL_SPACING_M) };
