import assert from 'node:assert/strict';
import { test } from 'node:test';
import { array, assert as holds, integer, property, record } from 'fast-check';
import { proposeFrom } from '../../dev/model/proposeFrom.js';
import { newId, newMember } from '../../dev/sample/records.js';
import { bytesOf, MAX_BYTES } from '../../domain/assistant/limits.js';
import { commandFor, isOutdated, preview } from '../../domain/assistant/proposals.js';
import { summarise } from '../../domain/assistant/summary.js';
import { removePalms } from '../../domain/changes/palmChanges.js';
import { isValidChange, mayMakeChange } from '../../domain/changes/rules.js';
import { memberChanges } from '../../domain/changes/teamChanges.js';
import { waterPlan } from '../../domain/irrigation.js';
import { countPalmsOf } from '../../domain/records/sharedRecord.js';
import {
  addBusiestFarm,
  describePalms,
  farmRecords,
  longestRequest,
} from '../support/assistant.js';
import { twoPhones } from '../support/memory/twoPhones.js';
import { palmsNumbered } from '../support/work.js';

async function smallFarm() {
  const { a: phone, farmId } = await twoPhones({ palms: 20 });
  await describePalms(phone, farmId, {
    '1-12': { variety: 'khalas' },
    '13-15': { variety: 'Um Raheem' },
    4: { health: 'dead' },
  });
  for (const name of ['Ali Hassan', 'Ali Omar', 'Yusuf Khan'])
    await phone.write(newMember(newId(), { name, farmIds: [farmId], baseSalary: 4321 }));

  const records = () => farmRecords(phone, farmId);
  function say(text) {
    const told = { farm: summarise(records(), text), today: records().today };
    return preview(proposeFrom(text, told), records());
  }
  const command = (card, id = newId()) => commandFor(card, { id, loggedAt: 1 }, records());
  return { phone, farmId, records, say, command };
}

const work = (palms, date = null) => ({ kind: 'work', palms, type: 'pruning', date, note: '' });

test('the app counts a variety’s living palms, however and in whichever language it is named', async () => {
  const { say } = await smallFarm();
  for (const text of [
    'fertilised all palms of variety KHLAS',
    'سمدت كل نخيل الخلاص',
    'خلاص کے تمام درختوں کو کھاد دی',
  ]) {
    const { count, dead, inputs } = say(text).card;
    assert.deepEqual([count, dead, inputs.type], [11, 1, 'fertilising'], text);
  }
  assert.equal(say('pruned variety um-raheem').card.count, 3);
});

test('whatever the farm cannot match gets a question and no card', async () => {
  const { say, records } = await smallFarm();
  const doubts = {
    'fertilised all palms of variety Khalaz': 'whichVariety',
    'fertilised all palms of variety Ajwa': 'whichPalms',
    'pruned palms 90 to 95': 'whichPalms',
    'ask Ali to prune palm 3': 'whichPerson',
    'ask Zaid to prune palm 3': 'whichPerson',
    'picked 0 kg from palm 3': 'notPositive',
    'palm 3 is 400 years old': 'tooBig',
  };
  for (const [text, code] of Object.entries(doubts)) {
    const { card, doubt } = say(text);
    assert.deepEqual([card, doubt.code], [undefined, code], text);
  }
  assert.equal(preview(work({ by: 'all' }, '2999-01-01'), records()).doubt.code, 'futureDay');
  assert.equal(preview(work({ by: 'all' }, '2020-02-31'), records()).doubt.code, 'invalid');
});

test('Confirm saves exactly the palms previewed, once', async () => {
  const { phone, farmId, records, say, command } = await smallFarm();
  const [{ card }, id] = [say('fertilised Khalas'), newId()];
  await describePalms(phone, farmId, { '1-20': { variety: 'khalas' } });
  await phone.write(command(card, id).changes);
  await phone.write(command(card, id).changes);
  await phone.sync();
  assert.deepEqual(records().workEntries.map(countPalmsOf), [11]);
});

test('a card is outdated only once its own palm or person has left the farm', async () => {
  const { phone, farmId, records, say } = await smallFarm();
  const texts = ['picked 100 kg from palms 1-5', 'pruned palms 6-9', 'ask Yusuf to mend the fence'];
  const cards = texts.map((text) => say(text).card);
  const outdated = () => cards.map((card) => isOutdated(card, records()));

  await describePalms(phone, farmId, { 6: { health: 'dead' } });
  assert.deepEqual(outdated(), [false, false, false]);
  await phone.write(removePalms(farmId, palmsNumbered(phone, farmId, '3')));
  assert.deepEqual(outdated(), [true, false, false]);
  const { assigneeId } = cards[2].inputs;
  await phone.write(memberChanges.update(assigneeId, assigneeId, { archived: true }));
  assert.deepEqual(outdated(), [true, false, true]);
});

test('every kind of proposal is open to a supervisor, and shows in the next summary', async () => {
  const { phone, records, say, command } = await smallFarm();
  for (const text of [
    'pruned palms 1 to 3',
    'palms 2, 7 are sick',
    'picked 20 kg each, grade B, from palms 1-3',
    'ask Yusuf to mend the fence',
  ]) {
    const { changes } = command(say(text).card);
    assert.ok(changes.every((change) => mayMakeChange({ role: 'supervisor' }, change)));
    await phone.write(changes);
  }
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);

  const { farm, grove, today } = records();
  const summary = summarise(records(), 'كيف حال النخلة ٢؟');
  const [palm] = summary.namedPalms.first;
  const [task] = [...summary.openTasks.first, ...summary.overdueTasks.first];
  assert.deepEqual(summary.health.sick, { count: 2, numbers: '2, 7' });
  assert.deepEqual(summary.seasons.first[0].kgByGrade, [['B', 60]]);
  assert.deepEqual([palm.number, palm.work[0].type, palm.kgByYear[0][1]], [2, 'pruning', 20]);
  assert.deepEqual([task.title, task.assignee], ['mend the fence', 'Yusuf Khan']);
  assert.equal(summary.water.farmLitresToday, waterPlan(farm, grove, today).litres.total);
  assert.doesNotMatch(JSON.stringify(summary), /4321|salary|palmValue|SAR|coordinates|"lat"/i);
});

test('any numbers that a model names give their true count and a valid change, or a question', async () => {
  const { records, command } = await smallFarm();
  const number = integer({ min: 0, max: 40 });
  const check = property(array(record({ from: number, to: number })), (ranges) => {
    const isNamed = (n) => ranges.some(({ from, to }) => (n - from) * (n - to) <= 0);
    const expected = Array.from({ length: 20 }, (_, index) => index + 1).filter(isNamed).length;
    const { card, doubt } = preview(work({ by: 'numbers', ranges }), records());
    if (expected === 0) return doubt.code === 'whichPalms';
    return card.count === expected && command(card).changes.every(isValidChange);
  });
  holds(check, { seed: 7 });
});

test('the busiest farm’s summary fits, and still gives every total', async () => {
  const { phone } = await smallFarm();
  const { summary, history } = longestRequest(farmRecords(phone, await addBusiestFarm(phone)));
  assert.ok(bytesOf(summary) <= MAX_BYTES.summary && bytesOf(history) <= MAX_BYTES.history);
  assert.deepEqual([summary.palmCount, summary.latestWork.total], [20_000, 70]);
  assert.ok(
    [summary.varieties, summary.seasons, summary.namedPalms].every(({ first }) => first[0]),
  );
});
