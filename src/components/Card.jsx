import { StyleSheet, View } from 'react-native';
import { COLOR, RADIUS, SHADOW, SPACE } from '../constants/theme.js';
import Touchable from './Touchable';

/** A white card, which can be tapped if it has `onPress`. `flush` content reaches its edges. */
export default function Card({ flush, style, ...rest }) {
  const Box = rest.onPress ? Touchable : View;
  return <Box style={[styles.card, flush ? styles.flush : styles.padded, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLOR.card, borderRadius: RADIUS.card, ...SHADOW.card },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  flush: { overflow: 'hidden' },
});
