import { installOf } from '../changes/stamps.js';
import { columnOf, COLUMNS } from './block.js';
import { sharedColumn } from './columns.js';

const stampColumn = sharedColumn('');

// For each palm the server keeps the winning edit and the runner-up. An Undo then restores what the
// field would have held without the undone edit, even if the undoing phone never saw that value.

function put(layer, slot, value, stamp) {
  layer.values[slot] = value;
  layer.stamps[slot] = stamp;
}

function write({ winner, runnerUp }, slot, { value }, stamp) {
  if (stamp >= winner.stamps[slot]) {
    if (winner.stamps[slot]) put(runnerUp, slot, winner.values[slot], winner.stamps[slot]);
    put(winner, slot, value, stamp);
  } else if (stamp >= runnerUp.stamps[slot]) {
    put(runnerUp, slot, value, stamp);
  }
}

/** With no runner-up, the earlier `value` that the phone saw is the one to restore. */
function undo({ winner, runnerUp }, slot, { value, undoes }, stamp) {
  const isUndone = ({ values, stamps }) =>
    values[slot] === undoes && installOf(stamps[slot]) === installOf(stamp);
  if (isUndone(winner)) {
    put(winner, slot, runnerUp.stamps[slot] ? runnerUp.values[slot] : value, runnerUp.stamps[slot]);
    runnerUp.stamps[slot] = '';
  } else if (isUndone(runnerUp)) {
    runnerUp.values[slot] = value;
  }
}

/** The block after `edits` to one field, each `{ slots, value, undoes? }` with its slots listed. */
export function mergeColumn(block, field, edits, stamp) {
  const [column, { size }] = [COLUMNS[field], block];
  const [stamps, runnerUpStamps, runnerUpValues = block[field]] = block.stamps?.[field] ?? [];
  const winner = { values: [...columnOf(block, field)], stamps: stampColumn.unpack(stamps, size) };
  const runnerUp = {
    values: column.unpack(runnerUpValues, size),
    stamps: stampColumn.unpack(runnerUpStamps, size),
  };

  const layers = { winner, runnerUp };
  for (const edit of edits) {
    const merge = 'undoes' in edit ? undo : write;
    for (const slot of edit.slots) merge(layers, slot, edit, stamp);
  }

  const merged = { ...block, [field]: column.pack(winner.values) };
  if (!stamp) return merged;
  const history = [
    stampColumn.pack(winner.stamps),
    stampColumn.pack(runnerUp.stamps),
    column.pack(runnerUp.values),
  ];
  return { ...merged, stamps: { ...block.stamps, [field]: history } };
}
