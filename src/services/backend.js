import { millisecondsInMinute } from 'date-fns/constants';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  startAfter,
} from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { PATH } from '../../domain/feeds.js';
import { Refusal } from '../../domain/refusal.js';

// On a link that loses every packet, Firebase neither answers nor fails.
const TIME_LIMIT_MS = 20_000;

/** Every failure becomes a Refusal: with the server's reason if it gave one, else 'unreachable'. */
async function settle(request, milliseconds = TIME_LIMIT_MS) {
  try {
    return await pTimeout(request, { milliseconds });
  } catch (error) {
    const { reason = 'unreachable', retryAfterMs, ...details } = error.details ?? {};
    if (retryAfterMs) details.count = Math.ceil(retryAfterMs / millisecondsInMinute);
    throw new Refusal(reason, details);
  }
}

/** All that the app asks of Firebase. */
export function createBackend({ auth, db, functions }) {
  const call = async (name, data, timeLimitMs) =>
    (await settle(httpsCallable(functions, name)(data), timeLimitMs)).data;

  async function requireUser(uid) {
    await settle(auth.authStateReady());
    if (auth.currentUser?.uid !== uid) throw new Refusal('signedOut');
  }

  /** The rules read the role from the token, which lags behind the user's own document. */
  async function matchClaimTo(role) {
    const { claims } = await settle(auth.currentUser.getIdTokenResult());
    if (claims.role === role) return;
    await call('refreshRole');
    await settle(auth.currentUser.getIdToken(true));
  }

  return {
    /** Calls a Cloud Function that needs no more than its data. */
    call,

    requestCode: (address, language) => call('requestSignInCode', { address, language }),

    async signIn(address, code) {
      const { token, account } = await call('verifySignInCode', { address, code });
      await settle(signInWithCustomToken(auth, token));
      return account;
    },

    signOut: () => signOut(auth),

    async sendBatch(uid, { installId, sentAt, items }) {
      await requireUser(uid);
      const outbox = doc(db, PATH.outbox(uid, installId));
      await settle(setDoc(outbox, { sentAt, items: JSON.stringify(items) }));
      return (await call('applyOutbox', { installId })).verdicts;
    },

    readTime: () => call('readTime'),

    async readUser(uid) {
      await requireUser(uid);
      const user = await settle(getDoc(doc(db, PATH.user(uid))));
      if (!user.exists()) throw new Refusal('accountDeleted');
      await matchClaimTo(user.get('role'));
      return user.data();
    },

    async readPage({ feedId, entity, after, pageSize }) {
      const records = collection(db, PATH.collection(feedId, entity));
      const page = query(records, orderBy('revision'), startAfter(after), limit(pageSize));
      return (await settle(getDocs(page))).docs.map((snapshot) => snapshot.data());
    },
  };
}
