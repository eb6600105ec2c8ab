import isEqual from 'fast-deep-equal';
import { latestRevision } from '../../domain/feeds.js';
import { ENTITIES, fromDocument } from '../../domain/records/entities.js';

/** Pages by revision, which is unique within a feed. Stamps matter only to the server. */
async function readNews(backend, feedId, entity, cursor) {
  const { pageSize } = ENTITIES[entity];
  const records = [];
  for (let after = cursor; ;) {
    const page = await backend.readPage({ feedId, entity, after, pageSize });
    for (const { stamps, revision, ...document } of page)
      records.push(fromDocument(entity, document));
    if (page.length < pageSize) return [entity, records];
    after = page.at(-1).revision;
  }
}

async function pullFeed(store, backend, feedId, revisions) {
  const cursor = store.getState().cursors[feedId] ?? 0;
  const changed = Object.keys(ENTITIES).filter((entity) => revisions[entity] > cursor);
  if (changed.length === 0) return;
  const news = await Promise.all(
    changed.map((entity) => readNews(backend, feedId, entity, cursor)),
  );
  await store.saveFeed(feedId, Object.fromEntries(news), latestRevision(revisions));
}

/** Brings the phone up to date. When nothing has changed, that is one read. */
export async function pull(store, { backend }) {
  const { uid } = store.getState().account;
  const { feeds, ...profile } = await backend.readUser(uid);
  const account = { ...profile, uid };
  if (!isEqual(account, store.getState().account)) await store.saveAccount(account);

  await store.keepOnlyFeeds(Object.keys(feeds));
  for (const [feedId, revisions] of Object.entries(feeds)) {
    await pullFeed(store, backend, feedId, revisions);
  }
  await store.trimOutbox();
  await store.markPulled();
}
