import { StyleSheet, View } from 'react-native';
import { COLOR, SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Row from './Row';

/** The working of a figure, as `{ label, value, total? }` lines. A total stands in bold under a rule. */
export default function Ledger({ lines }) {
  return (
    <View>
      {lines.filter(Boolean).map(({ label, value, total }) => (
        <Row key={label} accessible style={[styles.line, total && styles.total]}>
          <AppText variant={total ? 'strong' : 'body'} style={styles.label}>
            {label}
          </AppText>
          <AppText variant={total ? 'section' : 'body'}>{value}</AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACE.xs },
  total: {
    marginTop: SPACE.xs,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: COLOR.hairline,
  },
  label: { flex: 1 },
});
