import { farmFeed } from '../feeds.js';
import { COLUMNS } from '../palms/block.js';
import { BLOCK_SIZE, blockIdAt, parsePalmId } from '../palms/ids.js';
import { slotsByBlock } from '../palms/palmSet.js';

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
