import { useEffect, useRef, useState } from 'react';

import { changedMoves, packPalms } from './palmMessages.js';

const NO_CROSSINGS = [];
const NO_MOVES = {};

/**
 * The app's side of the map. A DOM component's props are all sent again at every render, so the
 * drawing goes as commands instead, each when its part changes. The page says 'ready' whenever it
 * starts, also after the phone has reclaimed its web view, and is then told everything afresh.
 */
export function useMapBridge(drawing, handlers) {
  const { view, rings, palms, spacingM, markedIndex } = drawing;
  const { tool = 'view', crossings = NO_CROSSINGS, moves = NO_MOVES, firstNewIndex = 0 } = drawing;
  const canvasRef = useRef(null);
  const sentMoves = useRef(NO_MOVES);
  const [page, setPage] = useState(null);
  const [hasImagery, setHasImagery] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => page?.send('lookAt', view), [page, view]);
  useEffect(() => page?.send('chooseTool', tool), [page, tool]);

  useEffect(() => {
    page?.send('showOutline', { rings, crossings, hasHandles: tool === 'boundary' });
  }, [page, rings, crossings, tool]);

  useEffect(() => {
    page?.send('showPalms', { packed: packPalms(palms), spacingM, firstNewIndex });
    sentMoves.current = NO_MOVES;
  }, [page, palms, spacingM, firstNewIndex]);

  useEffect(() => {
    if (moves === sentMoves.current) return;
    page?.send('movePalms', changedMoves(palms, sentMoves.current, moves));
    sentMoves.current = moves;
  });

  useEffect(() => page?.send('markPalm', markedIndex), [page, markedIndex]);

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
    onEvent: (event, detail) => listeners[event](detail),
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
