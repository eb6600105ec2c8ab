import { View } from 'react-native';
import { RADIUS, TONE } from '../constants/theme.js';
import Icon from './Icon';
import { styleBy } from './styleBy.js';

/** An icon on a tinted circle. */
export default function Disc({ icon, size = 40, tone = 'brand' }) {
  return (
    <View style={discOf(size, tone)}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={TONE[tone].ink} />
    </View>
  );
}

const discOf = styleBy((size, tone) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.round,
  backgroundColor: TONE[tone].fill,
}));
