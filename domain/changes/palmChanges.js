import { farmFeed } from '../feeds.js';
import { columnOf, COLUMNS } from '../palms/block.js';
import { groupSlots } from '../palms/columns.js';
import { nextPalmNumber } from '../palms/grove.js';
import { BLOCK_SIZE, blockIdAt, parsePalmId } from '../palms/ids.js';
import { slotsByBlock } from '../palms/palmSet.js';
import { idOfHit, repeatedNumbers } from '../palms/scan.js';
import { expandRanges } from '../ranges.js';

// As many as fit in one write. The owner is asked again about any others.
const MOST_RENUMBERED = 10000;

function change(farmId, op, blockId, body) {
  return { feedId: farmFeed(farmId), entity: 'palms', op, id: blockId, ...body };
}

/** Saves new palms, `[{ number, lat, lng }]`, as one planting under a fresh random id. */
export function plantPalms(farmId, plantingId, palms) {
  return Array.from({ length: Math.ceil(palms.length / BLOCK_SIZE) }, (_, blockIndex) => {
    const firstIndex = blockIndex * BLOCK_SIZE;
    const members = palms.slice(firstIndex, firstIndex + BLOCK_SIZE);
    const fields = {
      plantingSize: palms.length,
      size: members.length,
      number: COLUMNS.number.pack(members.map((palm) => palm.number)),
      position: COLUMNS.position.pack(members),
    };
    return change(farmId, 'create', blockIdAt(plantingId, firstIndex), { fields });
  });
}

/** Gives each palm its own values: `[{ id, position: { lat, lng } }, { id, number, health }]`. */
export function editPalms(farmId, palms) {
  const editsByBlock = {};
  for (const { id, ...fields } of palms) {
    const { blockId, slot } = parsePalmId(id);
    for (const [field, value] of Object.entries(fields)) {
      (editsByBlock[blockId] ??= []).push({ field, slots: [[slot, slot]], value });
    }
  }
  return Object.entries(editsByBlock).map(([id, edits]) => change(farmId, 'update', id, { edits }));
}

export const removePalms = (farmId, palmSet) =>
  slotsByBlock(palmSet).map(([id, slots]) => change(farmId, 'delete', id, { slots }));

/**
 * Sets fields on many palms. Gives the `changes`, and the `undo` that restores each palm's own
 * earlier value wherever nobody has changed it since.
 */
export function setOnPalms(farmId, grove, palmSet, fields) {
  const editEachBlock = (editsFor) =>
    slotsByBlock(palmSet).map(([id, slots]) => {
      const edits = Object.keys(fields).flatMap((field) => editsFor(field, slots, grove.get(id)));
      return change(farmId, 'update', id, { edits });
    });
  const restore = (field, slots, block) =>
    groupSlots(expandRanges(slots), (slot) => columnOf(block, field)[slot]).map(
      ([value, ranges]) => ({ field, slots: ranges, value, undoes: fields[field] }),
    );
  return {
    changes: editEachBlock((field, slots) => ({ field, slots, value: fields[field] })),
    undo: editEachBlock(restore),
  };
}

/** Of the palms that share a number, all but one get new ones. */
export function renumberRepeats(farmId, grove) {
  const first = nextPalmNumber(grove);
  const repeats = repeatedNumbers(grove).slice(0, MOST_RENUMBERED);
  return editPalms(
    farmId,
    repeats.map((hit, index) => ({ id: idOfHit(hit), number: first + index })),
  );
}
