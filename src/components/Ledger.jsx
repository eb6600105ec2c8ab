import { StyleSheet, View } from 'react-native';
import { COLOR, SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function Line({ label, value, total, ruled = total, color, onPress }) {
  const Box = onPress ? Touchable : View;
  return (
    <Box accessible onPress={onPress} style={[styles.line, ruled && styles.ruled]}>
      <AppText variant={total ? 'strong' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={total ? 'section' : 'body'} color={color}>
        {value}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={18} color={COLOR.quiet} />}
    </Box>
  );
}

/**
 * The working of a figure, as `{ label, value, total?, ruled?, color?, onPress? }` lines.
 * A total stands in bold under a rule.
 */
export default function Ledger({ lines }) {
  return (
    <View>
      {lines.filter(Boolean).map((line) => (
        <Line key={line.label} {...line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xs },
  ruled: {
    marginTop: SPACE.xs,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: COLOR.hairline,
  },
  label: { flex: 1 },
});
