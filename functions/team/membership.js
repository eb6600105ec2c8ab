import { addressOf } from '../../domain/changes/recordChanges.js';
import { farmFeed, holdersOf, memberFeed, PATH } from '../../domain/feeds.js';
import { colleagueOf, worksOn } from '../../domain/team/colleague.js';
import {
  editUser,
  listRecords,
  readHead,
  readRecord,
  setReader,
  writeCopy,
  writeRecord,
} from '../sync/records.js';
import { copyTasks } from './taskCopies.js';

/** A member's `farmIds` are the owner's word, so only that owner's living farms count. */
async function ownFarms(workspace, member, farmIds) {
  const { ownerId } = await readHead(workspace, memberFeed(member.id));
  const own = [];
  for (const farmId of new Set(farmIds)) {
    const head = await readHead(workspace, farmFeed(farmId));
    if (head?.ownerId === ownerId && !head.deleted) own.push(farmId);
  }
  return own;
}

export async function shareWithFarms(workspace, member, farmIds) {
  const { id, deleted } = member;
  const leave = await listRecords(workspace, memberFeed(id), 'leave');
  for (const farmId of await ownFarms(workspace, member, farmIds)) {
    const colleague = deleted ? { id, deleted } : colleagueOf(member, leave, farmId);
    await writeCopy(workspace, addressOf('colleagues', farmId, id), colleague);
  }
}

/** Someone who leaves has an ordinary account again, free to own a farm or join another team. */
async function updateAccount(workspace, uid, member) {
  const stays = member.userId === uid && !member.archived;
  const { ownerId } = await readHead(workspace, memberFeed(member.id));
  const teamSubscription = (await workspace.get(PATH.user(ownerId))).subscription;
  await setReader(workspace, memberFeed(member.id), uid, stays);
  await editUser(workspace, uid, ({ memberId, employerId, teamSubscription: earlier, ...user }) =>
    stays
      ? {
          ...user,
          role: member.role,
          name: member.name,
          memberId: member.id,
          employerId: ownerId,
          teamSubscription,
        }
      : { ...user, role: 'owner' },
  );
}

/** Makes a person's role, access and tasks agree with their record, in the transaction that changed it. */
export async function followMember(workspace, before, member) {
  const farmIds = await ownFarms(
    workspace,
    member,
    [before?.farmIds ?? [], member.farmIds ?? []].flat(),
  );
  const uid = member.userId ?? before?.userId;
  await shareWithFarms(workspace, member, farmIds);
  for (const farmId of farmIds) {
    const works = worksOn(member, farmId);
    const reads = works && member.role === 'supervisor' && member.userId === uid;
    if (uid) await setReader(workspace, farmFeed(farmId), uid, reads);
    if (before && works !== worksOn(before, farmId))
      await copyTasks(workspace, farmId, { assigneeId: member.id });
  }
  if (uid) await updateAccount(workspace, uid, member);

  // An invitation was to one role, and does not outlast it.
  const userId = member.archived ? null : (member.userId ?? null);
  const isWithdrawn = member.invitedAddress && (member.archived || member.role !== before.role);
  if (isWithdrawn || (member.archived && member.userId)) {
    await writeRecord(workspace, addressOf('members', member.id), {
      ...member,
      userId,
      invitedAddress: null,
    });
  }
}

/** Joins a member to an account, or with null parts them. */
export async function linkMember(workspace, member, userId) {
  const linked = { ...member, userId, invitedAddress: null };
  await writeRecord(workspace, addressOf('members', member.id), linked);
  await followMember(workspace, member, linked);
}

/** Those of an owner's members who use the app. */
export async function joinedMembers(workspace, owner) {
  const addresses = holdersOf(owner.feeds, memberFeed).map((id) => addressOf('members', id));
  await workspace.load(addresses.map(PATH.record));
  const members = await Promise.all(addresses.map((address) => readRecord(workspace, address)));
  return members.filter((member) => member.userId);
}
