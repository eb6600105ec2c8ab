import { millisecondsInDay } from 'date-fns/constants';

const TRIAL_MS = 30 * millisecondsInDay;
const UPLOAD_GRACE_MS = 14 * millisecondsInDay;

export const startTrial = (now) => ({ tier: 'trial', expiresAt: now + TRIAL_MS });

/** An entry made in time still uploads for a while, since the phone may have had no signal. */
export function coversEntry({ expiresAt }, madeAt, now) {
  return madeAt < expiresAt && now < expiresAt + UPLOAD_GRACE_MS;
}
