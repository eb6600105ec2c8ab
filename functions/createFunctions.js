import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { requestSignInCode } from './signIn/requestSignInCode.js';
import { verifySignInCode } from './signIn/verifySignInCode.js';
import { applyOutbox } from './sync/applyOutbox.js';

/**
 * Builds the callables around the services that an entry point hands in:
 *
 * - `mailer`: `{ send({ to, subject, text }) }`
 * - `sms`: `{ send({ to, text }) }`
 * - `clock`: `{ now() }`, in milliseconds
 *
 * `send` rejects if the message was not accepted. Either sender may be absent.
 * `senderSecrets` names the secrets that they read, which only the functions that send are given.
 */
export function createFunctions({ mailer, sms, clock, senderSecrets = [] }) {
  const app = initializeApp();
  const services = { mailer, sms, clock, db: getFirestore(app), auth: getAuth(app) };
  const callable = (handler, options = {}) =>
    onCall(options, (request) => handler(services, request));

  return {
    requestSignInCode: callable(requestSignInCode, { secrets: senderSecrets }),
    verifySignInCode: callable(verifySignInCode),
    applyOutbox: callable(applyOutbox),
  };
}
