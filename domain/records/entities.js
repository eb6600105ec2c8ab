import { diagnoses, identifications } from './analyses.js';
import { expenses, sales } from './books.js';
import { farms } from './farms.js';
import { harvests } from './harvests.js';
import { documents, leave, members, payItems } from './members.js';
import { palms } from './palms.js';
import { assignments, colleagues, tasks } from './tasks.js';
import { workEntries } from './workEntries.js';

const KINDS = {
  farms,
  palms,
  workEntries,
  harvests,
  sales,
  expenses,
  tasks,
  colleagues,
  members,
  payItems,
  documents,
  leave,
  assignments,
  identifications,
  diagnoses,
};

const USUAL = { may: {}, holdsFeed: false, staffOnly: false, nestedFields: [], pageSize: 300 };

/**
 * Every kind of record, by the name of its collection:
 * - `feedOf(holderId)`: the feed that it lives in; one that `holdsFeed` starts and ends that feed
 * - `operations`: the `shape` of each change to it, and what it does (`apply`)
 * - `may[role](change, record, author)`: what staff may do; an owner may do anything in their feeds
 * - `staffOnly`: a copy, which the owner's phone does not pull
 * - `nestedFields`: stored as JSON text, because Firestore refuses an array inside an array
 * - `pageSize`: how many records a pull asks for at once
 */
export const ENTITIES = Object.fromEntries(
  Object.entries(KINDS).map(([name, kind]) => [name, { ...USUAL, ...kind }]),
);

function convertNested(entity, source, convert) {
  const present = ENTITIES[entity].nestedFields.filter((field) => field in source);
  const converted = present.map((field) => [field, convert(source[field])]);
  return { ...source, ...Object.fromEntries(converted) };
}

export const toDocument = (entity, record) => convertNested(entity, record, JSON.stringify);

export const fromDocument = (entity, document) => convertNested(entity, document, JSON.parse);
