import assert from 'node:assert/strict';
import seedrandom from 'seedrandom';
import { syncAll } from '../../support/headlessPhone.js';
import { DAY, MINUTE } from '../../support/memory/clock.js';
import { twoPhones } from '../../support/memory/twoPhones.js';
import { workLogOf } from '../../support/work.js';
import { createModel } from './model.js';
import { restart, STEPS } from './steps.js';

const PALMS = [1, 2, 3, 4, 5];
const STEP_COUNT = 80;
const STEP_NAMES = [
  ...Object.keys(STEPS),
  'log',
  'deleteFromPalm',
  'deleteFromPalm',
  'sync',
  'sync',
  'letUndoLapse',
];

function seeded(seed) {
  const next = seedrandom(seed);
  const pick = (items) => items[Math.floor(next() * items.length)];
  return {
    pick,
    id: () => Array.from({ length: 16 }, () => pick('abcdefgh')).join(''),
    numbers: (sure = pick(PALMS)) => PALMS.filter((number) => number === sure || next() < 0.5),
  };
}

/** At no moment may a phone show work on a palm from which it has seen that work go. */
function checkNothingReturned(phone, farmId) {
  if (!phone.state().hasPulled) return;
  const log = workLogOf(phone, farmId);
  for (const id of Object.keys({ ...phone.lastSeen, ...log })) {
    const numbers = log[id]?.numbers ?? [];
    const { shown = [], gone = [] } = phone.lastSeen[id] ?? {};
    const returned = numbers.filter((number) => gone.includes(number));
    assert.deepEqual(returned, [], 'deleted work returned');
    const going = shown.filter((number) => !numbers.includes(number));
    phone.lastSeen[id] = { shown: numbers, gone: [...gone, ...going] };
  }
}

/** Three phones go through random steps and then all sync. Throws unless they end as the model says. */
export async function runSchedule(seed) {
  const random = seeded(seed);
  const model = createModel();
  const { server, a, b, farmId } = await twoPhones({ palms: PALMS.length });
  const phones = [a, b, await server.openPhone(a.account)];
  await syncAll(...phones);
  for (const phone of phones)
    Object.assign(phone, { lastSeen: {}, clockErrorMs: random.pick([0, 365, -365]) * DAY });

  for (let step = 0; step < STEP_COUNT; step += 1) {
    await server.clock.advance(step === STEP_COUNT / 2 ? 7 * DAY : MINUTE);
    const phone = random.pick(phones);
    const name = phone.state().hasPulled ? random.pick(STEP_NAMES) : 'sync';
    try {
      await STEPS[name]({ phone, farmId, model, random });
    } catch (error) {
      if (!phone.crashed && !['storageFull', 'unreachable'].includes(error.code)) throw error;
    }
    if (phone.crashed) await restart(phone);
    checkNothingReturned(phone, farmId);
  }

  for (const phone of phones) {
    phone.storage.capacity = Infinity;
    await restart(phone);
  }
  await syncAll(...phones);
  for (const phone of phones) {
    assert.deepEqual(phone.outbox(), []);
    assert.deepEqual(workLogOf(phone, farmId), model.workLog(workLogOf(a, farmId)));
    assert.deepEqual(phone.palms(farmId), a.palms(farmId));
  }
  for (const { number, notes } of a.palms(farmId)) {
    assert.ok(model.rightNotes(number).includes(notes), `palm ${number} has the wrong notes`);
  }
}
