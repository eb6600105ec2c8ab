import { subscriptionOf, tierAt, TIERS } from '../../domain/subscription.js';
import { selectFarms } from './selectors.js';

/** The time, less what the phone's clock is known to be ahead. */
export const trueTime = ({ drafts }, now) => now - (drafts.clockAheadMs ?? 0);

/** Why nothing may be saved now, or no farm added, if that is so. The server decides the same again. */
export function barrierTo(state, now, { addingFarm = false } = {}) {
  const subscription = subscriptionOf(state.account);
  if (!subscription) return undefined;
  const tier = tierAt(subscription, trueTime(state, now));
  if (tier === 'none') return state.account.role === 'owner' ? 'renewFirst' : 'askOwnerToRenew';
  return addingFarm && selectFarms(state).length >= TIERS[tier].farms ? 'farmLimit' : undefined;
}
