import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteFarm, updateFarm } from '../../domain/changes/farmChanges.js';
import { editPalms } from '../../domain/changes/palmChanges.js';
import {
  addPay,
  assignmentChanges,
  documentChanges,
  leaveChanges,
  memberChanges,
  taskChanges,
} from '../../domain/changes/teamChanges.js';
import { crewOnFarm, giveTask, personOn, taskOn } from '../support/crew.js';
import { newId } from '../support/headlessPhone.js';
import { sendUnchecked } from '../support/uncheckedBatch.js';

const edit = (owner, { memberId }, fields) =>
  owner.write(memberChanges.update(memberId, memberId, fields));
const storedOn = (phone) => [...phone.storage.values.values()].join();
const tasksOf = (phone) => personOn(phone).assignments;

test("a supervisor's and a worker's storage hold nobody else's pay or documents", async () => {
  const { owner, supervisor, worker, syncCrew } = await crewOnFarm();
  const secrets = new Map([
    [supervisor, { baseSalary: 2444.25, amount: 611.25, title: 'Permit S' }],
    [worker, { baseSalary: 1555.75, amount: 722.75, title: 'Permit W' }],
  ]);
  for (const [phone, { baseSalary, amount, title }] of secrets) {
    const { memberId } = phone;
    await edit(owner, phone, { baseSalary });
    await owner.write([
      ...addPay(personOn(owner, memberId), {
        id: newId(),
        kind: 'bonus',
        month: '2026-01',
        amount,
      }),
      ...documentChanges.create(memberId, newId(), {
        title,
        expiresOn: '2099-01-01',
        photoPath: null,
      }),
      ...leaveChanges.create(memberId, newId(), {
        type: 'sick',
        from: '2026-06-01',
        to: '2026-06-10',
      }),
    ]);
  }
  await syncCrew();

  for (const [subject, values] of secrets) {
    for (const secret of [...Object.values(values), subject.account.address]) {
      const holders = [owner, supervisor, worker].filter((phone) =>
        storedOn(phone).includes(secret),
      );
      assert.deepEqual(
        holders.map((phone) => phone.account.uid),
        [owner.account.uid, subject.account.uid],
        secret,
      );
    }
  }
  assert.ok(storedOn(supervisor).includes('The worker'));
  for (const text of ['The supervisor', 'Polygon']) assert.ok(!storedOn(worker).includes(text));
});

test("a worker's copy follows the task, the farm's name and the palms' numbers", async () => {
  const { owner, worker, farmId, syncCrew } = await crewOnFarm();
  const id = await giveTask(owner, farmId, worker.memberId);
  await owner.write(updateFarm(farmId, { name: 'Renamed' }));
  await owner.write(editPalms(farmId, [{ id: owner.palm(farmId, 4).id, number: 40 }]));
  await syncCrew();
  const [{ farmName, numbers }] = tasksOf(worker);
  assert.deepEqual(
    { farmName, numbers },
    {
      farmName: 'Renamed',
      numbers: [
        [2, 3],
        [40, 40],
      ],
    },
  );

  assert.deepEqual(
    await sendUnchecked(worker, assignmentChanges.update(worker.memberId, id, { title: 'Rest' })),
    ['invalid'],
  );
  await owner.write(deleteFarm(farmId));
  await syncCrew();
  assert.deepEqual(tasksOf(worker), []);
});

test('a reassigned task leaves the worker, whose late "done" is refused, and can come back', async () => {
  const { owner, supervisor, worker, farmId, syncCrew } = await crewOnFarm();
  const id = await giveTask(owner, farmId, worker.memberId);
  await syncCrew();
  await owner.write(taskChanges.update(farmId, id, { assigneeId: supervisor.memberId }));
  await worker.write(assignmentChanges.update(worker.memberId, id, { doneAt: 5 }));
  await syncCrew();
  assert.deepEqual([tasksOf(worker), worker.outbox()], [[], ['taskTakenAway']]);

  await owner.write(taskChanges.update(farmId, id, { assigneeId: worker.memberId }));
  await worker.store.retry(worker.state().writes[0].id);
  await syncCrew();
  assert.equal(taskOn(supervisor, farmId, id).status, 'done');
});

test("a task's next assignee does not get the last one's photo", async () => {
  const { owner, supervisor, worker, farmId, syncCrew } = await crewOnFarm();
  const id = await giveTask(owner, farmId, supervisor.memberId, { photoPath: 'private' });
  await owner.write(taskChanges.update(farmId, id, { assigneeId: worker.memberId }));
  await syncCrew();
  assert.deepEqual(
    [tasksOf(worker)[0].photoPath, taskOn(owner, farmId, id).photoPath],
    [null, 'private'],
  );
});

test('taking a farm away clears it from both phones, and giving it back restores it', async () => {
  const { owner, supervisor, worker, farmId, syncCrew } = await crewOnFarm();
  await giveTask(owner, farmId, worker.memberId);
  for (const farmIds of [[farmId], [], [farmId]]) {
    for (const phone of [supervisor, worker]) await edit(owner, phone, { farmIds });
    await syncCrew();
    for (const phone of [supervisor, worker])
      assert.equal(storedOn(phone).includes('North Grove'), farmIds.length > 0);
  }
});

test('a change of role reaches the claim, and someone archived is free of the team', async () => {
  const { owner, supervisor, worker, farmId, syncCrew } = await crewOnFarm();
  const claimOf = async ({ client }) =>
    (await client.auth.currentUser.getIdTokenResult()).claims.role;
  await edit(owner, worker, { role: 'supervisor' });
  await edit(owner, supervisor, { role: 'worker' });
  await syncCrew();
  assert.deepEqual([await claimOf(worker), worker.palms(farmId).length], ['supervisor', 10]);
  assert.deepEqual([await claimOf(supervisor), supervisor.farm(farmId)], ['worker', undefined]);

  await edit(owner, worker, { archived: true });
  await owner.write(memberChanges.delete(supervisor.memberId, supervisor.memberId));
  await syncCrew();
  for (const phone of [worker, supervisor])
    assert.deepEqual([await claimOf(phone), phone.state().feeds], ['owner', {}]);
  assert.deepEqual(owner.outbox(), []);
});
