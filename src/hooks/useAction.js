import { useRef, useState } from 'react';
import { useWords } from './useWords.js';

/**
 * Runs something that can fail, such as a save. A second tap while it runs is ignored, and so is
 * one after it succeeded, with `once`. A failure becomes `problem`, in the user's language.
 */
export function useAction(action, { once = false } = {}) {
  const { explain } = useWords();
  const blocked = useRef(false);
  const [{ busy = false, done = false, error }, setState] = useState({});

  async function run(...inputs) {
    if (blocked.current) return;
    blocked.current = true;
    setState({ busy: true });
    try {
      await action(...inputs);
      blocked.current = once;
      setState({ done: true });
    } catch (failure) {
      blocked.current = false;
      setState({ error: failure });
    }
  }

  const reset = () => setState((state) => (state.error ? {} : state));

  return { run, reset, busy, done, error, problem: error && explain(error) };
}
