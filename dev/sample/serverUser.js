import { parseAddress } from '../../domain/address.js';
import { BATCH } from '../../domain/limits.js';
import { openAccount } from '../../functions/signIn/accounts.js';
import { applyBatch } from '../../functions/sync/applyBatch.js';
import { inTransaction } from '../../functions/sync/inTransaction.js';
import { answerInvitation, inviteMember } from '../../functions/team/invitations.js';
import { newId, newMember } from './records.js';

/** An account whose `write(changes)` goes straight to the server's apply code, with no phone between. */
export async function serverUser(services, address) {
  const account = await openAccount(services, parseAddress(address), 'en');
  const installId = newId();
  let seq = 0;

  async function write(changes) {
    for (let first = 0; first < changes.length; first += BATCH.changes) {
      const sentAt = services.clock.now();
      const items = changes
        .slice(first, first + BATCH.changes)
        .map((change) => ({ seq: (seq += 1), updatedAt: sentAt, change }));
      const batch = { uid: account.uid, installId, sentAt, items };
      const verdicts = await inTransaction(services, (workspace) => applyBatch(workspace, batch));
      const index = verdicts.findIndex((verdict) => verdict.refused);
      if (index >= 0)
        throw new Error(`${verdicts[index].refused}: ${JSON.stringify(items[index].change)}`);
    }
  }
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
