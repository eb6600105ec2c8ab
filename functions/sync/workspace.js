/** The documents that one transaction has read, with its own edits on top, to be written at its end. */
export function createWorkspace(readAll) {
  const documents = new Map();
  const edited = new Set();
  return {
    async load(paths) {
      const unread = [...new Set(paths)].filter((path) => !documents.has(path));
      if (unread.length === 0) return;
      const found = await readAll(unread);
      unread.forEach((path, index) => documents.set(path, found[index]));
    },
    get: (path) => documents.get(path),
    put(path, document) {
      documents.set(path, document);
      edited.add(path);
    },
    edits: () => [...edited].map((path) => [path, documents.get(path)]),
  };
}
