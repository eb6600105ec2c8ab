import pLimit from 'p-limit';
import { latestRevision } from '../../domain/feeds.js';
import { ENTITIES, fromDocument } from '../../domain/records/entities.js';
import { followAccount } from './followAccount.js';

const FEEDS_AT_ONCE = 6;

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
  const { cursors, account } = store.getState();
  const cursor = cursors[feedId] ?? 0;
  if (latestRevision(revisions) <= cursor) return;
  const isWanted = (entity) => !(ENTITIES[entity].staffOnly && account.role === 'owner');
  const changed = Object.keys(ENTITIES).filter(
    (entity) => revisions[entity] > cursor && isWanted(entity),
  );
  const news = await Promise.all(
    changed.map((entity) => readNews(backend, feedId, entity, cursor)),
  );
  await store.saveFeed(feedId, Object.fromEntries(news), latestRevision(revisions));
}

/** Brings the phone up to date. When nothing has changed, that is one read. */
export async function pull(store, services) {
  const { backend } = services;
  const { uid } = store.getState().account;
  const { feeds, ...profile } = await backend.readUser(uid);
  await followAccount(store, services, { ...profile, uid });

  await store.keepOnlyFeeds(Object.keys(feeds));
  const inTurn = pLimit(FEEDS_AT_ONCE);
  const pulls = Object.entries(feeds).map((feed) => inTurn(pullFeed, store, backend, ...feed));
  // None may still be running when a failure ends the round, or it could overwrite a later pull.
  await Promise.allSettled(pulls);
  await Promise.all(pulls);
  await store.trimOutbox();
  await store.markPulled();
}
