import { useEffect, useRef, useState } from 'react';

import { commandsBetween } from './commands.js';

/**
 * The app's side of the map. A DOM component's props are all sent again at every render, so the
 * drawing goes as commands instead, each when its part changes. The page says 'ready' whenever it
 * starts, also after the phone has reclaimed its web view, and is then told everything afresh.
 */
export function useMapBridge(drawing, handlers) {
  const canvasRef = useRef(null);
  const sent = useRef({});
  const [page, setPage] = useState(null);
  const [hasImagery, setHasImagery] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!page) return;
    const before = sent.current.page === page ? sent.current.drawing : {};
    for (const command of commandsBetween(before, drawing)) page.send(...command);
    sent.current = { page, drawing };
  });

  function send(command, detail) {
    canvasRef.current?.run(command, detail);
  }

  const listeners = {
    ...handlers,
    ready: () => setPage({ send }),
    imagery: setHasImagery,
    failure: () => setHasFailed(true),
  };

  return {
    canvasRef,
    onEvent: (event, detail) => listeners[event]?.(detail),
    isReady: page !== null,
    hasImagery,
    hasFailed,
    retry() {
      // Expo binds a ref to a new web view only while the ref is empty.
      canvasRef.current = null;
      setHasFailed(false);
    },
    zoomBy: (steps) => page.send('zoomBy', steps),
  };
}
