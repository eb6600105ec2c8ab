import { randomUUID } from 'node:crypto';
import { addYears } from 'date-fns/addYears';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { documentId } from '../../functions/signIn/documentId.js';

// Stands in for an app store: it takes no money, and vouches only for the proofs that it gave out.

const saleOf = (proof) => getFirestore().doc(`devSales/${documentId(proof)}`);

export const devPurchase = onCall(async ({ data: { tier } }) => {
  const proof = randomUUID();
  const sale = { purchaseId: randomUUID(), tier, expiresAt: addYears(Date.now(), 1).getTime() };
  await saleOf(proof).set(sale);
  return { proof, tier, expiresAt: sale.expiresAt };
});

export const purchaseVerifier = { verify: async (proof) => (await saleOf(proof).get()).data() };
