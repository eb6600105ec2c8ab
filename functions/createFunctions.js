import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { WAIT_MS } from '../domain/ai/limits.js';
import { deleteAccount } from './account/deleteAccount.js';
import { redeemPurchase } from './account/redeemPurchase.js';
import { updateProfile } from './account/updateProfile.js';
import { askAssistant } from './ai/askAssistant.js';
import { diagnosePalm } from './ai/diagnosePalm.js';
import { correctIdentification, identifyDate } from './ai/identifyDate.js';
import { forSignedIn } from './forSignedIn.js';
import { markOverdueTasks } from './scheduled/markOverdueTasks.js';
import { warnOfExpiringDocuments } from './scheduled/warnOfExpiringDocuments.js';
import { requestSignInCode } from './signIn/requestSignInCode.js';
import { verifySignInCode } from './signIn/verifySignInCode.js';
import { applyOutbox } from './sync/applyOutbox.js';
import { answerInvitation, inviteMember } from './team/invitations.js';
import { refreshRole } from './team/refreshRole.js';

/**
 * Builds the functions around the services that an entry point hands in:
 *
 * - `mailer`: `{ send({ to, subject, text }) }`
 * - `sms`: `{ send({ to, text }) }`
 * - `purchaseVerifier`: `{ verify(proof) }`, giving `{ purchaseId, tier, expiresAt }` if it is genuine
 * - `model`: `{ name, ask({ subject, schema, messages }) }`, which may be absent; it reads `modelSecrets`
 * - `clock`: `{ now() }`, in milliseconds
 *
 * `send` rejects if the message was not accepted. Either sender may be absent.
 * `senderSecrets` names the secrets that they read, which only the functions that send are given.
 */
export function createFunctions({ senderSecrets = [], modelSecrets = [], ...handedIn }) {
  const app = initializeApp();
  const services = { ...handedIn, db: getFirestore(app), auth: getAuth(app) };
  const callable = (handler, options = {}) =>
    onCall(options, (request) => handler(services, request));

  const scheduled = (handler, options) =>
    onSchedule({ timeoutSeconds: 540, ...options }, () => handler(services));
  const sends = { secrets: senderSecrets };
  const asksModel = { secrets: modelSecrets, timeoutSeconds: WAIT_MS.server / 1000 };

  return {
    requestSignInCode: callable(requestSignInCode, sends),
    verifySignInCode: callable(verifySignInCode),
    applyOutbox: callable(forSignedIn(applyOutbox)),
    inviteMember: callable(forSignedIn(inviteMember), sends),
    answerInvitation: callable(forSignedIn(answerInvitation)),
    refreshRole: callable(forSignedIn(refreshRole)),
    updateProfile: callable(forSignedIn(updateProfile)),
    redeemPurchase: callable(forSignedIn(redeemPurchase)),
    deleteAccount: callable(forSignedIn(deleteAccount), { timeoutSeconds: 540 }),
    readTime: callable(forSignedIn(({ clock }) => clock.now())),
    identifyDate: callable(forSignedIn(identifyDate), asksModel),
    correctIdentification: callable(forSignedIn(correctIdentification)),
    diagnosePalm: callable(forSignedIn(diagnosePalm), asksModel),
    askAssistant: callable(forSignedIn(askAssistant), asksModel),
    markOverdueTasks: scheduled(markOverdueTasks, { schedule: '5 * * * *' }),
    warnOfExpiringDocuments: scheduled(warnOfExpiringDocuments, {
      schedule: '0 6 * * *',
      timeZone: 'UTC',
      ...sends,
    }),
  };
}
