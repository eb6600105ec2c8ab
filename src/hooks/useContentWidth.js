import { useWindowDimensions } from 'react-native';
import { PHONE_WIDTH, SPACE } from '../constants/theme.js';

/** The width of a card between a screen's gutters, known before the first layout. */
export const useContentWidth = () =>
  Math.min(useWindowDimensions().width, PHONE_WIDTH) - 2 * SPACE.lg;
