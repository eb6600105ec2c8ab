import { useStore } from 'zustand';
import { dayOf } from '../../domain/days.js';
import { useServices } from './useServices.js';
import { useUser } from './useUser.js';

/** The local day. Sync stirs every few seconds, so a screen left open follows it past midnight. */
export function useToday() {
  const { clock } = useServices();
  return useStore(useUser().sync, () => dayOf(clock.now()));
}
