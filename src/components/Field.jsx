import { StyleSheet, View } from 'react-native';
import { COLOR, RADIUS, SPACE } from '../constants/theme.js';
import { useLock } from '../hooks/useBarrier.js';
import { useFaultRef } from '../hooks/useFaultyFields.js';
import { useSpokenNotice } from '../hooks/useSpokenNotice.js';
import AppText from './AppText';

/** The outlined box that every kind of input sits in. */
export const inputBox = (error) => [styles.box, error && styles.badBox];

/** A label above a control, and its error or hint below. */
export default function Field({ label, hint, error, style, children }) {
  useSpokenNotice(error);
  return (
    <View ref={useFaultRef(error)} style={[styles.field, useLock() && styles.locked, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText role="alert" variant="detail" color={COLOR.danger}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs + 2 },
  locked: { pointerEvents: 'none' },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: COLOR.card,
    borderWidth: 1,
    borderColor: COLOR.outline,
    borderRadius: RADIUS.card,
  },
  badBox: { borderColor: COLOR.danger },
});
