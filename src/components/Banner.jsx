import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TONE } from '../constants/theme.js';
import { useSpokenNotice } from '../hooks/useSpokenNotice.js';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const ICONS = {
  bad: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
  good: 'checkmark-circle',
};

/** A problem or a notice. With no message it takes no room. */
export default function Banner({ message, tone = 'bad', icon = ICONS[tone] }) {
  useSpokenNotice(tone === 'bad' && message);
  if (!message) return null;
  const { ink, fill } = TONE[tone];
  return (
    <Row
      role={tone === 'bad' ? 'alert' : undefined}
      gap={SPACE.sm}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={20} color={ink} />
      <AppText variant="detail" color={ink} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.inner },
  message: { flex: 1 },
});
