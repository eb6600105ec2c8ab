/**
 * The right outcome, worked out from what people did and in what order. It shares no code with the
 * app, and knows nothing of outboxes, stamps or clocks.
 */
export function createModel() {
  const entries = new Map();
  const deletions = new Set();
  const bulks = [];

  return {
    log: (id, numbers) => entries.set(id, { logged: numbers, added: [], note: '' }),
    add: (id, numbers) => entries.get(id).added.push(...numbers),
    editNote: (id, note) => Object.assign(entries.get(id), { note }),

    /** Deletes from one palm, or with no number from all. Gives its undo. */
    delete(id, number) {
      const deletion = { id, number };
      deletions.add(deletion);
      return () => deletions.delete(deletion);
    },

    bulk(bulk) {
      bulks.push(bulk);
      return () => Object.assign(bulk, { undone: true });
    },

    /** An entry that lost all its first palms while another phone added more may have gone, as `found`. */
    workLog(found) {
      const isDeleted = (id, number) =>
        [...deletions].some(
          (deletion) => deletion.id === id && (deletion.number ?? number) === number,
        );
      const mayStand = ([id, { logged }]) =>
        id in found || !logged.every((number) => isDeleted(id, number));
      const rows = [...entries].filter(mayStand).map(([id, { logged, added, note }]) => {
        const numbers = [...new Set([...logged, ...added])].sort();
        return [id, { note, numbers: numbers.filter((number) => !isDeleted(id, number)) }];
      });
      return Object.fromEntries(rows.filter(([, { numbers }]) => numbers.length > 0));
    },

    /** The last update that stands. Once several phones have undone later ones, phones need only agree. */
    rightNotes(number) {
      const updates = [{ value: '' }, ...bulks.filter(({ numbers }) => numbers.includes(number))];
      const standing = updates.findLastIndex(({ undone }) => !undone);
      const undoers = new Set(updates.slice(standing + 1).map(({ by }) => by));
      return (undoers.size > 1 ? updates : [updates[standing]]).map(({ value }) => value);
    },
  };
}
