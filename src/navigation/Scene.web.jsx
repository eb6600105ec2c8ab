import { useIsFocused } from '@react-navigation/native';
import Offstage from '../components/Offstage';

// A phone keeps a covered screen laid out. In a browser the stack does so only under a transparent one.
export const SCENE_OPTIONS = { headerShown: false, presentation: 'transparentModal' };

export default function Scene({ children }) {
  return <Offstage hidden={!useIsFocused()}>{children}</Offstage>;
}
