import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newMember } from '../../dev/sample/records.js';
import { assignTask, documentChanges, taskChanges } from '../../domain/changes/teamChanges.js';
import { dayOf, daysAt } from '../../domain/days.js';
import { assigneeAlerts } from '../../domain/team/alerts.js';
import { alertsSelector } from '../../src/store/selectAlerts.js';
import { scheduleAlerts } from '../../src/sync/scheduleAlerts.js';
import { newId } from '../support/headlessPhone.js';
import { DAY } from '../support/memory/clock.js';
import { twoPhones } from '../support/memory/twoPhones.js';

/** An owner's phone on 1 March 2026. `notified()` gives every alert handed over and not cancelled. */
async function onFirstOfMarch() {
  const { server, a: phone, farmId } = await twoPhones();
  const { clock } = server;
  const [memberId, id] = [newId(), newId()];
  await phone.write(newMember(memberId, { name: 'Climber', farmIds: [farmId] }));

  const held = [];
  const notifier = {
    schedule: async (at, title) => held.push(`${title} ${dayOf(at).slice(5)}`) - 1,
    cancel: async (index) => delete held[index],
  };
  async function notified(prefix = '') {
    const alerts = alertsSelector(phone.account, clock.now())(phone.state());
    await scheduleAlerts(phone.store, { notifier, clock }, alerts, ({ kind }) => ({
      title: prefix + kind,
      body: '',
    }));
    return held.filter(Boolean);
  }
  const addDocument = (expiresOn) =>
    phone.write(
      documentChanges.create(memberId, id, { title: 'residence', expiresOn, photoPath: null }),
    );
  return { phone, clock, notifier, farmId, memberId, id, notified, addDocument };
}

test('a document that expires on 31 March alerts now and on 24 March, once each', async () => {
  const { phone, clock, notified, addDocument } = await onFirstOfMarch();
  await addDocument('2026-03-31');
  for (let days = 0; days < 50; days += 1) {
    assert.deepEqual(await notified(), ['expiring 03-01', 'expiring 03-24']);
    await clock.advance(DAY);
    await phone.restart();
  }
});

test('an alert does not fire again after signing out and in', async () => {
  const { phone, clock, notifier, notified, addDocument } = await onFirstOfMarch();
  await addDocument('2026-03-31');
  await notified();
  await clock.advance(9 * DAY);
  await scheduleAlerts(phone.store, { notifier, clock }, []);
  assert.deepEqual(await notified(), ['expiring 03-01', 'expiring 03-24']);
});

test('with five days left there is one alert', async () => {
  const { notified, addDocument } = await onFirstOfMarch();
  await addDocument('2026-03-06');
  assert.deepEqual(await notified(), ['expiring 03-01']);
});

test('alerts to come follow a renewal and the language, and go with the document', async () => {
  const { phone, memberId, id, notified, addDocument } = await onFirstOfMarch();
  await addDocument('2026-05-31');
  await notified();
  await phone.write(documentChanges.update(memberId, id, { expiresOn: '2026-08-31' }));
  assert.deepEqual(await notified(), ['expiring 08-01', 'expiring 08-24']);
  assert.deepEqual(await notified('ur:'), ['ur:expiring 08-01', 'ur:expiring 08-24']);
  await phone.write(documentChanges.delete(memberId, id));
  assert.deepEqual(await notified(), []);
});

test("the owner's overdue alert is cancelled when the task is done", async () => {
  const { phone, farmId, memberId, id, notified } = await onFirstOfMarch();
  await phone.write(
    assignTask(phone.farm(farmId), {
      id,
      loggedAt: 0,
      title: 'Prune',
      due: '2026-03-04',
      assigneeId: memberId,
    }),
  );
  assert.deepEqual(await notified(), ['overdue 03-05']);
  await phone.write(taskChanges.update(farmId, id, { doneAt: 1 }));
  assert.deepEqual(await notified(), []);
});

test("an assignee's alerts turn on the farm's day", () => {
  const task = { id: 'a', assignedAt: 0, due: '2026-03-04', timeZone: 'Asia/Riyadh', doneAt: null };
  const kindsAt = (time, changes) =>
    assigneeAlerts({ ...task, ...changes }, daysAt(Date.parse(time))).map(({ kind }) => kind);
  assert.deepEqual(kindsAt('2026-03-04T20:59Z'), ['assigned', 'due', 'overdue']);
  assert.deepEqual(kindsAt('2026-03-04T21:00Z'), ['assigned', 'overdue']);
  assert.deepEqual(kindsAt('2026-03-04T21:00Z', { doneAt: 1 }), []);
});
