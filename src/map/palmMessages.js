// On a phone, whatever the map is told crosses a bridge as JSON. So palms go once, packed, and
// after that only what changed. Both sides know a palm by its index in that first list, and a palm
// added since by an index past its end.
//
// Edits are `{ spots, numbers }`: the positions of palms placed by hand, by index, and every palm's
// number, which is 0 once it is removed.
import {
  groupSlots,
  numberColumn,
  positionColumn,
  sharedColumn,
} from '../../domain/palms/columns.js';
import { appendToRanges, expandRanges } from '../../domain/ranges.js';

const USUAL_MARK = 'lime';
const markColumn = sharedColumn(USUAL_MARK);

export const packPalms = (palms, markOf = () => USUAL_MARK) => ({
  count: palms.length,
  numbers: numberColumn.pack(palms.map((palm) => palm.number)),
  positions: positionColumn.pack(palms),
  marks: markColumn.pack(palms.map(markOf)),
});

export function unpackPalms({ count, numbers, positions, marks }) {
  const numberAt = numberColumn.unpack(numbers, count);
  const markAt = markColumn.unpack(marks, count);
  return positionColumn.unpack(positions, count).map((home, index) => ({
    index,
    number: numberAt[index],
    mark: markAt[index],
    lat: home.lat,
    lng: home.lng,
    home,
  }));
}

export const unedited = (palms) => ({
  spots: {},
  numbers: Int32Array.from(palms, (palm) => palm.number),
});

/** One palm can renumber thousands, but all by the same amount: `[first, last, by]`. */
function changedNumbers(before, after) {
  const [gone, arrived, shifts] = [[], [], []];
  let run = [0, 0, 0];
  for (let index = 0; index < Math.max(before.length, after.length); index++) {
    const was = before[index] ?? 0;
    const is = after[index] ?? 0;
    if (was && is) {
      if (is - was !== run[2]) shifts.push((run = [index, index, is - was]));
      run[1] = index;
    } else if (was) appendToRanges(gone, index);
    else if (is) arrived.push(index);
  }
  return {
    gone,
    arrived: groupSlots(arrived, (index) => after[index] - index),
    shifts: shifts.filter(([, , by]) => by !== 0),
  };
}

/** An undone move goes home. */
function changedSpots(palms, before, after) {
  return Object.keys({ ...before, ...after })
    .filter((index) => before[index] !== after[index] && (after[index] ?? palms[index]))
    .map((index) => {
      const { lat, lng } = after[index] ?? palms[index];
      return { index: Number(index), lat, lng };
    });
}

/** What turns one state of edits into another, or null if they are the same. */
export function packChanges(palms, before, after) {
  const changes = {
    moves: changedSpots(palms, before.spots, after.spots),
    ...changedNumbers(before.numbers, after.numbers),
  };
  return Object.values(changes).some((list) => list.length > 0) ? changes : null;
}

/** Changes unpacked palms in place. Gives the indexes of those that moved, came or went. */
export function applyChanges(palms, { moves, gone, arrived, shifts }) {
  const touched = [];
  function set(index, fields) {
    Object.assign((palms[index] ??= { index, number: 0, mark: USUAL_MARK }), fields);
    touched.push(index);
  }
  for (const [first, last, by] of shifts) {
    for (const palm of palms.slice(first, last + 1)) if (palm.number) palm.number += by;
  }
  for (const { index, ...position } of moves) set(index, position);
  for (const index of expandRanges(gone)) set(index, { number: 0 });
  for (const [offset, ranges] of arrived) {
    for (const index of expandRanges(ranges)) set(index, { number: index + offset });
  }
  return touched;
}
