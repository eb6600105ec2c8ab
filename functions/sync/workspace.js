/**
 * The documents that one transaction has read, with its own edits on top, to be written at its end.
 * The `source` has `readAll(paths)` and `query(collection, equalities)`.
 */
export function createWorkspace(source, now) {
  const documents = new Map();
  const edited = new Set();

  async function load(paths) {
    const unread = [...new Set(paths)].filter((path) => !documents.has(path));
    if (unread.length === 0) return;
    const found = await source.readAll(unread);
    unread.forEach((path, index) => documents.set(path, found[index]));
  }

  return {
    now,
    load,
    async get(path) {
      await load([path]);
      return documents.get(path);
    },
    async list(collection, equalities = {}) {
      for (const [path, document] of await source.query(collection, equalities)) {
        if (!documents.has(path)) documents.set(path, document);
      }
      const matches = (document) =>
        document && Object.entries(equalities).every(([field, value]) => document[field] === value);
      const inCollection = [...documents].filter(([path]) => path.startsWith(`${collection}/`));
      return inCollection.map(([, document]) => document).filter(matches);
    },
    put(path, document) {
      documents.set(path, document);
      edited.add(path);
    },
    edits: () => [...edited].map((path) => [path, documents.get(path)]),
  };
}
