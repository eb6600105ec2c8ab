import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TONE } from '../constants/theme.js';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import { styleBy } from './styleBy.js';

export default function Pill({ label, icon, tone = 'brand' }) {
  const { ink } = TONE[tone];
  return (
    <Row gap={SPACE.xs} style={pillOf(tone)}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <AppText variant="tag" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});

const pillOf = styleBy((tone) => ({
  maxWidth: '100%',
  minHeight: 28,
  paddingHorizontal: 10,
  borderRadius: RADIUS.round,
  backgroundColor: TONE[tone].fill,
}));
