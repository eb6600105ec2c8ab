import { View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { styleBy } from './styleBy.js';

export default function Row({ gap = SPACE.md, align = 'center', wrap, style, ...rest }) {
  return <View style={[layoutOf(gap, align, wrap), style]} {...rest} />;
}

const layoutOf = styleBy((gap, alignItems, wrap) => ({
  flexDirection: 'row',
  alignItems,
  gap,
  flexWrap: wrap ? 'wrap' : 'nowrap',
}));
