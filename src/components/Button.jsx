import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLOR, RADIUS, SHADOW, SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const KINDS = {
  main: { ink: COLOR.forest, box: { backgroundColor: COLOR.lime, ...SHADOW.button } },
  danger: { ink: COLOR.card, box: { backgroundColor: COLOR.danger } },
  outline: {
    ink: COLOR.forest,
    box: { backgroundColor: COLOR.card, borderColor: COLOR.outline, borderWidth: 1 },
  },
  plain: { ink: COLOR.frond },
  onForest: { ink: COLOR.lime },
  plainDanger: { ink: COLOR.danger },
};

export default function Button({ label, kind = 'main', icon, busy, disabled, onPress, style }) {
  const { ink, box } = KINDS[kind];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, box, style]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <AppText
        variant={kind === 'main' ? 'section' : 'strong'}
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
