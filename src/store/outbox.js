import { holderOf } from '../../domain/feeds.js';

// The outbox is a list of writes. A write is what one tap saved: `{ id, updatedAt, after, items }`,
// where each item is `{ seq, change }`. The server's verdicts are kept beside it, by `seq`.

export const inSendingOrder = (writes) =>
  [...writes].sort((a, b) => a.items[0].seq - b.items[0].seq);

export function numberChanges({ writes, progress }, changes) {
  const lastSeq = Math.max(progress.answeredSeq, writes.at(-1)?.items.at(-1).seq ?? 0);
  return changes.map((change, index) => ({ seq: lastSeq + 1 + index, change }));
}

export const refusalOf = ({ progress }, { seq }) => progress.verdicts[seq]?.refused;

/** An accepted change has settled once the pulled records hold it. */
export const hasSettled = ({ progress, cursors }, { seq, change }) =>
  progress.verdicts[seq]?.revision <= cursors[change.feedId];

/** What is ready to send. Order matters, so nothing passes a write that may yet be undone. */
export function* unsentItems({ writes, progress, heldIds }) {
  for (const { id, items, ...times } of writes) {
    if (heldIds.includes(id)) return;
    for (const item of items) if (item.seq > progress.answeredSeq) yield { ...item, ...times };
  }
}

export function withVerdicts({ writes, progress }, answers) {
  const verdicts = { ...progress.verdicts };
  for (const { seq, ...verdict } of answers) verdicts[seq] = verdict;
  const queued = writes.flatMap((write) => write.items).filter(({ seq }) => seq in verdicts);
  return {
    ...progress,
    answeredSeq: Math.max(progress.answeredSeq, ...answers.map(({ seq }) => seq)),
    verdicts: Object.fromEntries(queued.map(({ seq }) => [seq, verdicts[seq]])),
  };
}

export const isRefused = (state, write) => write.items.every((item) => refusalOf(state, item));

/** What a change can lean on: its feed's holder, its record or planting, and those that it names. */
const needsOf = ({ feedId, id, fields }) => [
  holderOf(feedId),
  id.split('-')[0],
  fields?.assigneeId,
  ...Object.keys(fields?.palms ?? {}),
];

function creationsOf({ items }) {
  const creates = items.map((item) => item.change).filter(({ op }) => op === 'create');
  return creates.map(({ id }) => id.split('-')[0]);
}

/** A refused write, and the refused writes that make no sense without it. */
export function withDependents(state, writeId) {
  const created = new Set();
  return state.writes.filter((write) => {
    const leans = write.items.some(({ change }) => needsOf(change).some((id) => created.has(id)));
    if (!isRefused(state, write) || !(write.id === writeId || leans)) return false;
    for (const id of creationsOf(write)) created.add(id);
    return true;
  });
}
