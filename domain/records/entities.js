import { farms } from './farms.js';
import { palms } from './palms.js';
import { workEntries } from './workEntries.js';

/**
 * Every kind of record, by the name of its collection:
 * - `operations`: the `shape` of each change to it, and what it does (`apply`)
 * - `supervisorMay(change, record, uid)`: an owner may make any change to their own farm
 * - `nestedFields`: stored as JSON text, because Firestore refuses an array inside an array
 * - `pageSize`: how many records a pull asks for at once
 */
export const ENTITIES = { farms, palms, workEntries };

function convertNested(entity, source, convert) {
  const present = ENTITIES[entity].nestedFields.filter((field) => field in source);
  const converted = present.map((field) => [field, convert(source[field])]);
  return { ...source, ...Object.fromEntries(converted) };
}

export const toDocument = (entity, record) => convertNested(entity, record, JSON.stringify);

export const fromDocument = (entity, document) => convertNested(entity, document, JSON.parse);
