import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../constants/theme.js';
import { noteTap } from './secondTap.js';

// As on a phone, a tap in a browser leaves the keyboard and its field as they are.
const keepFocus = (event) => event.preventDefault();

/** Anything that can be tapped: big enough for a thumb, and fading while pressed. */
export default function Touchable({ role = 'button', label, disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onMouseDown={keepFocus}
      onPressIn={noteTap}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
