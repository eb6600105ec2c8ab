import { setImmediate as settle } from 'node:timers/promises';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** A clock that stands still until the test moves it. */
export function manualClock(start = new Date(2026, 2, 1, 10).getTime()) {
  let now = start;
  const timers = new Set();
  const nextDue = (until) =>
    [...timers].filter(({ at }) => at <= until).sort((a, b) => a.at - b.at)[0];

  return {
    now: () => now,
    after(milliseconds, action) {
      const timer = { at: now + milliseconds, action };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advance(milliseconds) {
      const until = now + milliseconds;
      await settle();
      for (let timer; (timer = nextDue(until));) {
        timers.delete(timer);
        now = timer.at;
        timer.action();
        await settle();
      }
      now = until;
    },
  };
}
