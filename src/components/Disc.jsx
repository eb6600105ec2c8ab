import { StyleSheet, View } from 'react-native';
import { RADIUS, TONE } from '../constants/theme.js';
import Icon from './Icon';

/** An icon on a tinted circle. */
export default function Disc({ icon, size = 40, tone = 'brand' }) {
  const { ink, fill } = TONE[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
