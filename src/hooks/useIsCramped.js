import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 340;

/** Whether a narrow screen or large text leaves a line less room than on a usual small phone. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
