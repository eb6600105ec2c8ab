import { millisecondsInDay } from 'date-fns/constants';
import { parseAddress } from '../../domain/address.js';
import { addressOf } from '../../domain/changes/recordChanges.js';
import { PATH, userFeed } from '../../domain/feeds.js';
import { Refusal } from '../../domain/refusal.js';
import { idSchema, passes } from '../../domain/schemas.js';
import { tierAt } from '../../domain/subscription.js';
import { notify } from '../services/notify.js';
import { knownLanguage } from '../signIn/codeMessages.js';
import { documentId } from '../signIn/documentId.js';
import { reserveSend } from '../signIn/rateLimits.js';
import { inTransaction } from '../sync/inTransaction.js';
import { editUser, readHead, readRecord, writeRecord } from '../sync/records.js';
import { linkMember } from './membership.js';
import { INVITATION } from './messages.js';
import { refreshRole } from './refreshRole.js';

const KEPT_MS = 30 * millisecondsInDay;
const MOST_KEPT = 10;

/** Where invitations wait for an address that has no account yet. */
export const waitingInvitations = (db, address) => db.doc(`invitations/${documentId(address)}`);

const isOpen = (member) => Boolean(member?.address) && !member.archived && !member.userId;

const memberAddress = (memberId) => {
  if (!passes(idSchema, memberId)) throw new Refusal('invalid');
  return addressOf('members', memberId);
};

function deliver({ db, clock }, address, invitation) {
  return db.runTransaction(async (transaction) => {
    const [user] = (await transaction.get(db.collection('users').where('address', '==', address)))
      .docs;
    const box = user ?? (await transaction.get(waitingInvitations(db, address)));
    const others = (box.get('invitations') ?? []).filter(
      ({ memberId }) => memberId !== invitation.memberId,
    );
    const invitations = [...others, invitation].slice(-MOST_KEPT);
    const expiry = user ? {} : { expiresAt: new Date(clock.now() + KEPT_MS) };
    transaction.set(box.ref, { invitations, ...expiry }, { merge: true });
  });
}

export async function inviteMember(services, uid, { memberId, language }) {
  const place = memberAddress(memberId);
  const { member, owner } = await inTransaction(services, async (workspace) => {
    if ((await readHead(workspace, place.feedId))?.ownerId !== uid) throw new Refusal('missing');
    return {
      member: await readRecord(workspace, place),
      owner: await workspace.get(PATH.user(uid)),
    };
  });
  if (!isOpen(member) || parseAddress(member.address).value !== member.address)
    throw new Refusal('addressInvalid');
  if (tierAt(owner.subscription, services.clock.now()) === 'none') throw new Refusal('renewFirst');
  if (member.address === owner.address) throw new Refusal('ownAddress');

  await reserveSend(services.db, {
    address: `invitation ${member.address}`,
    caller: uid,
    now: services.clock.now(),
  });
  await notify(services, member.address, INVITATION[knownLanguage(language)](owner.address));
  await inTransaction(services, async (workspace) => {
    const latest = await readRecord(workspace, place);
    if (isOpen(latest))
      await writeRecord(workspace, place, { ...latest, invitedAddress: member.address });
  });
  await deliver(services, member.address, {
    memberId,
    role: member.role,
    from: owner.address,
    fromName: owner.name ?? null,
  });
}

/** Nobody becomes staff but by this call, from the account of the address that was invited. */
export async function answerInvitation(services, uid, { memberId, accept }) {
  const place = memberAddress(memberId);
  const stood = await inTransaction(services, async (workspace) => {
    const user = await workspace.get(PATH.user(uid));
    const invitations = (user.invitations ?? []).filter(
      (invitation) => invitation.memberId !== memberId,
    );
    await editUser(workspace, uid, () => ({ ...user, invitations }));

    const member = await readRecord(workspace, place);
    const stands =
      isOpen(member) &&
      [member.address, member.invitedAddress].every((each) => each === user.address);
    if (!stands || !accept) return stands;
    if (user.role !== 'owner') throw new Refusal('alreadyStaff');
    if (Object.keys(user.feeds).some((feedId) => feedId !== userFeed(uid)))
      throw new Refusal('ownsFarms');

    await linkMember(workspace, member, uid);
    return true;
  });
  if (accept && !stood) throw new Refusal('invitationGone');
  return refreshRole(services, uid);
}
