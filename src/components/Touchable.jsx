import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../constants/theme.js';
import { pressOnLift } from './pressOnLift';
import { noteTap } from './secondTap.js';

/** Anything that can be tapped: big enough for a thumb, and fading while pressed. */
export default function Touchable({ role = 'button', label, disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={noteTap}
      onPressOut={pressOnLift(rest.onPress)}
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
