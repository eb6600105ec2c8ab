import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { fontStyle } from '../constants/fonts.js';
import { COLOR, SPACE, TYPE } from '../constants/theme.js';
import { useLock } from '../hooks/useBarrier.js';
import { useWords } from '../hooks/useWords.js';
import { scriptOf } from './AppText';
import { inputBox } from './Field';

/**
 * A text input in its box, which it shares with anything at its `start` or `end`. `ltr` is for numbers
 * and addresses, which read that way in every language.
 */
export default function TextBox({
  label,
  value,
  onChange,
  onFocus,
  invalid,
  ltr,
  start,
  end,
  style,
  boxStyle,
  ...rest
}) {
  const [focused, setFocused] = useState(false);
  const { language, isRtl } = useWords();
  const { lineHeight, ...font } = fontStyle(
    scriptOf(value || rest.placeholder, language),
    TYPE.body,
  );
  return (
    <View
      style={[inputBox(invalid), focused && [styles.ring, invalid && styles.badRing], boxStyle]}
    >
      {start}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        value={value}
        readOnly={Boolean(useLock())}
        onChangeText={onChange}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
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
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: SPACE.md,
    paddingVertical: 0,
    color: COLOR.forest,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  ring: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2, outlineColor: COLOR.frond },
  badRing: { outlineColor: COLOR.danger },
  // A phone has no `dir`, and would show "1-20, 35" as "35 ,1-20".
  leftToRight: Platform.select({ native: { direction: 'ltr', writingDirection: 'ltr' }, web: {} }),
  tall: { minHeight: 100, paddingVertical: SPACE.md, verticalAlign: 'top' },
});
