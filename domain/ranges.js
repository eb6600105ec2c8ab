// A set of whole numbers as sorted, separate `[first, last]` pairs: 1–3 and 7 is [[1, 3], [7, 7]].

/** Sorts pairs, and joins those that touch or overlap. */
export function mergeRanges(pairs) {
  const merged = [];
  for (const [first, last] of [...pairs].sort((a, b) => a[0] - b[0])) {
    const previous = merged[merged.length - 1];
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else merged.push([first, last]);
  }
  return merged;
}

/** Adds a number that is not below any already there. Changes `ranges`. */
export function appendToRanges(ranges, number) {
  const previous = ranges[ranges.length - 1];
  if (previous && number <= previous[1] + 1) previous[1] = number;
  else ranges.push([number, number]);
}

export function rangesOf(numbers) {
  const ranges = [];
  for (const number of Int32Array.from(numbers).sort()) appendToRanges(ranges, number);
  return ranges;
}

export function expandRanges(ranges) {
  const numbers = [];
  for (const [first, last] of ranges) {
    for (let number = first; number <= last; number += 1) numbers.push(number);
  }
  return numbers;
}

export const countRanges = (ranges) =>
  ranges.reduce((count, [first, last]) => count + last - first + 1, 0);

export function rangesInclude(ranges, number) {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ranges[middle][1] < number) low = middle + 1;
    else high = middle;
  }
  return low < ranges.length && ranges[low][0] <= number;
}

export function subtractRanges(ranges, cuts) {
  const kept = [];
  let next = 0;
  for (const [first, last] of ranges) {
    let from = first;
    while (next < cuts.length && cuts[next][0] <= last) {
      const [cutFirst, cutLast] = cuts[next];
      if (cutFirst > from) kept.push([from, cutFirst - 1]);
      from = Math.max(from, cutLast + 1);
      if (cutLast > last) break;
      next += 1;
    }
    if (from <= last) kept.push([from, last]);
  }
  return kept;
}

/** Whether a value from outside is a set, not empty, of numbers from 0 up to but not `limit`. */
export function areRanges(value, limit) {
  const isRange = (pair, index) =>
    Array.isArray(pair) &&
    pair.length === 2 &&
    pair.every(Number.isInteger) &&
    pair[0] > (index === 0 ? -1 : value[index - 1][1]) &&
    pair[0] <= pair[1] &&
    pair[1] < limit;
  return Array.isArray(value) && value.length > 0 && value.every(isRange);
}
