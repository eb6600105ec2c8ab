import { memoize } from '../memoize.js';
import { countRanges, expandRanges, rangesInclude, subtractRanges } from '../ranges.js';
import { numberColumn, positionColumn, sharedColumn } from './columns.js';
import { palmId, parseBlockId } from './ids.js';

export const COLUMNS = {
  number: numberColumn,
  position: positionColumn,
  variety: sharedColumn(null),
  plantedOn: sharedColumn(null),
  health: sharedColumn('healthy'),
  notes: sharedColumn(''),
};

const unpackedColumns = memoize(() => ({}));

/** One field of every palm in a block, by slot. A column is unpacked when first asked for. */
export function columnOf(block, field) {
  return (unpackedColumns(block)[field] ??= COLUMNS[field].unpack(block[field], block.size));
}

/** A removed palm keeps its slot, so that its history still has a number and a variety. */
export const standingSlots = memoize((block) =>
  expandRanges(subtractRanges([[0, block.size - 1]], block.removed)),
);

export const countStanding = (block) => block.size - countRanges(block.removed);

export function palmsAt(block, slots) {
  const { plantingId, firstIndex } = parseBlockId(block.id);
  const [number, position, variety, plantedOn, health, notes] = Object.keys(COLUMNS).map((field) =>
    columnOf(block, field),
  );
  return slots.map((slot) => ({
    id: palmId(plantingId, firstIndex + slot),
    number: number[slot],
    lat: position[slot].lat,
    lng: position[slot].lng,
    variety: variety[slot],
    plantedOn: plantedOn[slot],
    health: health[slot],
    notes: notes[slot],
    removed: rangesInclude(block.removed, slot),
  }));
}
