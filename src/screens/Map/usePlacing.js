import { useEffect, useState } from 'react';

import { toPolygon } from '../../../domain/geometry/rings.js';
import { GROWING_REGIONS } from '../../../domain/growingRegions.js';
import { useServices } from '../../hooks/useServices.js';
import { viewAt, viewOf } from '../../map/views.js';
import { ZOOM } from '../../map/zoom.js';

/**
 * Where the editor's map looks: at the drawing if there is one, or else where the phone is. Failing
 * that, `askReason` says why the user is being asked.
 */
export function usePlacing(rings) {
  const { location } = useServices();
  const isBlank = rings[0].length === 0;
  const [view, setView] = useState(() =>
    isBlank ? viewAt(GROWING_REGIONS[0], ZOOM.farm) : viewOf(toPolygon(rings)),
  );
  const [isLocating, setIsLocating] = useState(isBlank);
  const [askReason, setAskReason] = useState(null);

  // A fix that arrives after the user has moved on must not pull the map from under them.
  useEffect(() => {
    if (!isLocating) return undefined;
    let isWanted = true;
    function finish(position, reason) {
      if (!isWanted) return;
      setIsLocating(false);
      if (position) setView(viewAt(position, ZOOM.farm));
      else setAskReason(reason);
    }
    location.current().then(
      (position) => finish(position, 'denied'),
      () => finish(null, 'noFix'),
    );
    return () => {
      isWanted = false;
    };
  }, [isLocating, location]);

  return {
    view,
    isLocating,
    askReason,
    locate: () => setIsLocating(true),
    stopLocating: () => setIsLocating(false),
    ask() {
      setIsLocating(false);
      setAskReason('asked');
    },
    stopAsking: () => setAskReason(null),
    choose(chosen) {
      setView(chosen);
      setAskReason(null);
    },
  };
}
