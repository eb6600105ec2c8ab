import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignmentChanges, documentChanges } from '../../../domain/changes/teamChanges.js';
import { markOverdueTasks } from '../../../functions/scheduled/markOverdueTasks.js';
import { warnOfExpiringDocuments } from '../../../functions/scheduled/warnOfExpiringDocuments.js';
import { admin } from '../../support/admin.js';
import { crewOnFarm, giveTask, taskOn } from '../../support/crew.js';
import { newId } from '../../support/headlessPhone.js';
import { messagesTo } from '../../support/inbox.js';

// Long ago, so that these runs find nothing that another test has stored.
const at = (time, others) => ({ ...admin, clock: { now: () => Date.parse(time) }, ...others });

test('tasks turn overdue at the farm\'s midnight, over several pages, and an offline "done" still holds', async () => {
  const { owner, worker, farmId, syncCrew } = await crewOnFarm();
  const ids = [];
  while (ids.length < 105)
    ids.push(await giveTask(owner, farmId, worker.memberId, { due: '2020-03-01' }));
  await syncCrew();
  await worker.write(assignmentChanges.update(worker.memberId, ids[0], { doneAt: 1 }));
  const statusesAt = async (time) => {
    await markOverdueTasks(at(time));
    await owner.sync();
    return [...new Set(ids.map((id) => taskOn(owner, farmId, id).status))];
  };

  assert.deepEqual(await statusesAt('2020-03-01T23:59+03:00'), ['open']);
  assert.deepEqual(await statusesAt('2020-03-02T00:01+03:00'), ['overdue']);
  const { cursors } = owner.state();
  await statusesAt('2020-03-02T00:01+03:00');
  assert.equal(owner.state().cursors, cursors, 'a second run writes nothing');
  await worker.sync();
  assert.deepEqual(await statusesAt('2020-03-03T00:00Z'), ['done', 'overdue']);
});

test('the owner is told once at 30 days and once at 7, and a failed send is tried again', async () => {
  const { owner, worker } = await crewOnFarm();
  await owner.write(
    documentChanges.create(worker.memberId, newId(), {
      title: 'residence',
      expiresOn: '2020-03-31',
      photoPath: null,
    }),
  );
  await owner.sync();
  const warnings = async () =>
    (await messagesTo(owner.account.address)).filter(({ text }) =>
      text.includes('Residence permit'),
    );

  await warnOfExpiringDocuments(
    at('2020-03-01T12:00', { mailer: { send: () => Promise.reject(new Error('down')) } }),
  );
  const counts = [];
  for (const day of ['02-29', '03-01', '03-01', '03-23', '03-24', '03-24', '04-01']) {
    const run = () => warnOfExpiringDocuments(at(`2020-${day}T12:00`));
    await Promise.all([run(), run()]);
    counts.push((await warnings()).length);
  }
  assert.deepEqual(counts, [0, 1, 1, 1, 2, 2, 2]);
});
