import { TARGET } from '../constants/theme.js';
import { useGuardedTap } from './secondTap.js';
import TapGuard from './TapGuard';

export default function SecondTapGuard() {
  const tap = useGuardedTap((state) => state.tap);
  return tap && <TapGuard key={tap.time} style={{ top: tap.y - TARGET, height: 2 * TARGET }} />;
}
