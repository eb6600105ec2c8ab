import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENTITIES } from '../../../domain/records/entities.js';
import { runSchedule } from './runSchedule.js';

const SCHEDULES = Number(process.env.SCHEDULES ?? 300);

async function runSchedules(count) {
  for (let seed = 1; seed <= count; seed += 1) {
    await runSchedule(seed).catch((error) => {
      throw Object.assign(error, { seed });
    });
  }
}

test(`three phones end right through ${SCHEDULES} random schedules`, () => runSchedules(SCHEDULES));

const { workEntries, palms } = ENTITIES;
const forgetting =
  (field) =>
  (apply) =>
  (record, ...rest) =>
    apply({ ...record, [field]: {} }, ...rest);
const unconditional =
  (apply) =>
  (block, { edits }, context) =>
    apply(block, { edits: edits.map(({ undoes, ...edit }) => edit) }, context);

const BROKEN_MERGES = {
  'one removal replaces another': [workEntries.operations.detach, forgetting('detached')],
  'adding a palm brings back a deleted one': [
    workEntries.operations.attach,
    forgetting('detached'),
  ],
  'the note that arrives last wins': [workEntries.operations.update, forgetting('stamps')],
  'the palm edit that arrives last wins': [palms.operations.update, forgetting('stamps')],
  'Undo overwrites a later edit': [palms.operations.update, unconditional],
};

for (const [fault, [operation, breakIt]] of Object.entries(BROKEN_MERGES)) {
  test(`the simulation fails when ${fault}`, async (t) => {
    t.mock.method(operation, 'apply', breakIt(operation.apply));
    await assert.rejects(runSchedules(100), assert.AssertionError);
  });
}
