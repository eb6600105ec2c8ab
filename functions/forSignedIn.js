import { HttpsError } from 'firebase-functions/https';
import { Refusal } from '../domain/refusal.js';

/**
 * Makes a callable of `handler(services, uid, data)` for signed-in users. A Refusal reaches the phone
 * as a reason that it can put into the user's language.
 */
export const forSignedIn =
  (handler) =>
  async (services, { auth, data }) => {
    if (!auth?.token.role)
      throw new HttpsError('unauthenticated', 'Sign in first.', { reason: 'signedOut' });
    try {
      return await handler(services, auth.uid, data ?? {});
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new HttpsError('failed-precondition', error.code, {
        reason: error.code,
        ...error.details,
      });
    }
  };
