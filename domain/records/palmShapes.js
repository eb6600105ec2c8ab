import { number, string } from 'yup';
import { MAX_PALMS } from '../limits.js';
import { columnOf } from '../palms/block.js';
import { BLOCK_SIZE, parseBlockId } from '../palms/ids.js';
import { areRanges } from '../ranges.js';
import { exactly, ID_PATTERN, passes, satisfying } from '../schemas.js';
import { isPosition, PALM_FIELDS } from './palmFields.js';

const id = string()
  .required()
  .matches(new RegExp(`^${ID_PATTERN}-[1-9]?\\d$`));

const areSlots = (slots) => areRanges(slots, BLOCK_SIZE);

function isWholeBlock(block, { parent: change }) {
  const { firstIndex } = parseBlockId(change.id);
  if (block.size !== Math.min(BLOCK_SIZE, block.plantingSize - firstIndex)) return false;
  const numbers = columnOf(block, 'number');
  const extremes = [Math.min(...numbers), Math.max(...numbers)];
  return (
    numbers.every(Number.isInteger) &&
    extremes.every((extreme) => passes(PALM_FIELDS.number, extreme)) &&
    columnOf(block, 'position').every(isPosition)
  );
}

const isEdit = ({ field, slots, value }) =>
  Object.keys(PALM_FIELDS).includes(field) && areSlots(slots) && passes(PALM_FIELDS[field], value);

/** What each change to a block of palms carries. */
export const PALM_SHAPES = {
  create: {
    id,
    fields: exactly({
      plantingSize: number().integer().max(MAX_PALMS).required(),
      size: number().integer().min(1).required(),
      number: string().required(),
      position: string().required(),
    }).test(isWholeBlock),
  },
  update: { id, edits: satisfying((edits) => edits.every(isEdit)).required() },
  delete: { id, slots: satisfying(areSlots).required() },
};
