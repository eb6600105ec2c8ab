import { memoize } from '../memoize.js';
import { intersectPalmSets, unitePalmSets } from '../palms/palmSet.js';
import { daySchema, idSchema, nameSchema, noteSchema, pastDaySchema } from '../schemas.js';
import { tombstoneOf } from './plainRecord.js';
import { countPalmsOf, palmSetSchema, sharedEntity } from './sharedRecord.js';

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

/** Adds palms that were left out. One that was deleted from the entry stays deleted. */
const attach = (entry, { palms }) => ({ ...entry, palms: unitePalmSets(entry.palms, palms) });

function detach(entry, { palms }) {
  const held = intersectPalmSets(palms, entry.palms);
  const rest = { ...entry, detached: unitePalmSets(entry.detached ?? {}, held) };
  return countPalmsOf(rest) > 0 ? rest : tombstoneOf(entry);
}

const shared = sharedEntity(WORK_FIELDS);
const shape = { id: idSchema, palms: palmSetSchema };

export const workEntries = {
  ...shared,
  operations: {
    ...shared.operations,
    attach: { shape, apply: attach },
    detach: { shape, apply: detach },
  },
};
