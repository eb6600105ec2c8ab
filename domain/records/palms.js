import { columnOf, COLUMNS } from '../palms/block.js';
import { sharedColumn } from '../palms/columns.js';
import { BLOCK_SIZE } from '../palms/ids.js';
import { expandRanges, mergeRanges, subtractRanges } from '../ranges.js';
import { PALM_SHAPES } from './palmShapes.js';

const SUPERVISOR_FIELDS = ['variety', 'plantedOn', 'health', 'notes'];

const stampColumn = sharedColumn('');

const slotsWithin = (block, slots) => subtractRanges(slots, [[block.size, BLOCK_SIZE]]);

function createBlock(_absent, { id, fields }) {
  const { size, number, position } = fields;
  const topNumber = Math.max(...columnOf(fields, 'number'));
  return { id, size, number, position, topNumber, removed: [] };
}

/** Last write wins for each palm. An edit with `undoes` changes only palms that hold that value. */
function editColumn(block, field, edits, stamp) {
  const values = [...columnOf(block, field)];
  const stamps = stampColumn.unpack(block.stamps?.[field], block.size);
  for (const edit of edits) {
    for (const slot of expandRanges(slotsWithin(block, edit.slots))) {
      if ('undoes' in edit) {
        // The stamp stays, so that an edit made since on an offline phone still wins when it comes.
        if (values[slot] === edit.undoes) values[slot] = edit.value;
      } else if (stamp >= stamps[slot]) {
        values[slot] = edit.value;
        stamps[slot] = stamp;
      }
    }
  }
  return {
    ...block,
    [field]: COLUMNS[field].pack(values),
    stamps: { ...block.stamps, [field]: stampColumn.pack(stamps) },
    topNumber: field === 'number' ? Math.max(block.topNumber, ...values) : block.topNumber,
  };
}

function editBlock(block, { edits }, { stamp }) {
  const editsOf = (field) => edits.filter((edit) => edit.field === field);
  const fields = [...new Set(edits.map((edit) => edit.field))];
  return fields.reduce((edited, field) => editColumn(edited, field, editsOf(field), stamp), block);
}

function removeSlots(block, { slots }) {
  return { ...block, removed: mergeRanges([...block.removed, ...slotsWithin(block, slots)]) };
}

export const palms = {
  operations: {
    create: { shape: PALM_SHAPES.create, apply: createBlock },
    update: { shape: PALM_SHAPES.update, apply: editBlock },
    delete: { shape: PALM_SHAPES.delete, apply: removeSlots },
  },
  supervisorMay: ({ op, edits }) =>
    op === 'update' && edits.every(({ field }) => SUPERVISOR_FIELDS.includes(field)),
  nestedFields: ['removed'],
  pageSize: 20,
};
