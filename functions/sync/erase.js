import { PATH } from '../../domain/feeds.js';

/** Deletes the records of a feed whose head says that it has ended. */
export async function eraseIfEnded(db, feedId) {
  const head = await db.doc(PATH.feed(feedId)).get();
  if (!head.get('deleted')) return;
  for (const collection of await head.ref.listCollections()) await db.recursiveDelete(collection);
}
