import { fitOf } from '../../../../domain/geometry/layout.js';
import { centroidOf, enclosedBy, nearestOf } from '../../../../domain/geometry/measure.js';
import { toPolygon } from '../../../../domain/geometry/rings.js';
import { USUAL_SPACING_M } from './draft.js';
import { savedSpacings } from './savedRows.js';
import { crowded, leftOutside, standingPalms } from './shown.js';

/** The grid being fitted, with the `fit` that turns it about the palm nearest the pivot. */
function fittingOf(plan, shown, pivot) {
  const grids = plan.grids.filter(({ layout }) => layout.runs.length > 0);
  const grid = grids.find(({ id }) => id === pivot?.id) ?? grids[grids.length - 1];
  if (!grid) return null;
  const { first, last } = shown.spans.get(grid.id);
  const homes = shown.palms.slice(first, last + 1);
  const near =
    (grid.id === pivot?.id && pivot.position) ||
    centroidOf(toPolygon([grid.area ?? plan.rings[0]]));
  const { lat, lng } = nearestOf(homes, near);
  const [firstPalm] = standingPalms(shown)
    .filter(({ index }) => shown.groupAt(index) === grid.id)
    .sort((a, b) => a.number - b.number);
  return {
    ...grid,
    firstPalm,
    count: homes.length,
    fit: { ...fitOf(grid.layout), anchor: { lat, lng } },
  };
}

function chosenIn({ sketch }, shown, chosenIds) {
  if (sketch?.purpose === 'removal') return enclosedBy(sketch.rings, standingPalms(shown));
  return chosenIds.map(shown.indexOf).filter(shown.stands).map(shown.palmAt);
}

/** What the user sees of a plan: the step, and the palms that are chosen or need a look. */
export function sightOf(plan, shown, { step: wanted, pivot, chosenIds }, farm) {
  const step = plan.flaw ? 'boundary' : wanted;
  const spacings = [
    ...(shown.saved.length > 0 ? savedSpacings(shown.saved, farm) : []),
    ...plan.grids.map((grid) => grid.spacingM),
  ].filter(Boolean);
  const spacingM = spacings.length > 0 ? Math.min(...spacings) : USUAL_SPACING_M;
  return {
    step,
    spacingM,
    spacings: [...new Set(spacings)],
    fitting: step === 'grid' && !plan.sketch ? fittingOf(plan, shown, pivot) : null,
    chosen: chosenIn(plan, shown, chosenIds),
    crowded: crowded(shown, spacingM).map(shown.palmAt),
    outside: plan.flaw ? [] : leftOutside(shown, plan.rings).map(shown.palmAt),
  };
}
