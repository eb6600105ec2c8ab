import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../hooks/useServices.js';
import { useWords } from '../../hooks/useWords.js';

/**
 * Where the user stands, once `locate` has found them, and from then on as they walk.
 * `onMissed` is told why they were not found: 'denied' or 'noFix'.
 */
export function useHere({ atOnce = false, onFound, onMissed }) {
  const { t } = useWords();
  const { location } = useServices();
  const [position, setPosition] = useState(null);
  const [isLocating, setIsLocating] = useState(atOnce);
  const isFollowing = useIsFocused() && position !== null;

  const finish = useEffectEvent((found, reason) => {
    setIsLocating(false);
    setPosition(found);
    if (found) onFound(found);
    else onMissed(reason);
  });

  // A fix that arrives after the user has moved on must not pull the map from under them.
  useEffect(() => {
    if (!isLocating) return undefined;
    let isWanted = true;
    location.current().then(
      (found) => isWanted && finish(found, 'denied'),
      () => isWanted && finish(null, 'noFix'),
    );
    return () => {
      isWanted = false;
    };
  }, [isLocating, location]);

  useEffect(() => {
    if (!isFollowing) return undefined;
    // A dot that cannot follow would soon mislead, so it goes.
    const following = location.follow(setPosition).catch(() => setPosition(null));
    return () => void following.then((stop) => stop?.());
  }, [isFollowing, location]);

  return {
    here: position && { ...position, label: t('map.here.label') },
    isLocating,
    locate: () => setIsLocating(true),
    stopLocating: () => setIsLocating(false),
  };
}
