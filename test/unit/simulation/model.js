/**
 * The right outcome, worked out from what people did and in what order. It shares no code with the
 * app, and knows nothing of outboxes, stamps or clocks.
 */
export function createModel() {
  const entries = new Map();
  const deletions = new Set();
  const bulks = [];

  // Undoing an update brings back the value before it, which may itself have been undone meanwhile.
  function valuesAfter(bulk, number) {
    if (!bulk.undone) return [bulk.value];
    const earlier = bulk.before.get(number);
    const source = bulks.find(({ value }) => value === earlier);
    return [earlier, ...(source ? valuesAfter(source, number) : [])];
  }

  return {
    log: (id, numbers) => entries.set(id, { numbers, note: '' }),
    editNote: (id, note) => Object.assign(entries.get(id), { note }),

    /** Deletes from one palm, or with no number from all. Gives its undo. */
    delete(id, number) {
      const deletion = { id, number };
      deletions.add(deletion);
      return () => deletions.delete(deletion);
    },

    bulk(before, value) {
      const bulk = { before, value };
      bulks.push(bulk);
      return () => Object.assign(bulk, { undone: true });
    },

    workLog() {
      const isDeleted = (id, number) =>
        [...deletions].some(
          (deletion) => deletion.id === id && (deletion.number ?? number) === number,
        );
      const rows = [...entries].map(([id, { numbers, note }]) => [
        id,
        { note, numbers: numbers.filter((number) => !isDeleted(id, number)) },
      ]);
      return Object.fromEntries(rows.filter(([, { numbers }]) => numbers.length > 0));
    },

    rightNotes(number) {
      const last = bulks.findLast((bulk) => bulk.before.has(number));
      return last ? valuesAfter(last, number) : [''];
    },
  };
}
