import { object, ValidationError } from 'yup';
import { logHarvest } from '../changes/harvestChanges.js';
import { setOnPalms } from '../changes/palmChanges.js';
import { assignTask, taskChanges } from '../changes/teamChanges.js';
import { logWork } from '../changes/workChanges.js';
import { varietiesOf } from '../palms/grove.js';
import { fieldsFromInputs, PALM_INPUTS } from '../palms/inputs.js';
import { writeRanges } from '../palms/numberRanges.js';
import { countPalmSet, subtractPalmSets } from '../palms/palmSet.js';
import { palmSetOfHits, scanPalms } from '../palms/scan.js';
import { byNumbers, selectPalms } from '../palms/selection.js';
import { harvestInputs } from '../production/inputs.js';
import { totalKg } from '../production/weights.js';
import { TASK_FIELDS } from '../records/tasks.js';
import { workInputs } from '../records/workEntries.js';
import { Refusal } from '../refusal.js';
import { foldName } from '../text.js';
import { matchVariety, varietyKey } from '../varieties.js';

/** A known variety, or one of the farm's own. Null, which is Unknown, stays null. */
function readVariety(grove, name) {
  if (name === null) return null;
  const grown = varietiesOf(grove).find(({ variety }) => varietyKey(variety) === varietyKey(name));
  const variety = grown?.variety ?? matchVariety(name);
  if (!variety) throw new Refusal('whichVariety', { name });
  return variety;
}

function readSelection(grove, { by, variety, ranges }) {
  if (by === 'numbers') return byNumbers(writeRanges(ranges.map(({ from, to }) => [from, to])));
  return by === 'variety' ? { by, variety: readVariety(grove, variety) } : { by };
}

/** The one person with this whole name, or else with it as a part of theirs. */
function readAssignee({ active }, name) {
  const named = (partsOf) =>
    active.filter((one) => name && partsOf(one.name).map(foldName).includes(foldName(name)));
  const exact = named((whole) => [whole]);
  const people = exact.length > 0 ? exact : named((whole) => whole.split(' '));
  if (people.length !== 1) throw new Refusal('whichPerson');
  return people[0].id;
}

const clean = (schema, values) => schema.validateSync(values, { stripUnknown: true });

/** How each kind of proposal is `read` and what it would `write`: its screen's own schema and command. */
const KINDS = {
  work: {
    read: ({ type, date, note }, { today }) =>
      clean(object(workInputs(today)), { type, note, date: date ?? today }),
    write: ({ entry, inputs, palms }, { farm }) => logWork(farm.id, { ...entry, ...inputs, palms }),
  },
  update: {
    read: ({ change: { field, value } }, { grove }) =>
      clean(object({ [field]: PALM_INPUTS[field] }), {
        [field]: field === 'variety' ? readVariety(grove, value) : value,
      }),
    write: ({ inputs, palms }, { farm, grove, today }) =>
      setOnPalms(farm.id, grove, palms, fieldsFromInputs(inputs, today)),
  },
  harvest: {
    read({ grade, date, ...said }, { grove, today }) {
      const values = { ...said, grade: grade ?? 'A', date: date ?? today };
      const { selection, per, kg, ...inputs } = clean(harvestInputs(grove, today), values);
      return { ...inputs, kg: totalKg({ kg, per, palms: said.palms }) };
    },
    write: ({ entry, inputs, palms }, { farm }) =>
      logHarvest(farm.id, { ...entry, ...inputs, palms }),
  },
  task: {
    read: ({ title, due, assignee }, { crew, today }) =>
      clean(object(TASK_FIELDS).omit(['palms']), {
        title,
        due: due ?? today,
        assigneeId: readAssignee(crew, assignee),
      }),
    write: ({ entry, inputs, palms = null }, { farm }) => ({
      changes: assignTask(farm, { ...entry, ...inputs, palms }),
      undo: taskChanges.delete(farm.id, entry.id),
    }),
  },
};

function cardFor({ kind, palms: selector, ...said }, records) {
  const selection = selector && readSelection(records.grove, selector);
  const { problem, ...chosen } = selection ? selectPalms(records.grove, selection) : {};
  if (problem) throw new Refusal('whichPalms');
  const inputs = KINDS[kind].read({ ...said, selection, palms: chosen.palms }, records);
  return { kind, selection, ...chosen, inputs };
}

/**
 * Works out what the model's proposal means on this farm. Gives a `card` with its `inputs` and the exact
 * `palms` and their `count`, or else the `doubt` to ask the user about. Neither saves anything.
 */
export function preview(proposal, records) {
  try {
    return { card: cardFor(proposal, records) };
  } catch (error) {
    if (error instanceof Refusal) return { doubt: { code: error.code, ...error.details } };
    if (error instanceof ValidationError) return { doubt: error.errors[0] };
    throw error;
  }
}

/** Whether a palm or the person on an open card has left the farm since the card was made. */
export function isOutdated({ palms = {}, inputs: { assigneeId } }, { grove, crew }) {
  const removed = subtractPalmSets(palms, palmSetOfHits(scanPalms(grove)));
  const hasLeft = Boolean(assigneeId) && !crew.active.some(({ id }) => id === assigneeId);
  return countPalmSet(removed) > 0 || hasLeft;
}

/** The `{ changes, undo }` of a confirmed card. Its `entry`, `{ id, loggedAt }`, makes a repeat harmless. */
export const commandFor = (card, entry, records) =>
  KINDS[card.kind].write({ ...card, entry }, records);
