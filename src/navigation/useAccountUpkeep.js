import { useEffect } from 'react';
import { PAID_TIERS } from '../../domain/subscription.js';
import { useServices } from '../hooks/useServices.js';
import { useHasSynced, useUser } from '../hooks/useUser.js';
import { useToday } from '../hooks/useToday.js';
import { useWords } from '../hooks/useWords.js';

/** A store renews a subscription by itself, and the server learns of it only from a fresh proof. */
async function passOnRenewal({ billing, backend }, { subscription }) {
  if (!billing || !PAID_TIERS.includes(subscription.tier)) return;
  const { expiresAt } = await billing.getStatus();
  if (expiresAt > subscription.expiresAt)
    await backend.call('redeemPurchase', { proof: await billing.restore() });
}

// Nobody is waiting on these, and they are tried again at the next launch.
const quietly = (request) => request.catch(() => {});

/** Tells the server what only the phone knows: the user's language, and a renewal in the store. */
export function useAccountUpkeep() {
  const services = useServices();
  const { store } = useUser();
  const { language } = useWords();
  const today = useToday();
  const hasSynced = useHasSynced();

  useEffect(() => {
    const differs = hasSynced && store.getState().account.language !== language;
    if (differs) quietly(services.backend.call('updateProfile', { language }));
  }, [services, store, hasSynced, language]);

  useEffect(() => {
    if (hasSynced) quietly(passOnRenewal(services, store.getState().account));
  }, [services, store, hasSynced, today]);
}
