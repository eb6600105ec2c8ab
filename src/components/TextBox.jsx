import { Platform, StyleSheet, TextInput } from 'react-native';
import { fontStyle } from '../constants/fonts.js';
import { COLOR, RADIUS, SPACE, TYPE } from '../constants/theme.js';
import { useLock } from '../hooks/useBarrier.js';
import { useWords } from '../hooks/useWords.js';
import { scriptOf } from './AppText';

/** A bare text input. `ltr` is for numbers and addresses, which read that way in every language. */
export default function TextBox({ label, value, onChange, ltr, style, ...rest }) {
  const { language, isRtl } = useWords();
  const { lineHeight, ...font } = fontStyle(
    scriptOf(value || rest.placeholder, language),
    TYPE.body,
  );
  return (
    <TextInput
      aria-label={label}
      value={value}
      readOnly={Boolean(useLock())}
      onChangeText={onChange}
      placeholderTextColor={COLOR.quiet}
      // On iOS the page brings a growing box above the keyboard only if it does not scroll.
      scrollEnabled={!rest.multiline || Boolean(rest.rows)}
      dir={ltr ? 'ltr' : 'auto'}
      style={[
        styles.input,
        font,
        { textAlign: isRtl ? 'right' : 'left' },
        ltr && styles.leftToRight,
        rest.multiline && [styles.tall, { lineHeight }],
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: SPACE.md,
    paddingVertical: 0,
    borderRadius: RADIUS.card,
    color: COLOR.forest,
    outlineColor: COLOR.frond,
  },
  // A phone has no `dir`, and would show "1-20, 35" as "35 ,1-20".
  leftToRight: Platform.select({ native: { direction: 'ltr', writingDirection: 'ltr' }, web: {} }),
  tall: { minHeight: 100, paddingVertical: SPACE.md, verticalAlign: 'top' },
});
