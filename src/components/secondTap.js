import { create } from 'zustand';

const RECENT_MS = 1000;

let lastTap = { time: 0 };

export const useGuardedTap = create(() => ({ tap: null }));

export function noteTap({ nativeEvent }) {
  lastTap = { x: nativeEvent.pageX, y: nativeEvent.pageY, time: Date.now() };
}

/** For when a tap has put something new under the finger, which a second tap must not press. */
export function guardLastTap() {
  if (lastTap.y && Date.now() - lastTap.time < RECENT_MS) useGuardedTap.setState({ tap: lastTap });
}
