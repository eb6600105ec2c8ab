import { addressOf } from '../../domain/changes/recordChanges.js';
import { PATH } from '../../domain/feeds.js';
import { inTransaction } from '../sync/inTransaction.js';
import { readRecord } from '../sync/records.js';
import { joinedMembers, linkMember } from '../team/membership.js';

/** An owner's staff become ordinary accounts. A worker's record stays, since it is their owner's. */
async function endMemberships(workspace, uid) {
  const user = await workspace.get(PATH.user(uid));
  if (!user) return;
  const members = user.memberId
    ? [await readRecord(workspace, addressOf('members', user.memberId))]
    : await joinedMembers(workspace, user);
  for (const member of members) await linkMember(workspace, member, null);
}

/** Every step can be run again, and the sign-in goes last, so that Retry finishes a failed deletion. */
export async function deleteAccount(services, uid) {
  const { db, auth } = services;
  await inTransaction(services, (workspace) => endMemberships(workspace, uid));
  // Without this document, no other phone of theirs can write anything more.
  await db.recursiveDelete(db.doc(PATH.user(uid)));
  for (const owned of [
    db.collection('feeds').where('ownerId', '==', uid),
    db.collection('purchases').where('uid', '==', uid),
  ]) {
    for (const { ref } of (await owned.get()).docs) await db.recursiveDelete(ref);
  }
  await auth.deleteUsers([uid]);
}
