import { newId } from './headlessPhone.js';

export function batchOf(changes, now = Date.now()) {
  const items = changes.map((change, index) => ({ seq: index + 1, updatedAt: now, change }));
  return { installId: newId(), sentAt: now, items };
}

export const outcomesOf = (verdicts) => verdicts.map((verdict) => verdict.refused ?? 'accepted');

/** Sends changes past the phone's own checks, to see what the server makes of each. */
export async function sendUnchecked({ services: { backend, clock }, account }, changes) {
  return outcomesOf(await backend.sendBatch(account.uid, batchOf(changes, clock.now())));
}
