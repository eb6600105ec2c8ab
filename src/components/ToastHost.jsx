import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLOR, RADIUS, SHADOW, SPACE } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import TapGuard from './TapGuard';

const ABOVE_PINNED_BUTTON = 88;

function Strip({ message, icon = 'checkmark-circle', undo }) {
  const { t } = useWords();
  return (
    <Row role="status" style={[styles.strip, !undo && styles.untouchable]}>
      <Icon name={icon} color={COLOR.lime} />
      <AppText variant="detail" color={COLOR.card} style={styles.message}>
        {message}
      </AppText>
      {undo && <Button kind="onForest" label={t('common.undo')} onPress={undo} />}
      {undo && <TapGuard />}
    </Row>
  );
}

function Strips({ isVisible, props: toasts }) {
  const showing = isVisible ? Object.values(toasts).filter(Boolean) : [];
  return showing.map((toast) => <Strip key={toast.timer} {...toast} />);
}

// The stock toasts do not mirror, and have no button.
const CONFIG = { strips: Strips };

export default function ToastHost() {
  const offset = useSafeAreaInsets().bottom + ABOVE_PINNED_BUTTON;
  return (
    <Toast
      config={CONFIG}
      type="strips"
      position="bottom"
      bottomOffset={offset}
      autoHide={false}
      swipeable={false}
    />
  );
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
