import { countRanges, subtractRanges } from '../ranges.js';

const isDeletion = ({ op }) => op === 'delete' || op === 'detach';

const anyPair = (these, those, test) => these.some((a) => those.some((b) => test(a, b)));

const setSameCell = (a, b) =>
  a.field === b.field && countRanges(subtractRanges(a.slots, b.slots)) < countRanges(a.slots);

function meet(a, b) {
  if (a.id !== b.id || [a, b].every(isDeletion)) return false;
  return a.edits && b.edits ? anyPair(a.edits, b.edits, setSameCell) : true;
}

/** Whether `earlier` changes can no longer be undone alone. Deletions can be, in any order. */
export const buildsOn = (changes, earlier) => anyPair(changes, earlier, meet);
