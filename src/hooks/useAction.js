import { useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useWords } from './useWords.js';

const NOTICEABLE_MS = 150;

/**
 * Runs something that can fail, such as a save, and tells whether it succeeded. A failure becomes
 * `problem`, in the user's language. A second tap while it runs is ignored. A `final` action ends the
 * screen or sheet that it is on: it succeeds only once, and redraws that only if it is slow or fails.
 */
export function useAction(action, { final = false } = {}) {
  const { explain } = useWords();
  // A store, unlike React's state, is drawn in the same frame as the records that the action saved.
  const [progress] = useState(() => createStore(() => ({})));
  const { busy = false, done = false, error } = useStore(progress);
  const isTaken = useRef(false);
  const become = (state) => progress.setState(state, true);
  const reset = () => progress.getState().error && become({});

  async function attempt(inputs) {
    try {
      await action(...inputs);
      return { done: true };
    } catch (failure) {
      return { done: false, error: failure };
    }
  }

  async function run(...inputs) {
    if (isTaken.current) return false;
    isTaken.current = true;
    if (final) reset();
    else become({ busy: true });
    const slow = final && setTimeout(become, NOTICEABLE_MS, { busy: true });
    const outcome = await attempt(inputs);
    clearTimeout(slow);
    isTaken.current = final && outcome.done;
    if (!isTaken.current) become(outcome);
    return outcome.done;
  }

  return { run, reset, busy, done, error, problem: error && explain(error) };
}
