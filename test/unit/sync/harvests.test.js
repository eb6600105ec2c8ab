import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { harvestsOn } from '../../support/harvests.js';
import { syncAll } from '../../support/headlessPhone.js';
import { MINUTE } from '../../support/memory/clock.js';
import { twoPhones } from '../../support/memory/twoPhones.js';

/**
 * Two offline phones take `[phone, action, target, inputs]` steps on 100 kg from palms 1–3. Gives each
 * palm's weight and grade, having checked that both phones agree whichever of them syncs first.
 */
async function outcomeOf(steps) {
  const outcomes = [];
  for (const order of ['ab', 'ba']) {
    const { server, farmId, ...phones } = await twoPhones({ palms: 3 });
    await harvestsOn(phones.a, farmId).log('1-3', 100);
    await syncAll(phones.a, phones.b);
    for (const [name, action, target, inputs] of steps) {
      await server.clock.advance(MINUTE);
      const harvests = harvestsOn(phones[name], farmId);
      if (harvests.find(target)) await harvests[action](target, inputs);
    }
    await syncAll(...[...order].map((name) => phones[name]));
    for (const phone of Object.values(phones)) {
      const { byPalm } = harvestsOn(phone, farmId);
      assert.deepEqual(phone.outbox(), []);
      outcomes.push(
        [1, 2, 3].map((n) => (byPalm()[n] ? `${byPalm()[n]} ${byPalm('grade')[n]}` : null)),
      );
    }
  }
  for (const outcome of outcomes) assert.deepEqual(outcome, outcomes[0]);
  return outcomes[0];
}

const edit = (phone, target, inputs) => [phone, 'correct', target, inputs];
const remove = (phone, target) => [phone, 'delete', target];

const CASES = {
  'both weigh the same palm: the later holds, once': {
    steps: [edit('a', 1, { kg: 40 }), edit('b', 1, { kg: 45 })],
    palms: ['45 A', '33.33 A', '33.33 A'],
  },
  'one weighs a palm and the other grades it: both hold': {
    steps: [edit('a', 1, { kg: 40 }), edit('b', 1, { grade: 'B' })],
    palms: ['40 B', '33.33 A', '33.33 A'],
  },
  'one weighs a palm and the other the group: the palm keeps its own weight': {
    steps: [edit('a', 1, { kg: 40 }), edit('b', 'group', { kg: 60, grade: 'C' })],
    palms: ['40 C', '20 C', '20 C'],
  },
  'one grades a palm and the other weighs the group: both hold': {
    steps: [edit('a', 1, { grade: 'B' }), edit('b', 'group', { kg: 60 })],
    palms: ['20 B', '20 A', '20 A'],
  },
  'one deletes a share and the other weighs the group: nothing shifts': {
    steps: [remove('a', 2), edit('b', 'group', { kg: 60 })],
    palms: ['20 A', null, '20 A'],
  },
  'one deletes a share and the other edits it later: the deletion wins': {
    steps: [remove('a', 1), edit('b', 1, { kg: 40 })],
    palms: [null, '33.33 A', '33.33 A'],
  },
  'one deletes the harvest and the other edits it later: the deletion wins': {
    steps: [remove('a', 'group'), edit('b', 'group', { kg: 25 }), edit('b', 1, { kg: 40 })],
    palms: [null, null, null],
  },
};

for (const [name, { steps, palms }] of Object.entries(CASES)) {
  test(name, async () => assert.deepEqual(await outcomeOf(steps), palms));
}

test('property: no palm is counted twice, or loses a harvest that nobody deleted', async () => {
  const step = fc.tuple(
    fc.constantFrom('a', 'b'),
    fc.constantFrom('correct', 'correct', 'correct', 'delete'),
    fc.constantFrom('group', 1, 2, 3),
    fc.record(
      { kg: fc.integer({ min: 1, max: 200 }), grade: fc.constantFrom('B', 'C') },
      { requiredKeys: [] },
    ),
  );
  const holds = async (steps) => {
    const deleted = steps.filter(([, action]) => action === 'delete').map(([, , target]) => target);
    (await outcomeOf(steps)).forEach((palm, index) => {
      if (deleted.includes(index + 1)) assert.equal(palm, null);
      else if (palm || !deleted.includes('group')) assert.match(palm, /^[\d.]+ [ABC]$/);
    });
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 8 }), holds), {
    seed: 6,
    numRuns: 150,
  });
});

test('two weights given at the same moment end as one', async () => {
  const { a, b, farmId } = await twoPhones();
  const [onA, onB] = [a, b].map((phone) => harvestsOn(phone, farmId));
  await onA.log(1, 10);
  await syncAll(a, b);
  await onA.correct(1, { kg: 20 });
  await onB.correct(1, { kg: 25 });
  await syncAll(a, b);
  assert.deepEqual(onA.byPalm(), onB.byPalm());
  assert.match(String(onA.byPalm()[1]), /^(20|25)$/);
});

test('a harvest whose reply is lost three times is counted once', async () => {
  const { a, b, farmId } = await twoPhones();
  await harvestsOn(a, farmId).log(1, 20);
  a.link = 'losingReplies';
  for (let tries = 0; tries < 3; tries += 1) await assert.rejects(a.push());
  a.link = 'up';
  await syncAll(a, b);
  for (const phone of [a, b]) assert.deepEqual(harvestsOn(phone, farmId).byPalm(), { 1: [20] });
});

test("a supervisor's harvest stays theirs after the owner's edit, and the owner's is not", async () => {
  const { server, a, b, farmId } = await twoPhones({ second: 'supervisor' });
  const [owner, supervisor] = [a, b].map((phone) => harvestsOn(phone, farmId));
  await supervisor.log('1-2', 20);
  await owner.log('3-4', 20);
  await syncAll(b, a);
  await owner.correct(1, { kg: 12 });
  await syncAll(a, b);
  await server.clock.advance(MINUTE);
  await supervisor.correct(1, { kg: 13 });
  await assert.rejects(supervisor.correct(3, { kg: 13 }), { code: 'notAllowed' });
  await syncAll(b, a);
  assert.deepEqual(owner.byPalm(), { 1: [13], 2: [10], 3: [10], 4: [10] });
});
