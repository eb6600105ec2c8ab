import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useWords } from '../../hooks/useWords.js';

/** From `start(onWords)` until `stop()`, reports all that has been said. Leaving the screen stops it. */
export function useDictation() {
  const { speech } = useServices();
  const { language } = useWords();
  const [isAvailable, setIsAvailable] = useState(false);
  const hold = useRef(null);

  const { run, busy, problem, reset } = useAction((onWords) => {
    hold.current = new AbortController();
    return speech.listen({ language, signal: hold.current.signal, onWords });
  });
  const stop = () => hold.current?.abort();

  useEffect(() => {
    speech.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
    return stop;
  }, [speech]);

  return { isAvailable, isListening: busy, problem, start: run, stop, reset };
}
