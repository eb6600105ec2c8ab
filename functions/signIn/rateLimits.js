import { documentId } from './documentId.js';
import { refusal } from './refusal.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const LIMITS = {
  address: [
    { sends: 3, perMs: MINUTE },
    { sends: 8, perMs: HOUR },
    { sends: 15, perMs: 24 * HOUR },
  ],
  // Generous, because a whole crew may share one mobile network's address.
  caller: [{ sends: 60, perMs: HOUR }],
};

export const sendLog = (db, scope, key) => db.doc(`rateLimits/${scope}-${documentId(key)}`);

function waitMs(logs, now) {
  const waits = logs.flatMap(({ scope, sentAt }) =>
    LIMITS[scope].map(({ sends, perMs }) => (sentAt.at(-sends) ?? -Infinity) + perMs - now),
  );
  return Math.max(0, ...waits);
}

async function readLog(transaction, db, scope, key) {
  const ref = sendLog(db, scope, key);
  return { scope, ref, sentAt: (await transaction.get(ref)).get('sentAt') ?? [] };
}

function appendSend(transaction, { scope, ref, sentAt: earlier }, now) {
  const keptMs = LIMITS[scope].at(-1).perMs;
  const sentAt = [...earlier.filter((time) => time > now - keptMs), now];
  transaction.set(ref, { sentAt, expiresAt: new Date(now + keptMs) });
  return { scope, sentAt };
}

/** Counts a send against its address and caller, or refuses it. Gives the wait until the next. */
export function reserveSend(db, { address, caller, now }) {
  return db.runTransaction(async (transaction) => {
    const logs = [
      await readLog(transaction, db, 'address', address),
      await readLog(transaction, db, 'caller', caller),
    ];
    const retryAfterMs = waitMs(logs, now);
    if (retryAfterMs > 0) throw refusal('tooManyRequests', { retryAfterMs });
    const appended = logs.map((log) => appendSend(transaction, log, now));
    return waitMs(appended, now);
  });
}

/**
 * Gives an address back a send that failed, so that Retry need not wait. The caller's count
 * stands, or undeliverable addresses could be thrown at the mail server without end.
 */
export function releaseSend(db, { address, now }) {
  return db.runTransaction(async (transaction) => {
    const { ref, sentAt } = await readLog(transaction, db, 'address', address);
    transaction.update(ref, { sentAt: sentAt.toSpliced(sentAt.lastIndexOf(now), 1) });
  });
}
