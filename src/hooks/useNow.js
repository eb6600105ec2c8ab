import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { daysAt } from '../../domain/days.js';
import { useServices } from './useServices.js';
import { useUser } from './useUser.js';

// Every time zone's day turns on a quarter of an hour.
const STEP_MS = 15 * millisecondsInMinute;

/** The time, in steps. Sync stirs every few seconds, so a screen left open follows it past midnight. */
export function useNow() {
  const { clock } = useServices();
  return useStore(useUser().sync, () => Math.floor(clock.now() / STEP_MS) * STEP_MS);
}

/** Gives `todayIn(timeZone)`. */
export function useTodayIn() {
  const now = useNow();
  return useMemo(() => daysAt(now), [now]);
}
