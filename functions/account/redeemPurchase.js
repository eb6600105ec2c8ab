import { PATH } from '../../domain/feeds.js';
import { Refusal } from '../../domain/refusal.js';
import { PAID_TIERS } from '../../domain/subscription.js';
import { documentId } from '../signIn/documentId.js';
import { inTransaction } from '../sync/inTransaction.js';
import { editUser } from '../sync/records.js';
import { joinedMembers } from '../team/membership.js';

const MAX_PROOF_LENGTH = 100_000;

async function verified({ purchaseVerifier, clock }, proof) {
  if (!purchaseVerifier) throw new Refusal('billingUnavailable');
  const isText = typeof proof === 'string' && proof.length <= MAX_PROOF_LENGTH;
  const purchase = isText && (await purchaseVerifier.verify(proof));
  if (!PAID_TIERS.includes(purchase?.tier)) throw new Refusal('purchaseInvalid');
  if (!(purchase.expiresAt > clock.now())) throw new Refusal('purchaseExpired');
  return purchase;
}

/** The only writer of a paid subscription. A purchase serves the first account that presents it. */
export async function redeemPurchase(services, uid, { proof }) {
  const { purchaseId, tier, expiresAt } = await verified(services, proof);
  const subscription = { tier, expiresAt };
  const purchase = documentId(purchaseId);

  await inTransaction(services, async (workspace) => {
    const user = await workspace.get(PATH.user(uid));
    if (user?.role !== 'owner') throw new Refusal('notAllowed');
    const holder = await workspace.get(`purchases/${purchase}`);
    if (holder && holder.uid !== uid) throw new Refusal('purchaseTaken');
    workspace.put(`purchases/${purchase}`, { uid });

    // Restoring an older purchase never shortens a newer one.
    if (purchase !== user.purchase && expiresAt < user.subscription.expiresAt) return;
    workspace.put(PATH.user(uid), { ...user, subscription, purchase });
    for (const { userId } of await joinedMembers(workspace, user)) {
      await editUser(workspace, userId, (staff) => ({ ...staff, teamSubscription: subscription }));
    }
  });
}
