import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLOR, RADIUS, SHADOW, SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const ABOVE_PINNED_BUTTON = 88;

function Notice({ message, icon }) {
  return (
    <Row role="status" style={styles.toast}>
      <Icon name={icon} color={COLOR.lime} />
      <AppText variant="detail" color={COLOR.card} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

// The stock toasts do not mirror, and stay readable to screen readers once hidden.
const CONFIG = { notice: ({ isVisible, props }) => isVisible && <Notice {...props} /> };

export default function ToastHost() {
  const offset = useSafeAreaInsets().bottom + ABOVE_PINNED_BUTTON;
  return <Toast config={CONFIG} type="notice" position="bottom" bottomOffset={offset} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    marginHorizontal: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    backgroundColor: COLOR.forest,
    borderRadius: RADIUS.card,
    ...SHADOW.floating,
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
});
