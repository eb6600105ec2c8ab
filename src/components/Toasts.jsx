import { StyleSheet } from 'react-native';
import { COLOR, RADIUS, SHADOW, SPACE } from '../constants/theme.js';
import { useSpokenNotice } from '../hooks/useSpokenNotice.js';
import { useWords } from '../hooks/useWords.js';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import TapGuard from './TapGuard';
import { useToasts } from './toast.js';

// Undo may come up where Delete was, and nobody means to press it before they could have read it.
const READING_MS = 700;

function Strip({ message, icon = 'checkmark-circle', undo }) {
  const { t } = useWords();
  useSpokenNotice(message);
  return (
    <Row role="status" style={[styles.strip, !undo && styles.untouchable]}>
      <Icon name={icon} color={COLOR.lime} />
      <AppText variant="detail" color={COLOR.card} style={styles.message}>
        {message}
      </AppText>
      {undo && <Button kind="onForest" label={t('common.undo')} onPress={undo} />}
      {undo && <TapGuard ms={READING_MS} />}
    </Row>
  );
}

export default function Toasts() {
  const toasts = useToasts((state) => state.toasts);
  // A strip that moves into another's place is new to the thumb, so it is guarded afresh.
  return toasts.map((toast, index) => (
    <Strip key={`${toast.timer} ${toasts.length - index}`} {...toast} />
  ));
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: 'stretch',
    minHeight: 52,
    marginTop: SPACE.sm,
    marginHorizontal: SPACE.lg,
    paddingStart: SPACE.lg,
    backgroundColor: COLOR.forest,
    borderRadius: RADIUS.card,
    ...SHADOW.floating,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACE.sm, paddingEnd: SPACE.sm },
});
