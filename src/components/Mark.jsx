import Svg, { Path } from 'react-native-svg';
import { MARK_PATH } from '../constants/mark.js';

export default function Mark({ size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={MARK_PATH} fill={color} stroke={color} strokeWidth={1} strokeLinejoin="round" />
    </Svg>
  );
}
