import { useWindowDimensions } from 'react-native';
import { TARGET } from '../constants/theme.js';
import { useGuardedTap } from './secondTap.js';
import TapGuard from './TapGuard';

export default function SecondTapGuard() {
  const tap = useGuardedTap((state) => state.tap);
  const middle = useWindowDimensions().width / 2;
  if (!tap) return null;
  // Measured from the middle, since a right-to-left phone swaps left and right.
  const aroundTap = {
    top: tap.y - TARGET,
    height: 2 * TARGET,
    marginHorizontal: middle - TARGET,
    transform: [{ translateX: tap.x - middle }],
  };
  return <TapGuard key={tap.time} style={aroundTap} />;
}
