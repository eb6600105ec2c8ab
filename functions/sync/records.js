import { isDeepStrictEqual } from 'node:util';
import { latestRevision, PATH } from '../../domain/feeds.js';
import { fromDocument, toDocument } from '../../domain/records/entities.js';

// Reads and writes of feeds within a workspace. A record's address is `{ feedId, entity, id }`.

/** A feed's head document says who reads it and how far it has come. */
export const newHead = (ownerId) => ({
  ownerId,
  readers: [ownerId],
  revisions: {},
  deleted: false,
});

export const readHead = (workspace, feedId) => workspace.get(PATH.feed(feedId));

export async function editUser(workspace, uid, edit) {
  workspace.put(PATH.user(uid), edit(await workspace.get(PATH.user(uid))));
}

/** Each reader's own document lists their feeds, so that one read tells a phone what is new. */
export async function writeHead(workspace, feedId, head) {
  const earlierReaders = (await readHead(workspace, feedId))?.readers ?? [];
  workspace.put(PATH.feed(feedId), head);
  for (const uid of new Set([...earlierReaders, ...head.readers])) {
    await editUser(workspace, uid, (user) => {
      const feeds = { ...user.feeds, [feedId]: head.revisions };
      if (head.deleted || !head.readers.includes(uid)) delete feeds[feedId];
      return { ...user, feeds };
    });
  }
}

export async function setReader(workspace, feedId, uid, reads) {
  const head = await readHead(workspace, feedId);
  if (head.readers.includes(uid) === reads) return;
  const readers = reads ? [...head.readers, uid] : head.readers.filter((other) => other !== uid);
  await writeHead(workspace, feedId, { ...head, readers });
}

export async function readRecord(workspace, address) {
  const document = await workspace.get(PATH.record(address));
  return document && fromDocument(address.entity, document);
}

export async function listRecords(workspace, feedId, entity, equalities) {
  const documents = await workspace.list(PATH.collection(feedId, entity), equalities);
  return documents
    .filter((document) => !document.deleted)
    .map((document) => fromDocument(entity, document));
}

/** Stores a record at its feed's next revision. Pass the `head` if it is new or has other changes. */
export async function writeRecord(workspace, address, record, head) {
  const { feedId, entity } = address;
  const { revisions, ...rest } = head ?? (await readHead(workspace, feedId));
  const revision = latestRevision(revisions) + 1;
  workspace.put(PATH.record(address), { ...toDocument(entity, record), revision });
  await writeHead(workspace, feedId, { ...rest, revisions: { ...revisions, [entity]: revision } });
}

/** Stores a copy that the server derives, unless it is already so. */
export async function writeCopy(workspace, address, copy) {
  const { revision, ...stored } = (await readRecord(workspace, address)) ?? {};
  if (!isDeepStrictEqual(stored, copy)) await writeRecord(workspace, address, copy);
}
