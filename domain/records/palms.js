import { farmFeed } from '../feeds.js';
import { columnOf } from '../palms/block.js';
import { BLOCK_SIZE } from '../palms/ids.js';
import { mergeColumn } from '../palms/mergeColumn.js';
import { expandRanges, mergeRanges, subtractRanges } from '../ranges.js';
import { PALM_SHAPES } from './palmShapes.js';

const SUPERVISOR_FIELDS = ['variety', 'plantedOn', 'health', 'notes'];

const slotsWithin = (block, slots) => subtractRanges(slots, [[block.size, BLOCK_SIZE]]);

function createBlock(_absent, { id, fields }) {
  const { size, number, position } = fields;
  const topNumber = Math.max(...columnOf(fields, 'number'));
  return { id, size, number, position, topNumber, removed: [] };
}

function editBlock(block, { edits }, { stamp }) {
  const listed = edits.map((edit) => ({
    ...edit,
    slots: expandRanges(slotsWithin(block, edit.slots)),
  }));
  const editsOf = (field) => listed.filter((edit) => edit.field === field);
  const fields = [...new Set(edits.map((edit) => edit.field))];
  const edited = fields.reduce(
    (merged, field) => mergeColumn(merged, field, editsOf(field), stamp),
    block,
  );
  if (!fields.includes('number')) return edited;
  return { ...edited, topNumber: Math.max(block.topNumber, ...columnOf(edited, 'number')) };
}

function removeSlots(block, { slots }) {
  return { ...block, removed: mergeRanges([...block.removed, ...slotsWithin(block, slots)]) };
}

export const palms = {
  feedOf: farmFeed,
  operations: {
    create: { shape: PALM_SHAPES.create, apply: createBlock },
    update: { shape: PALM_SHAPES.update, apply: editBlock },
    delete: { shape: PALM_SHAPES.delete, apply: removeSlots },
  },
  may: {
    supervisor: ({ op, edits }) =>
      op === 'update' && edits.every(({ field }) => SUPERVISOR_FIELDS.includes(field)),
  },
  nestedFields: ['removed'],
  pageSize: 20,
};
