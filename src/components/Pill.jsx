import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TONE } from '../constants/theme.js';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function Pill({ label, icon, tone = 'brand' }) {
  const { ink, fill } = TONE[tone];
  return (
    <Row gap={SPACE.xs} style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <AppText variant="tag" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  pill: { maxWidth: '100%', minHeight: 28, paddingHorizontal: 10, borderRadius: RADIUS.round },
});
