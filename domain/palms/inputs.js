import { MAX_AGE_YEARS } from '../limits.js';
import { PALM_FIELDS } from '../records/palmFields.js';
import { numberSchema } from '../schemas.js';
import { varietyFromText } from '../varieties.js';
import { plantingDay } from './age.js';

/** What people say about a palm, as against what is stored. */
export const PALM_INPUTS = {
  health: PALM_FIELDS.health,
  variety: PALM_FIELDS.variety.transform((text) => varietyFromText(text ?? '')),
  age: numberSchema.integer().min(0).max(MAX_AGE_YEARS).nullable(),
  notes: PALM_FIELDS.notes,
};

export const fieldsFromInputs = ({ age, ...fields }, today) =>
  age === undefined ? fields : { ...fields, plantedOn: plantingDay(age, today) };
