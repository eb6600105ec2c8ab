// On a phone, whatever the map is told crosses a bridge as JSON. So palms go once, packed, and
// after that only the ones that moved. Both sides know a palm by its index in that first list.
import { numberColumn, positionColumn } from '../../domain/palms/columns.js';

export const packPalms = (palms) => ({
  count: palms.length,
  numbers: numberColumn.pack(palms.map((palm) => palm.number)),
  positions: positionColumn.pack(palms),
});

export function unpackPalms({ count, numbers, positions }) {
  const numberAt = numberColumn.unpack(numbers, count);
  return positionColumn
    .unpack(positions, count)
    .map(({ lat, lng }, index) => ({ index, number: numberAt[index], lat, lng }));
}

/** What changed between two sets of moves, `{ [index]: position }`. An undone move goes home. */
export function changedMoves(palms, before, after) {
  return Object.keys({ ...before, ...after })
    .filter((index) => before[index] !== after[index])
    .map((index) => {
      const { lat, lng } = after[index] ?? palms[index];
      return { index: Number(index), lat, lng };
    });
}
