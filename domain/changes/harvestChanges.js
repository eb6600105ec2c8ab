import isEqual from 'fast-deep-equal';
import { MAX_OWN_SHARES } from '../limits.js';
import { countPalmSet, subtractPalmSets } from '../palms/palmSet.js';
import { kgOn, totalKg } from '../production/weights.js';
import { returningTo } from '../records/sharedRecord.js';
import { Refusal } from '../refusal.js';
import { addressOf, recordChanges } from './recordChanges.js';

// A `harvest` is one that the user saw: from `listHarvests`, or one palm's from `harvestsOfPalm`.

const changes = recordChanges('harvests');

const countOwn = ({ own = {} }) => Object.keys(own).length;

/** Takes `{ id, loggedAt, palms, kg, grade, date }`. The weight is a total, unless `per` is 'each'. */
export function logHarvest(farmId, { id, per, ...fields }) {
  return {
    changes: changes.create(farmId, id, { ...fields, kg: totalKg({ ...fields, per }) }),
    undo: changes.delete(farmId, id),
  };
}

/** Takes any of `{ palms, kg, per, grade, date }`, and sends only what differs from the harvest. */
export function correctHarvest(farmId, harvest, inputs) {
  const { id, palmId, kg, grade, date } = harvest;
  const seen = { kg, grade, date };
  const wanted = { ...harvest, ...inputs, kg: totalKg({ ...harvest, ...inputs }) };
  const { palms } = wanted;
  const differs = (field) =>
    wanted[field] !== seen[field] || (field === 'kg' && !isEqual(palms, harvest.palms));
  const changed = Object.keys(seen).filter(differs);
  if (changed.length === 0) return [];

  const fields = Object.fromEntries(changed.map((field) => [field, wanted[field]]));
  const edit = { ...addressOf('harvests', farmId, id), fields };
  if (!palmId) {
    const dropped = subtractPalmSets(harvest.palms, palms);
    return [{ ...edit, op: 'update', palms }, ...changes.detach(farmId, id, dropped)];
  }
  if (harvest.sharedBy && countOwn(harvest) >= MAX_OWN_SHARES) throw new Refusal('harvestFull');
  return [{ ...edit, op: 'separate', palmId, seen }];
}

export const deleteHarvest = (farmId, harvest) =>
  harvest.palmId || countOwn(harvest) > 0
    ? changes.detach(farmId, harvest.id, harvest.palms)
    : changes.delete(farmId, harvest.id);

/** A correction from a whole form. Palms that it brings back take their share in the harvest `newId`. */
export function restateHarvest(farmId, harvest, { per, ...inputs }, newId) {
  const whole = { ...inputs, kg: totalKg({ ...inputs, per }) };
  const returning = returningTo(harvest, whole.palms);
  if (countPalmSet(returning) === 0) return correctHarvest(farmId, harvest, whole);

  const partOn = (palms) => ({ ...whole, palms, kg: kgOn(whole, palms) });
  const staying = subtractPalmSets(whole.palms, returning);
  return [
    ...(countPalmSet(staying) > 0
      ? correctHarvest(farmId, harvest, partOn(staying))
      : deleteHarvest(farmId, harvest)),
    ...logHarvest(farmId, { id: newId, loggedAt: harvest.loggedAt, ...partOn(returning) }).changes,
  ];
}
