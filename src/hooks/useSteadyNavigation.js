import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';

/** A preloaded screen gets a new `navigation` as it opens. These stay the same, so nothing redraws. */
export function useSteadyNavigation() {
  const { navigate, goBack, setParams } = useNavigation();
  return {
    navigate: useLatestCallback(navigate),
    goBack: useLatestCallback(goBack),
    setParams: useLatestCallback(setParams),
  };
}
