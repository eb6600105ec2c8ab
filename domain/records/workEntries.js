import { memoize } from '../memoize.js';
import { unitePalmSets } from '../palms/palmSet.js';
import { daySchema, idSchema, nameSchema, noteSchema, pastDaySchema } from '../schemas.js';
import { palmSetSchema, sharedEntity } from './sharedRecord.js';

/** The everyday jobs, and then the year's in their order. A type may also be the user's own words. */
export const WORK_TYPES = [
  'watering',
  'fertilising',
  'weevilInspection',
  'pestTreatment',
  'weeding',
  'pruning',
  'baseTrimming',
  'manuring',
  'spineRemoval',
  'pollenCollection',
  'pollination',
  'thinning',
  'bunchTying',
  'bagging',
  'rutabPicking',
  'harvest',
  'packing',
  'offshootSeparation',
  'planting',
];

const WORK_FIELDS = {
  type: nameSchema.required(),
  date: daySchema.required(),
  note: noteSchema.defined(),
};

export const workInputs = (today) => ({ ...WORK_FIELDS, date: pastDaySchema(today) });

export const typesUsed = memoize((entries) => [...new Set(entries.map((entry) => entry.type))]);

const shared = sharedEntity({ editable: WORK_FIELDS });

/** Adds palms that were left out. One that was deleted from the entry stays deleted. */
const attach = {
  shape: { id: idSchema, palms: palmSetSchema },
  apply: (entry, { palms }) => ({ ...entry, palms: unitePalmSets(entry.palms, palms) }),
};

export const workEntries = { ...shared, operations: { ...shared.operations, attach } };
