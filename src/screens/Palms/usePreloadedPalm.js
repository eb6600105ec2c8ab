import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

const PAUSE_MS = 400;

/** Draws a palm's page out of sight once the user pauses, so that it opens at once if it is wanted. */
export function usePreloadedPalm(farmId, palmId) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!palmId || !isFocused) return undefined;
    const timer = setTimeout(navigation.preload, PAUSE_MS, 'PalmDetail', { farmId, palmId });
    return () => clearTimeout(timer);
  }, [navigation, isFocused, farmId, palmId]);
}
