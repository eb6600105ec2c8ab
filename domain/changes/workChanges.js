import { countPalmSet, subtractPalmSets } from '../palms/palmSet.js';
import { palmsOf } from '../records/sharedRecord.js';
import { recordChanges } from './recordChanges.js';

export const workChanges = recordChanges('workEntries');

export const logWork = (farmId, { id, ...fields }) => ({
  changes: workChanges.create(farmId, id, fields),
  undo: workChanges.delete(farmId, id),
});

/**
 * An entry's palms can only become fewer, which is why no edit can bring a deleted one back. So palms
 * that a correction adds get an entry of their own, with the `twin`'s id and time.
 */
export function correctWork(farmId, entry, { palms, ...fields }, twin) {
  const { type, date, note } = { ...entry, ...fields };
  const added = subtractPalmSets(palms, palmsOf(entry));
  return [
    ...(countPalmSet(added) > 0
      ? logWork(farmId, { ...twin, type, date, note, palms: added }).changes
      : []),
    ...workChanges.detach(farmId, entry.id, subtractPalmSets(palmsOf(entry), palms)),
    ...workChanges.update(farmId, entry.id, fields),
  ];
}
