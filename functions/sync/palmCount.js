import { MAX_PALMS } from '../../domain/limits.js';
import { countStanding } from '../../domain/palms/block.js';
import { parseBlockId } from '../../domain/palms/ids.js';
import { Refusal } from '../../domain/refusal.js';

// A farm's head document counts its palms, and knows the size of each planting.

/** A planting is counted whole at its first block, so that the limit never cuts a grid short. */
function withPlanting({ plantings = {}, palmCount = 0 }, { id, fields: { plantingSize } }) {
  const { plantingId } = parseBlockId(id);
  if (plantings[plantingId] === plantingSize) return {};
  if (plantingId in plantings) throw new Refusal('invalid');
  if (palmCount + plantingSize > MAX_PALMS) throw new Refusal('farmFull');
  return {
    palmCount: palmCount + plantingSize,
    plantings: { ...plantings, [plantingId]: plantingSize },
  };
}

/** The fields of the head that a change alters. Refuses palms past the limit, or that do not exist. */
export function recountPalms(head, change, before, after) {
  const exists = ([plantingId, ranges]) => ranges.at(-1)[1] < head.plantings?.[plantingId];
  if (!Object.entries(change.palms ?? change.fields?.palms ?? {}).every(exists))
    throw new Refusal('missing');

  if (change.entity !== 'palms') return {};
  if (change.op === 'create') return withPlanting(head, change);
  return { palmCount: head.palmCount - countStanding(before) + countStanding(after) };
}
