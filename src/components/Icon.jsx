import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import { COLOR } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import Mark from './Mark';

const POINTS_ALONG_THE_TEXT = /back|forward|undo|redo|send|log-out|list/;

/** An Ionicon, or the app's own mark under the name "palm". */
export default function Icon({ name, size = 22, color = COLOR.frond }) {
  const { isRtl } = useWords();
  if (name === 'palm') return <Mark size={size * 1.25} color={color} />;
  const style = isRtl && POINTS_ALONG_THE_TEXT.test(name) ? styles.mirrored : undefined;
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
