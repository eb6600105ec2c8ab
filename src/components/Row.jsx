import { View } from 'react-native';
import { SPACE } from '../constants/theme.js';

export default function Row({ gap = SPACE.md, align = 'center', wrap, style, ...rest }) {
  const layout = {
    flexDirection: 'row',
    alignItems: align,
    gap,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[layout, style]} {...rest} />;
}
