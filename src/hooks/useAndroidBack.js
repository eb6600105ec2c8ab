import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's Back takes a step back inside the screen, and does not leave it. */
export function useAndroidBack(isActive, stepBack) {
  const onBack = useEffectEvent(() => {
    stepBack();
    return true;
  });
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    return BackHandler.addEventListener('hardwareBackPress', () => onBack()).remove;
  }, [isActive]);
}
