import { string } from 'yup';
import { MAX_KG } from '../limits.js';
import { parsePalmId } from '../palms/ids.js';
import { palmSetHas, palmSetOf, unitePalmSets } from '../palms/palmSet.js';
import { findHarvest, harvestsIn } from '../production/harvests.js';
import { kgOn } from '../production/weights.js';
import { daySchema, decimalSchema, exactly, ID_PATTERN, idSchema } from '../schemas.js';
import { mergeFields, tombstoneOf } from './plainRecord.js';
import { palmSetSchema, sharedEntity } from './sharedRecord.js';

// A harvest's `kg` is split among its `palms`. A palm that is deleted from it joins `detached`, and one
// that is edited alone gets fields of its `own`; either way the other shares stay as they were. It is
// all one record, so that no order of changes from different phones can count a palm twice.

export const GRADES = ['A', 'B', 'C', 'reject'];

export const kgSchema = decimalSchema(2).min(0).max(MAX_KG).required();

export const HARVEST_FIELDS = {
  kg: kgSchema.positive(),
  grade: string().oneOf(GRADES).required(),
  date: daySchema.required(),
};

// Sorts after every stamp, so that what was said of one palm outranks what is said of its group.
const OWN_EDIT = '~';

const has = (palms = {}, palmId) => palmSetHas(palms, parsePalmId(palmId));

const harvestFields = ({ kg = '', grade = '', date = '' } = {}) => ({ kg, grade, date });

function mergeOwn(record, palmId, share, fields, stamp) {
  const before = { ...share, stamps: record.stamps?.[palmId] ?? harvestFields(record.stamps) };
  const { stamps, ...after } = mergeFields(before, { fields }, { stamp });
  return {
    ...record,
    own: { ...record.own, [palmId]: after },
    stamps: { ...record.stamps, [palmId]: stamps },
  };
}

/** Edits one palm alone. The share as it was `seen` serves if a correction has left the palm out since. */
function separate(record, { palmId, seen, fields }, { stamp }) {
  if (has(record.detached, palmId)) return record;
  const share = findHarvest(record, palmId) ?? seen;
  return mergeOwn(record, palmId, harvestFields(share), fields, OWN_EDIT + stamp);
}

/** Edits the `palms` that its author saw in the group, even one that another phone has separated. */
function update(record, { palms, fields }, { stamp }) {
  const { kg } = fields;
  const reachOwn = (merged, [palmId, share]) => {
    const part = kg ? { ...fields, kg: kgOn({ palms, kg }, palmSetOf([palmId])) } : fields;
    return mergeOwn(merged, palmId, share, part, stamp);
  };
  const group = mergeFields(record, { fields: kg ? { ...fields, palms } : fields }, { stamp });
  return Object.entries(record.own ?? {})
    .filter(([palmId]) => has(palms, palmId))
    .reduce(reachOwn, group);
}

function detach(record, { palms }) {
  const own = Object.entries(record.own ?? {}).filter(([palmId]) => !has(palms, palmId));
  const detached = unitePalmSets(record.detached ?? {}, palms);
  const rest = { ...record, detached, own: Object.fromEntries(own) };
  return harvestsIn(rest).length > 0 ? rest : tombstoneOf(record);
}

const shared = sharedEntity(HARVEST_FIELDS);
const edit = shared.operations.update.shape;
const palmIdSchema = string()
  .required()
  .matches(new RegExp(`^${ID_PATTERN}\\.(0|[1-9]\\d{0,4})$`));

export const harvests = {
  ...shared,
  operations: {
    ...shared.operations,
    update: { shape: { ...edit, palms: palmSetSchema }, apply: update },
    separate: {
      shape: { ...edit, palmId: palmIdSchema, seen: exactly({ ...HARVEST_FIELDS, kg: kgSchema }) },
      apply: separate,
    },
    detach: { shape: { id: idSchema, palms: palmSetSchema }, apply: detach },
  },
};
