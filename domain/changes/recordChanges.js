import { farmFeed } from '../feeds.js';

/** Builders for one kind of record. Like all in this folder, they give a list for `store.write`. */
export function recordChanges(entity, feedOf = farmFeed) {
  const change = (op, holderId, id, body) => [
    { feedId: feedOf(holderId), entity, op, id, ...body },
  ];
  const isEmpty = (object) => Object.keys(object).length === 0;
  return {
    create: (holderId, id, fields) => change('create', holderId, id, { fields }),
    update: (holderId, id, fields) =>
      isEmpty(fields) ? [] : change('update', holderId, id, { fields }),
    delete: (holderId, id) => change('delete', holderId, id),
    /** Takes a set of palms off a shared record. */
    detach: (holderId, id, palms) =>
      isEmpty(palms) ? [] : change('detach', holderId, id, { palms }),
  };
}
