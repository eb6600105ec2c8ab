import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PATH } from '../../../domain/feeds.js';
import { admin } from '../../support/admin.js';
import { crewOnFarm, giveTask, personOn } from '../../support/crew.js';

const deleteAccountOf = (phone) => phone.services.backend.call('deleteAccount');

test("an owner's account goes with all its data, and their staff keep theirs", async () => {
  const { owner, supervisor, worker, farmId, syncCrew } = await crewOnFarm();
  await giveTask(owner, farmId, worker.memberId);
  await syncCrew();
  const { uid } = owner.account;
  await deleteAccountOf(owner);

  for (const path of [PATH.user(uid), ...Object.keys(owner.state().cursors).map(PATH.feed)]) {
    const ref = admin.db.doc(path);
    assert.deepEqual([(await ref.get()).exists, await ref.listCollections()], [false, []], path);
  }
  await assert.rejects(admin.auth.getUser(uid), { code: 'auth/user-not-found' });
  await assert.rejects(owner.pull(), { code: 'accountDeleted' });
  for (const phone of [supervisor, worker]) {
    await phone.sync();
    assert.deepEqual([phone.state().account.role, phone.state().feeds], ['owner', {}]);
  }
});

test("a supervisor's account goes, and the owner's record of them stays", async () => {
  const { owner, supervisor, farmId } = await crewOnFarm();
  await deleteAccountOf(supervisor);
  await giveTask(owner, farmId, supervisor.memberId);
  await owner.sync();

  assert.deepEqual(
    [personOn(owner, supervisor.memberId).member.userId, owner.outbox()],
    [null, []],
  );
  assert.equal((await admin.db.doc(PATH.user(supervisor.account.uid)).get()).exists, false);
});
