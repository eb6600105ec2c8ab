import Svg, { Path } from 'react-native-svg';
import { MARK_PATH } from '../constants/mark.js';

export default function Mark({ size, color, style }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden style={style}>
      <Path d={MARK_PATH} fill={color} stroke={color} strokeWidth={1} strokeLinejoin="round" />
    </Svg>
  );
}
