import { countPalmSet, subtractPalmSets } from '../palms/palmSet.js';
import { palmsOf, returningTo } from '../records/sharedRecord.js';
import { recordChanges } from './recordChanges.js';

export const workChanges = recordChanges('workEntries');

export const logWork = (farmId, { id, ...fields }) => ({
  changes: workChanges.create(farmId, id, fields),
  undo: workChanges.delete(farmId, id),
});

/** Gives the palms that a correction brings back an entry of their own. */
export function logWorkAgain(farmId, entry, inputs) {
  const palms = returningTo(entry, inputs.palms);
  if (countPalmSet(palms) === 0) return [];
  return logWork(farmId, { ...inputs, palms, loggedAt: entry.loggedAt }).changes;
}

/** Sends only the differences from the `entry` that the user saw, so others' removals still hold. */
export function correctWork(farmId, entry, { palms, ...fields }) {
  return [
    ...workChanges.attach(farmId, entry.id, subtractPalmSets(palms, entry.palms)),
    ...workChanges.detach(farmId, entry.id, subtractPalmSets(palmsOf(entry), palms)),
    ...workChanges.update(farmId, entry.id, fields),
  ];
}
