import { StyleSheet, View } from 'react-native';
import { fontStyle } from '../constants/fonts.js';
import { COLOR, SPACE, TYPE } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import { wrappable } from '../i18n/format.js';
import AppText, { scriptOf } from './AppText';
import Row from './Row';
import Touchable from './Touchable';

const ROOM_FOR_LARGE_DIGITS = 18;

/** A row of `{ value, label, onPress? }` figures, parted by hairlines. */
export default function Figures({ figures, style }) {
  const { language } = useWords();
  const longest = Math.max(...figures.map(({ value }) => String(value).length));
  const variant = longest * figures.length > ROOM_FOR_LARGE_DIGITS ? 'section' : 'heading';
  // A figure with a word in it stands on a taller line, which the others share to stay level.
  const script = scriptOf(figures.map(({ value }) => value).join(), language);
  const { lineHeight } = fontStyle(script, TYPE[variant]);
  return (
    <Row gap={0} align="stretch" style={style}>
      {figures.map(({ value, label, onPress }, index) => {
        const Box = onPress ? Touchable : View;
        return (
          <Box
            key={label}
            accessible
            onPress={onPress}
            style={[styles.figure, index > 0 && styles.parted]}
          >
            <AppText variant={variant} centered style={{ lineHeight }}>
              {wrappable(value)}
            </AppText>
            <AppText variant="caption" centered>
              {label}
            </AppText>
          </Box>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, paddingHorizontal: SPACE.xs },
  parted: { borderStartWidth: 1, borderColor: COLOR.hairline },
});
