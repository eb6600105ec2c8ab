import { memoize } from '../memoize.js';
import { daySchema, nameSchema, noteSchema, pastDaySchema } from '../schemas.js';
import { sharedEntity } from './sharedRecord.js';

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

export const workEntries = sharedEntity({ editable: WORK_FIELDS });
