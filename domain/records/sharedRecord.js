import { number } from 'yup';
import { farmFeed } from '../feeds.js';
import { memoize } from '../memoize.js';
import { parsePalmId } from '../palms/ids.js';
import {
  countPalmSet,
  intersectPalmSets,
  isPalmSet,
  palmSetHas,
  subtractPalmSets,
  unitePalmSets,
} from '../palms/palmSet.js';
import { satisfying } from '../schemas.js';
import { plainOperations } from './plainRecord.js';

// A shared record keeps two sets that only grow: the `palms` that it was recorded on, and those
// `detached` since. So removals made on different phones all hold, in whatever order they arrive.

export const palmSetSchema = satisfying(isPalmSet).required();

/** The palms that still have the record. */
export const palmsOf = memoize(({ palms, detached = {} }) => subtractPalmSets(palms, detached));

export const countPalmsOf = (record) => countPalmSet(palmsOf(record));

/** Those of the `palms` that the record was deleted from. Only a new record can cover them again. */
export const returningTo = ({ detached = {} }, palms) => intersectPalmSets(palms, detached);

/** Such a new record keeps the first one's `loggedAt`, by which the parts of one logging are known. */
export function palmsOnOtherParts(records, record) {
  const parts = records.filter(
    ({ id, loggedAt }) => loggedAt === record.loggedAt && id !== record.id,
  );
  const covered = parts.reduce((palms, part) => unitePalmSets(palms, palmsOf(part)), {});
  return subtractPalmSets(covered, palmsOf(record));
}

export function recordsOnPalm(records, palmId) {
  const palm = parsePalmId(palmId);
  return records.filter(
    ({ palms, detached }) => palmSetHas(palms, palm) && !(detached && palmSetHas(detached, palm)),
  );
}

export function newestFirst(records) {
  const byDay = (a, b) => (a.date === b.date ? b.loggedAt - a.loggedAt : a.date < b.date ? 1 : -1);
  return [...records].sort(byDay);
}

export const isOwnRecord = ({ op }, record, { uid }) => op === 'create' || record?.byUserId === uid;

/** An entity whose records are logged on a set of palms, and are their author's or the owner's to change. */
export function sharedEntity(editable) {
  const plain = plainOperations({
    editable,
    fixed: { palms: palmSetSchema, loggedAt: number().integer().required() },
  });
  const createSigned = (absent, change, context) => ({
    ...plain.create.apply(absent, change, context),
    byName: context.author.name ?? null,
  });
  return {
    feedOf: farmFeed,
    operations: {
      ...plain,
      create: { ...plain.create, apply: createSigned },
    },
    may: { supervisor: isOwnRecord },
    nestedFields: ['palms', 'detached'],
  };
}
