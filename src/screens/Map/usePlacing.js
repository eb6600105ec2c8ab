import { useState } from 'react';

import { toPolygon } from '../../../domain/geometry/rings.js';
import { GROWING_REGIONS } from '../../../domain/growingRegions.js';
import { viewAt, viewOf } from '../../map/views.js';
import { ZOOM } from '../../map/zoom.js';
import { useHere } from './useHere.js';

/**
 * Where the editor's map looks: at the drawing or the saved boundary, or else where the phone is.
 * Failing that, `askReason` says why the user is being asked.
 */
export function usePlacing(rings, boundary) {
  const land = rings[0].length > 0 ? toPolygon(rings) : boundary;
  const [view, setView] = useState(() =>
    land ? viewOf(land) : viewAt(GROWING_REGIONS[0], ZOOM.farm),
  );
  const [askReason, setAskReason] = useState(null);
  const locating = useHere({
    atOnce: !land,
    onFound: (position) => setView(viewAt(position, land ? ZOOM.palm : ZOOM.farm)),
    onMissed: setAskReason,
  });

  return {
    ...locating,
    view,
    askReason,
    ask() {
      locating.stopLocating();
      setAskReason('asked');
    },
    stopAsking: () => setAskReason(null),
    choose(chosen) {
      setView(chosen);
      setAskReason(null);
    },
  };
}
