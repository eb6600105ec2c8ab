import { ENTITIES } from '../records/entities.js';

/** Where a record is. Its holder is the farm, member or user whose feed it lives in. */
export const addressOf = (entity, holderId, id = holderId) => ({
  feedId: ENTITIES[entity].feedOf(holderId),
  entity,
  id,
});

/** Builders for one kind of record. Like all in this folder, they give a list for `store.write`. */
export function recordChanges(entity) {
  const change = (op, holderId, id, body) => [{ ...addressOf(entity, holderId, id), op, ...body }];
  const isEmpty = (object) => Object.keys(object).length === 0;
  const withPalms = (op) => (holderId, id, palms) =>
    isEmpty(palms) ? [] : change(op, holderId, id, { palms });
  return {
    create: (holderId, id, fields) => change('create', holderId, id, { fields }),
    update: (holderId, id, fields) =>
      isEmpty(fields) ? [] : change('update', holderId, id, { fields }),
    delete: (holderId, id) => change('delete', holderId, id),
    attach: withPalms('attach'),
    detach: withPalms('detach'),
  };
}
