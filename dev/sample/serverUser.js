import { parseAddress } from '../../domain/address.js';
import { openAccount } from '../../functions/signIn/accounts.js';
import { applyBatch } from '../../functions/sync/applyBatch.js';
import { inTransaction } from '../../functions/sync/inTransaction.js';
import { answerInvitation, inviteMember } from '../../functions/team/invitations.js';
import { batchWriter } from './batchWriter.js';
import { newId, newMember } from './records.js';

/** An account whose `write(changes)` goes straight to the server's apply code, with no phone between. */
export async function serverUser(services, address) {
  const account = await openAccount(services, parseAddress(address), 'en');
  const write = batchWriter(services.clock, (batch) =>
    inTransaction(services, (workspace) => applyBatch(workspace, { uid: account.uid, ...batch })),
  );
  return { account, write };
}

/** Adds a member to an owner's team, and has the `staff` user accept the invitation. Gives the member's id. */
export async function hire(services, owner, staff, fields) {
  const memberId = newId();
  await owner.write(newMember(memberId, { address: staff.account.address, ...fields }));
  await owner.sync?.();
  await inviteMember(services, owner.account.uid, { memberId });
  await answerInvitation(services, staff.account.uid, { memberId, accept: true });
  return memberId;
}
