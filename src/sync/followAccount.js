import isEqual from 'fast-deep-equal';
import { subscriptionOf, tierAt, TIERS } from '../../domain/subscription.js';
import { refusalOf } from '../store/outbox.js';

const CURED_BY_RENEWAL = ['subscriptionLapsed', 'farmLimit'];

const clockChecked = new WeakSet();

const allowsMore = (subscription, before) =>
  subscription.expiresAt > before?.expiresAt ||
  TIERS[subscription.tier].farms > TIERS[before?.tier]?.farms;

async function retryWhatWaited(store) {
  const state = store.getState();
  const waited = ({ items }) => CURED_BY_RENEWAL.includes(refusalOf(state, items[0]));
  for (const write of state.writes.filter(waited)) await store.retry(write.id);
}

/** Keeps the account that a pull has read, and acts on what it says of the subscription. */
export async function followAccount(store, { backend, clock }, account) {
  const known = store.getState().account;
  const subscription = subscriptionOf(account);
  if (allowsMore(subscription, subscriptionOf(known))) await retryWhatWaited(store);

  // A clock that runs ahead must not lock a paid-up farm, so a lapse is checked once in each launch.
  if (tierAt(subscription, clock.now()) === 'none' && !clockChecked.has(store)) {
    const serverTime = await backend.readTime();
    await store.saveDraft('clockAheadMs', Math.max(0, clock.now() - serverTime));
    clockChecked.add(store);
  }
  if (!isEqual(account, known)) await store.saveAccount(account);
}
