import { rowOrder } from '../../../../domain/geometry/layout.js';
import { memoize } from '../../../../domain/memoize.js';
import { nextPalmNumber } from '../../../../domain/palms/grove.js';
import { palmId } from '../../../../domain/palms/ids.js';
import { expandRanges } from '../../../../domain/ranges.js';

const [REMOVED, IN_LINE, BY_HAND] = [0, -1, -2];

const numbersOfSaved = memoize((saved) => Int32Array.from(saved, (palm) => palm.number));

/** The first index of a span for which `isPast` holds, given that it holds for all after it. */
function firstPast({ first, last }, isPast) {
  let [low, high] = [first, last + 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Every palm's number by index, or 0 if it is removed. Saved palms keep theirs. New ones follow with
 * no gaps, grid by grid and row by row, with each palm placed by hand in the row where it stands.
 */
export function numberPlan(plan, grove, { saved, palms, spans, indexOf }, spots) {
  const numbers = new Int32Array(palms.length + plan.added.length).fill(IN_LINE);
  const placed = Object.keys(spots).map(Number);
  for (const index of placed) numbers[index] = BY_HAND;
  numbers.set(numbersOfSaved(saved));
  const removed = Object.entries(plan.removed)
    .flatMap(([id, ranges]) => expandRanges(ranges).map((index) => indexOf(palmId(id, index))))
    .filter((index) => index !== undefined);
  for (const index of removed) numbers[index] = REMOVED;

  const firstNumber = nextPalmNumber(grove);
  let next = firstNumber;
  const waiting = () => placed.filter((index) => numbers[index] === BY_HAND);

  for (const { id, layout, startCorner } of plan.grids.filter((grid) => grid.layout)) {
    const span = spans.get(id);
    const compare = rowOrder(layout, startCorner);
    const belongs = (index) =>
      index <= span.last || plan.added[index - palms.length]?.gridId === id;
    let at = span.first;
    const numberUpTo = (end) => {
      for (; at < end; at++) if (numbers[at] === IN_LINE) numbers[at] = next++;
    };
    for (const index of waiting()
      .filter(belongs)
      .sort((a, b) => compare(spots[a], spots[b]))) {
      numberUpTo(firstPast(span, (other) => compare(palms[other], spots[index]) > 0));
      numbers[index] = next++;
    }
    numberUpTo(span.last + 1);
  }
  for (const index of waiting()) numbers[index] = next++;

  return { numbers, count: numbers.length - removed.length, newCount: next - firstNumber };
}
