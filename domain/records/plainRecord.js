import { exactly, idSchema } from '../schemas.js';

export const tombstoneOf = ({ id }) => ({ id, deleted: true });

export const isLive = (record) => Boolean(record) && !record.deleted;

/** Last write wins, field by field. */
export function mergeFields(record, { fields }, { stamp }) {
  const merged = { ...record, stamps: { ...record.stamps } };
  for (const [field, value] of Object.entries(fields)) {
    if (stamp < (merged.stamps[field] ?? '')) continue;
    merged[field] = value;
    merged.stamps[field] = stamp;
  }
  return merged;
}

/**
 * The create, update and delete of a record that is stored as one document.
 * `fixed` fields are given at creation and never change.
 */
export function plainOperations({ editable, fixed = {} }) {
  return {
    create: {
      shape: { id: idSchema, fields: exactly({ ...editable, ...fixed }) },
      apply: (_absent, { id, fields }, { author }) => ({ id, ...fields, byUserId: author.uid }),
    },
    update: { shape: { id: idSchema, fields: exactly(editable).partial() }, apply: mergeFields },
    delete: { shape: { id: idSchema }, apply: tombstoneOf },
  };
}
