import Offstage from '../components/Offstage';
import { useIsInSight } from '../hooks/screenInSight';

// A phone keeps a covered screen laid out. In a browser the stack does so only under a transparent one.
export const SCENE_OPTIONS = { headerShown: false, presentation: 'transparentModal' };

export default function Scene({ children }) {
  return <Offstage hidden={!useIsInSight()}>{children}</Offstage>;
}
