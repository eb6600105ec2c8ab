import isEqual from 'fast-deep-equal';

import { cellOf } from '../../../../domain/geometry/layout.js';
import { isWithin } from '../../../../domain/geometry/measure.js';
import { toRings } from '../../../../domain/geometry/rings.js';
import { SPACING_M } from '../../../../domain/limits.js';
import { parsePalmId } from '../../../../domain/palms/ids.js';
import { withRings } from './grids.js';
import { plantingsOf, withoutPalms } from './plan.js';
import { newPalms, showPlan } from './shown.js';

function onBoundary(plan, { farm, grove }) {
  if (plan.isRedrawn || !farm.boundary || isEqual(plan.rings, toRings(farm.boundary))) return plan;
  return { ...withRings(plan, grove, toRings(farm.boundary)), isRedrawn: false };
}

function aroundNewcomers(plan, { grove }) {
  const plantings = plantingsOf(grove);
  if (plantings.every((id) => plan.plantings.includes(id))) return plan;

  const shown = showPlan(plan, grove);
  const newcomers = shown.saved.filter(
    ({ id }) => !plan.plantings.includes(parsePalmId(id).plantingId),
  );
  const tests = new Map(
    plan.grids.map(({ id, layout }) => {
      const taken = new Set(newcomers.map((palm) => cellOf(layout, palm)));
      return [id, (palm) => taken.has(cellOf(layout, palm))];
    }),
  );
  const isUnderNewcomer = (palm) => newcomers.some(isWithin(SPACING_M.min, palm));
  const doubles = newPalms(shown).filter((palm) =>
    (tests.get(shown.groupAt(palm.index)) ?? isUnderNewcomer)(palm),
  );
  return withoutPalms(
    { ...plan, plantings },
    doubles.map(({ index }) => shown.idAt(index)),
  );
}

/**
 * A plan on the `site`, `{ farm, grove }`, as it is now. Another phone may have redrawn the boundary
 * or saved palms since: new palms that would double those give way, and the rest of the plan stays.
 */
export const catchUp = (plan, site) => aroundNewcomers(onBoundary(plan, site), site);
