import { millisecondsInDay } from 'date-fns/constants';

const TRIAL_MS = 30 * millisecondsInDay;
const UPLOAD_GRACE_MS = 14 * millisecondsInDay;

const PREMIUM = { farms: Infinity, aiCallsPerDay: 200 };

/** What each tier allows an owner and their staff together. Prices come from Billing. */
export const TIERS = {
  trial: PREMIUM,
  standard: { farms: 3, aiCallsPerDay: 30 },
  premium: PREMIUM,
  none: { farms: 0, aiCallsPerDay: 0 },
};

export const PAID_TIERS = ['standard', 'premium'];

export const startTrial = (now) => ({ tier: 'trial', expiresAt: now + TRIAL_MS });

/** Staff work under their owner's. */
export const subscriptionOf = (account) => account.teamSubscription ?? account.subscription;

export const tierAt = ({ tier, expiresAt }, now) => (now < expiresAt ? tier : 'none');

export const daysLeft = ({ expiresAt }, now) =>
  Math.max(0, Math.ceil((expiresAt - now) / millisecondsInDay));

/** An entry made in time still uploads for a while, since the phone may have had no signal. */
export function coversEntry({ expiresAt }, madeAt, now) {
  return madeAt < expiresAt && now < expiresAt + UPLOAD_GRACE_MS;
}

/** An owner can always shut someone out, subscribed or not. */
export const endsAccess = ({ entity, op, fields }) =>
  entity === 'members' &&
  op === 'update' &&
  fields.archived === true &&
  Object.keys(fields).length === 1;
