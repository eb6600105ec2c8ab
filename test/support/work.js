import { logWork, workChanges } from '../../domain/changes/workChanges.js';
import { farmFeed } from '../../domain/feeds.js';
import { numbersOf } from '../../domain/palms/numberRanges.js';
import { byNumbers, selectPalms } from '../../domain/palms/selection.js';
import { expandRanges } from '../../domain/ranges.js';
import { palmsOf } from '../../domain/records/sharedRecord.js';
import { listRecords, selectCollection } from '../../src/store/selectors.js';
import { newId } from './headlessPhone.js';

export const palmsNumbered = (phone, farmId, numbers) =>
  selectPalms(phone.grove(farmId), byNumbers(String(numbers))).palms;

export async function logOn(phone, farmId, numbers, fields) {
  const entry = {
    id: newId(),
    type: 'pruning',
    date: '2026-01-05',
    note: '',
    loggedAt: 0,
    ...fields,
  };
  await phone.write(
    logWork(farmId, { ...entry, palms: palmsNumbered(phone, farmId, numbers) }).changes,
  );
  return entry.id;
}

export const deleteFrom = (phone, farmId, entryId, numbers, options) =>
  phone.write(workChanges.detach(farmId, entryId, palmsNumbered(phone, farmId, numbers)), options);

/** The work log as a phone shows it: `{ [entryId]: { note, numbers } }`. */
export function workLogOf(phone, farmId) {
  const entries = listRecords(selectCollection(phone.state(), farmFeed(farmId), 'workEntries'));
  const numbersIn = (entry) => expandRanges(numbersOf(phone.grove(farmId), palmsOf(entry)));
  return Object.fromEntries(
    entries.map((entry) => [entry.id, { note: entry.note, numbers: numbersIn(entry) }]),
  );
}
