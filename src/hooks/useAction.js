import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useWords } from './useWords.js';

/**
 * Runs something that can fail, such as a save. A second tap while it runs is ignored, and so is
 * one after it succeeded, with `once`. A failure becomes `problem`, in the user's language.
 */
export function useAction(action, { once = false } = {}) {
  const { explain } = useWords();
  // A store, unlike React's state, is drawn in the same frame as the records that the action saved.
  const [progress] = useState(() => createStore(() => ({})));
  const { busy = false, done = false, error } = useStore(progress);
  const become = (state) => progress.setState(state, true);

  async function run(...inputs) {
    const current = progress.getState();
    if (current.busy || (once && current.done)) return;
    become({ busy: true });
    try {
      await action(...inputs);
      become({ done: true });
    } catch (failure) {
      become({ error: failure });
    }
  }

  const reset = () => progress.getState().error && become({});

  return { run, reset, busy, done, error, problem: error && explain(error) };
}
