import { Platform, Text } from 'react-native';
import { fontStyle } from '../constants/fonts.js';
import { COLOR, TYPE } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import { styleBy } from './styleBy.js';

// React Native mirrors 'left' in a right-to-left layout; a browser mirrors 'start'.
const START = Platform.select({ web: 'start', default: 'left' });
// Android ignores `writingDirection`, and orders a line by its first letter unless a mark leads it.
const LEADING_MARK = Platform.select({ android: { ltr: '\u200e', rtl: '\u200f' }, default: {} });
const ARABIC_SCRIPT = /[\u0600-\u06ff]/;
const LATIN = /( ?[\da-z](?:[\da-z,.:@ \u00a0-]*[\da-z])? ?| · )/i;

/** The font follows the text, so figures stay compact in Urdu and Arabic names read well in English. */
export function scriptOf(text, language) {
  if (!ARABIC_SCRIPT.test(text)) return 'en';
  return language === 'en' ? 'ar' : language;
}

// Nastaliq's own digits and Latin letters are too small to read in the sun.
const withClearLatin = (text, { bold }) =>
  text.split(LATIN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={{ fontFamily: 'System', fontWeight: bold ? '700' : '400' }}>
        {part}
      </Text>
    ),
  );

const lookOf = styleBy((script, variant, color, centered, direction) => ({
  ...fontStyle(script, TYPE[variant]),
  color: color ?? TYPE[variant].color ?? COLOR.forest,
  textAlign: centered ? 'center' : START,
  writingDirection: direction,
}));

/** All text in the app. `variant` is a key of TYPE; `language` is for text in another language. */
export default function AppText({
  variant = 'body',
  color,
  centered,
  language,
  style,
  children,
  ...rest
}) {
  const words = useWords();
  const script = scriptOf(String(children), language ?? words.language);
  const look = lookOf(script, variant, color, centered, words.direction);
  return (
    <Text dir={words.direction} style={[look, style]} {...rest}>
      {LEADING_MARK[words.direction]}
      {script === 'ur' && typeof children === 'string'
        ? withClearLatin(children, TYPE[variant])
        : children}
    </Text>
  );
}
