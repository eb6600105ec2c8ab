import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';
import { COLOR } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import Mark from './Mark';
import { styleBy } from './styleBy.js';

const POINTS_ALONG_THE_TEXT = /back|forward|undo|redo|send|log-out|list/;

/** An Ionicon, or the app's own mark under the name "palm". AppFrame has loaded the font. */
export default function Icon({ name, size = 22, color = COLOR.frond }) {
  const { isRtl } = useWords();
  if (name === 'palm') return <Mark size={size * 1.25} color={color} style={overhangOf(size)} />;
  const look = lookOf(size, color, isRtl && POINTS_ALONG_THE_TEXT.test(name));
  return (
    <Text aria-hidden allowFontScaling={false} style={look}>
      {String.fromCharCode(Ionicons.getRawGlyphMap()[name])}
    </Text>
  );
}

// The mark's thin fronds are drawn larger than a glyph, in a glyph's room.
const overhangOf = styleBy((size) => ({ marginVertical: -size / 10 }));

const lookOf = styleBy((fontSize, color, mirrored) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
  color,
  userSelect: 'none',
  ...(mirrored && { transform: [{ scaleX: -1 }] }),
}));
