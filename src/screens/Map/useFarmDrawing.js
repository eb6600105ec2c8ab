import { useState } from 'react';

import { toRings } from '../../../domain/geometry/rings.js';
import { listPalms } from '../../../domain/palms/grove.js';
import { useFarm, useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { viewAt, viewOf } from '../../map/views.js';
import { ZOOM } from '../../map/zoom.js';
import { LEGENDS } from './legends.js';
import { useHere } from './useHere.js';

/** A saved farm's drawing, coloured by 'health' or 'variety', which opens on `palmId` if given. */
export function useFarmDrawing(farmId, colouring, palmId) {
  const { t } = useWords();
  const { boundary, spacingM } = useFarm(farmId);
  const grove = useGrove(farmId);
  const palms = listPalms(grove);
  const { markOf, entries } = LEGENDS[colouring](grove);
  const [missed, setMissed] = useState(null);
  const [view, setView] = useState(() => {
    const palm = palms.find(({ id }) => id === palmId);
    return palm ? viewAt(palm, ZOOM.palm) : viewOf(boundary);
  });
  const { here, isLocating, locate } = useHere({
    onFound: (position) => look(viewAt(position, ZOOM.palm)),
    onMissed: setMissed,
  });

  function look(next) {
    setMissed(null);
    setView(next);
  }

  return {
    drawing: { view, outline: { rings: toRings(boundary) }, palms, markOf, spacingM, here },
    legend: entries,
    isLocating,
    locationProblem: missed && !isLocating && t(`map.here.${missed}`),
    locate,
    showWholeFarm: () => look(viewOf(boundary)),
  };
}
