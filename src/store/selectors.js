import { farmFeed, userFeed } from '../../domain/feeds.js';
import { memoize } from '../../domain/memoize.js';
import { isLive } from '../../domain/records/plainRecord.js';
import { isRefused, refusalOf } from './outbox.js';

const NO_RECORDS = new Map();

/** A collection's records, less its tombstones. */
export const listRecords = memoize((collection) => [...collection.values()].filter(isLive));

export const recordsIn = (feed, entity) => listRecords(feed[entity] ?? NO_RECORDS);

export const selectCollection = (state, feedId, entity) =>
  state.feeds[feedId]?.[entity] ?? NO_RECORDS;

export function selectRecord(state, feedId, entity, id) {
  const record = selectCollection(state, feedId, entity).get(id);
  return isLive(record) ? record : undefined;
}

const farmsIn = memoize((feeds) =>
  Object.values(feeds)
    .flatMap((feed) => recordsIn(feed, 'farms'))
    .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id)),
);

export const selectFarms = (state) => farmsIn(state.feeds);

export const selectFarm = (state, farmId) => selectRecord(state, farmFeed(farmId), 'farms', farmId);

/** Whether the server has heard of a farm yet. */
export const isUploaded = (state, farmId) => farmFeed(farmId) in state.cursors;

export const selectGrove = (state, farmId) => selectCollection(state, farmFeed(farmId), 'palms');

/** The photos that go with an account: all of an owner's, and of staff only those in their own feed. */
export function selectOwnPhotos({ account, feeds }) {
  const own =
    account.role === 'owner' ? Object.values(feeds) : [feeds[userFeed(account.uid)] ?? {}];
  const records = own.flatMap((feed) => Object.values(feed).flatMap(listRecords));
  return records.map((record) => record.photoPath).filter(Boolean);
}

const lastItemByRecord = memoize(
  (writes) => new Map(writes.flatMap(({ items }) => items.map((item) => [item.change.id, item]))),
);

/** 'pending' or 'refused' while a change to the record is in the outbox. */
export function selectUploadStatus(state, recordId) {
  if (!lastItemByRecord(state.writes).has(recordId)) return undefined;
  return selectRefusal(state, recordId) ? 'refused' : 'pending';
}

/** Why the server refused the last change to the record, if it did. */
export function selectRefusal(state, recordId) {
  const item = lastItemByRecord(state.writes).get(recordId);
  return item && refusalOf(state, item);
}

export const wasDeletedHere = (state, recordId) =>
  lastItemByRecord(state.writes).get(recordId)?.change.op === 'delete';

export const countRefused = (state) =>
  state.writes.filter((write) => isRefused(state, write)).length;

export const countPending = (state) => state.writes.length - countRefused(state);
