import { createWorkspace } from './workspace.js';

const sourceOf = (db, transaction) => ({
  async readAll(paths) {
    const snapshots = await transaction.getAll(...paths.map((path) => db.doc(path)));
    return snapshots.map((snapshot) => snapshot.data());
  },
  async query(collection, equalities) {
    const narrow = (query, [field, value]) => query.where(field, '==', value);
    const { docs } = await transaction.get(
      Object.entries(equalities).reduce(narrow, db.collection(collection)),
    );
    return docs.map((snapshot) => [snapshot.ref.path, snapshot.data()]);
  },
});

/** Runs `work(workspace)` and commits its edits, all or none. */
export function inTransaction({ db, clock }, work) {
  return db.runTransaction(async (transaction) => {
    const workspace = createWorkspace(sourceOf(db, transaction), clock.now());
    const result = await work(workspace);
    for (const [path, document] of workspace.edits()) transaction.set(db.doc(path), document);
    return result;
  });
}
