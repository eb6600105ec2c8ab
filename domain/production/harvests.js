import { memoize } from '../memoize.js';
import { countPalmSet, palmSetOf, subtractPalmSets, unitePalmSets } from '../palms/palmSet.js';
import { recordsOnPalm } from '../records/sharedRecord.js';
import { kgOn } from './weights.js';

/** The palms that no longer share in a record's weight: those deleted from it, or edited alone. */
const palmsApart = ({ detached = {}, own = {} }) =>
  unitePalmSets(detached, palmSetOf(Object.keys(own)));

const partsOf = memoize((record) => {
  const palms = subtractPalmSets(record.palms, palmsApart(record));
  const group = countPalmSet(palms) > 0 ? [{ ...record, palms, kg: kgOn(record, palms) }] : [];
  const alone = Object.entries(record.own ?? {}).map(([palmId, fields]) => ({
    ...record,
    ...fields,
    palmId,
    palms: palmSetOf([palmId]),
  }));
  return [...group, ...alone];
});

/**
 * A record as the harvests that people see, each `{ id, palms, kg, grade, date }`: what is left of its
 * group, and one with a `palmId` for each palm that was edited alone.
 */
export const harvestsIn = (record) => (record.detached || record.own ? partsOf(record) : [record]);

export const listHarvests = memoize((records) => records.flatMap(harvestsIn));

/** One palm's part of a harvest. To correct or delete it changes that palm only. */
function shareOfPalm(harvest, palmId) {
  const sharedBy = countPalmSet(harvest.palms);
  if (sharedBy === 1) return harvest;
  const palms = palmSetOf([palmId]);
  return { ...harvest, palmId, palms, sharedBy, kg: kgOn(harvest, palms) };
}

export const harvestsOfPalm = (harvests, palmId) =>
  recordsOnPalm(harvests, palmId).map((harvest) => shareOfPalm(harvest, palmId));

/** What is left of a record's group, or with a `palmId`, that palm's part. */
export const findHarvest = (record, palmId) =>
  palmId ? harvestsOfPalm(harvestsIn(record), palmId)[0] : harvestsIn(record)[0];

/** Takes the records by id, tombstones and all. */
export const lastLogged = memoize((collection) => {
  let last;
  collection.forEach((record) => {
    if (!record.deleted && !(last?.loggedAt >= record.loggedAt)) last = record;
  });
  return last && harvestsIn(last)[0];
});
