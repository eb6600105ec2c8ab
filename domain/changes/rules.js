import { string } from 'yup';
import { holderOf } from '../feeds.js';
import { MAX_CHANGE_CHARACTERS } from '../limits.js';
import { ENTITIES } from '../records/entities.js';
import { isLive } from '../records/plainRecord.js';
import { exactly, passes } from '../schemas.js';

// A change is `{ feedId, entity, op, id, … }` and touches one record. The phone and the server both
// ask these three functions whether it is valid, who may make it, and what it does.

const ADDRESS = {
  feedId: string()
    .required()
    .matches(/^[a-z]+-[0-9A-Za-z]{16,128}$/),
  entity: string(),
  op: string(),
};

const SCHEMAS = new Map(
  Object.entries(ENTITIES).flatMap(([entity, { operations }]) =>
    Object.entries(operations).map(([op, { shape }]) => [
      `${entity}.${op}`,
      exactly({ ...ADDRESS, ...shape }),
    ]),
  ),
);

function isInItsFeed({ feedId, entity, id }) {
  const { feedOf, holdsFeed } = ENTITIES[entity];
  return feedId === feedOf(holdsFeed ? id : holderOf(feedId));
}

export function isValidChange(change) {
  try {
    return (
      JSON.stringify(change).length <= MAX_CHANGE_CHARACTERS &&
      passes(SCHEMAS.get(`${change.entity}.${change.op}`), change) &&
      isInItsFeed(change)
    );
  } catch {
    // What cannot even be read, such as an unknown kind or a broken column, is not valid.
    return false;
  }
}

/** For someone who is already known to read the change's feed. */
export const mayMakeChange = (author, change, record) =>
  author.role === 'owner' ||
  Boolean(ENTITIES[change.entity].may[author.role]?.(change, record, author));

/**
 * The record after a change. Deletes win, a repeated create changes nothing, and nothing else
 * creates. Stamps order the edits to a field; a phone keeps none, so there the newest edit shows.
 */
export function applyChange(record, change, { author, stamp = '' }) {
  const applies = change.op === 'create' ? !record : isLive(record);
  if (!applies) return record;
  return ENTITIES[change.entity].operations[change.op].apply(record, change, { author, stamp });
}
