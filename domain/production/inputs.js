import { object, string } from 'yup';
import { MAX_KG } from '../limits.js';
import { palmSetOf, unitePalmSets } from '../palms/palmSet.js';
import { selectionSchema, selectPalms } from '../palms/selection.js';
import { HARVEST_FIELDS } from '../records/harvests.js';
import { pastDaySchema, withRule } from '../schemas.js';
import { totalKg, weightOf } from './weights.js';

export const WEIGHED_PER = ['total', 'each'];

/** More than this on one palm is likelier a slip than a crop, so the form asks for a second look. */
export const DOUBTFUL_KG_A_PALM = 400;

/** What people say about a new harvest, or to correct the `harvest`. */
export function harvestInputs(grove, today, harvest, barred = {}) {
  const apart = palmSetOf(harvest?.own && !harvest.palmId ? Object.keys(harvest.own) : []);

  function findWeightProblem(kg, { per, selection }) {
    const { palms, count } = selectPalms(grove, selection);
    const total = totalKg({ kg, per, palms });
    if (total > MAX_KG) return 'totalTooBig';
    return total > 0 && weightOf(total) < count && 'tooLightToShare';
  }

  return object({
    selection: selectionSchema(grove, unitePalmSets(barred, apart)),
    per: string().oneOf(WEIGHED_PER),
    kg: withRule(HARVEST_FIELDS.kg, findWeightProblem),
    grade: HARVEST_FIELDS.grade,
    date: pastDaySchema(today),
  });
}
