import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { COLOR, RADIUS, SPACE } from '../../constants/theme.js';

export default function MapHint({ icon = 'finger-print', message }) {
  return (
    <Row gap={SPACE.sm} aria-live="polite" style={styles.hint}>
      <Icon name={icon} size={18} color={COLOR.lime} />
      <AppText variant="detail" color={COLOR.card} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: {
    pointerEvents: 'none',
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    backgroundColor: COLOR.forest,
    borderRadius: RADIUS.sheet,
  },
  message: { flexShrink: 1 },
});
