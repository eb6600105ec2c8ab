import { newId, newMember } from '../../dev/sample/records.js';
import { latestTurns, MAX_QUESTION_LENGTH } from '../../domain/assistant/limits.js';
import { summarise } from '../../domain/assistant/summary.js';
import { logHarvest } from '../../domain/changes/harvestChanges.js';
import { setOnPalms } from '../../domain/changes/palmChanges.js';
import { assignTask } from '../../domain/changes/teamChanges.js';
import { logWork } from '../../domain/changes/workChanges.js';
import { addDaysTo, dayOf, daysAt } from '../../domain/days.js';
import { farmFeed } from '../../domain/feeds.js';
import { MAX_NOTE_LENGTH, MAX_PALMS } from '../../domain/limits.js';
import { WORK_TYPES } from '../../domain/records/workEntries.js';
import { KNOWN_VARIETIES } from '../../domain/varieties.js';
import { recordsIn } from '../../src/store/selectors.js';
import { selectPeople } from '../../src/store/teamSelectors.js';
import { palmsNumbered } from './work.js';

export const questionRequest = (farmId, fields) => ({
  farmId,
  language: 'en',
  today: dayOf(Date.now()),
  question: 'Watered all palms',
  summary: {},
  history: [],
  ...fields,
});

/** What the assistant's screen would hold on an owner's headless phone. */
export function farmRecords(phone, farmId) {
  const feed = phone.state().feeds[farmFeed(farmId)];
  const active = selectPeople(phone.state())
    .map(({ member }) => member)
    .filter(({ archived }) => !archived);
  const now = phone.services.clock.now();
  return {
    farm: phone.farm(farmId),
    grove: phone.grove(farmId),
    workEntries: recordsIn(feed, 'workEntries'),
    harvests: recordsIn(feed, 'harvests'),
    tasks: recordsIn(feed, 'tasks'),
    crew: { active, byId: new Map(active.map((member) => [member.id, member])) },
    today: dayOf(now),
    todayIn: daysAt(now),
  };
}

/** Takes `{ '1-12': { variety: 'khalas' }, … }`. */
export async function describePalms(phone, farmId, fieldsByNumbers) {
  for (const [numbers, fields] of Object.entries(fieldsByNumbers)) {
    const palms = palmsNumbered(phone, farmId, numbers);
    await phone.write(setOnPalms(farmId, phone.grove(farmId), palms, fields).changes);
  }
}

const wordy = (length) => 'نخلة "طويلة"،'.repeat(length).slice(0, length - 1) + '.';

/** 20,000 palms of every variety, with years of records whose every text is as long as can be. */
export async function addBusiestFarm(phone) {
  const farmId = await phone.addFarm(MAX_PALMS);
  const [note, loggedAt] = [wordy(MAX_NOTE_LENGTH), phone.services.clock.now()];
  const everyThird = Array.from({ length: 300 }, (_, index) => 3 * index + 1).join(', ');
  await describePalms(phone, farmId, { [everyThird]: { health: 'sick' }, '1-9': { notes: note } });

  for (const [index, variety] of KNOWN_VARIETIES.entries()) {
    const palms = palmsNumbered(phone, farmId, `${285 * index + 1}-${285 * index + 285}`);
    const [assigneeId, date] = [newId(), addDaysTo(dayOf(loggedAt), -30 * index)];
    const entry = () => ({ id: newId(), loggedAt, palms });
    const type = WORK_TYPES[index % WORK_TYPES.length];
    await phone.write([
      ...setOnPalms(farmId, phone.grove(farmId), palms, { variety }).changes,
      ...newMember(assigneeId, { name: wordy(20) + index, farmIds: [farmId] }),
      ...logWork(farmId, { ...entry(), type, date, note }).changes,
      ...logHarvest(farmId, { ...entry(), kg: 19_000.55, grade: 'A', date }).changes,
      ...assignTask(phone.farm(farmId), { ...entry(), title: note, assigneeId, due: date }),
    ]);
  }
  return farmId;
}

/** The longest question, after a long chat. */
export function longestRequest(records) {
  const question = `1 2 3 ${wordy(MAX_QUESTION_LENGTH - 6)}`;
  const turns = Array.from({ length: 50 }, () => ({ question: wordy(30), answer: wordy(40) }));
  return questionRequest(records.farm.id, {
    question,
    summary: summarise(records, question),
    history: latestTurns(turns),
  });
}
