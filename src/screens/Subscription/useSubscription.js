import { dayOf } from '../../../domain/days.js';
import { daysLeft, subscriptionOf, tierAt } from '../../../domain/subscription.js';
import { useNow } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useServices.js';
import { useAccount, useSelector } from '../../hooks/useUser.js';
import { trueTime } from '../../store/barrier.js';

/** `{ tier, days, lastDay }`, or nothing until the account has been pulled. */
export function useSubscription() {
  const { clock } = useServices();
  useNow();
  const subscription = subscriptionOf(useAccount());
  const at = (measure) => (state) =>
    subscription && measure(subscription, trueTime(state, clock.now()));
  const [tier, days] = [useSelector(at(tierAt)), useSelector(at(daysLeft))];
  return subscription && { tier, days, lastDay: dayOf(subscription.expiresAt) };
}
