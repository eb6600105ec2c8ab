// Where each part of a user's data lies on their disk. docs/formats.md describes the values.

const CHUNKS_PER_COLLECTION = 32;

export const writeName = (write) => `outbox/${write.id}`;
export const draftName = (name) => `drafts/${name}`;
export const feedFolder = (feedId) => `feeds/${feedId}`;

function chunkOf(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1)
    hash = (hash * 10 + id.charCodeAt(index)) % 997;
  return hash % CHUNKS_PER_COLLECTION;
}

/** `[[name, records], …]` for just those chunks of a collection that hold a changed record. */
export function chunksHolding(feedId, entity, collection, changed) {
  const chunks = new Map(changed.map((record) => [chunkOf(record.id), []]));
  for (const record of collection.values()) chunks.get(chunkOf(record.id))?.push(record);
  return [...chunks].map(([chunk, records]) => [
    `${feedFolder(feedId)}/${entity}/${chunk}`,
    records,
  ]);
}

export async function loadSaved(disk) {
  const saved = { pulled: {}, cursors: {}, hasPulled: false, writes: [], drafts: {} };
  for (const [name, value] of await disk.readAll()) {
    const [folder, ...path] = name.split('/');
    if (folder === 'feeds') {
      const [feedId, entity] = path;
      const collection = ((saved.pulled[feedId] ??= {})[entity] ??= new Map());
      for (const record of value) collection.set(record.id, record);
    } else if (folder === 'outbox') saved.writes.push(value);
    else if (folder === 'drafts') saved.drafts[path.join('/')] = value;
    else saved[name] = value;
  }
  return saved;
}
