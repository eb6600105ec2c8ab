import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { COLOR, RADIUS, SHADOW, SPACE } from '../constants/theme.js';
import { useSpokenNotice } from '../hooks/useSpokenNotice.js';
import { useWords } from '../hooks/useWords.js';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import TapGuard from './TapGuard';
import Touchable from './Touchable';
import { selectShown, useToasts } from './toast.js';

// Undo may come up where Delete was, and nobody means to press it before they could have read it.
const READING_MS = 700;

function Strip({ message, icon = 'checkmark-circle', undo, children }) {
  const { t } = useWords();
  useSpokenNotice(message);
  return (
    <Row role="status" style={[styles.strip, !undo && styles.untouchable]}>
      {children || <Icon name={icon} color={COLOR.lime} />}
      <AppText variant="detail" color={COLOR.card} style={styles.message}>
        {message}
      </AppText>
      {undo && <Button kind="onForest" label={t('common.undo')} onPress={undo} />}
      {undo && <TapGuard ms={READING_MS} />}
    </Row>
  );
}

function Unfold({ count, onPress }) {
  const { t, format } = useWords();
  return (
    <Touchable
      label={format.facts(t('common.earlierChanges'), count)}
      onPress={onPress}
      style={styles.unfold}
    >
      <Icon name="chevron-up" size={16} color={COLOR.lime} />
      <AppText variant="tag" color={COLOR.lime}>
        {format.leftToRight(`+${count}`)}
      </AppText>
    </Touchable>
  );
}

/** Earlier offers fold behind the latest, so that quick work does not bury the screen. */
export default function Toasts() {
  const toasts = useToasts(useShallow(selectShown));
  const [unfoldedFrom, unfold] = useState();
  const offers = toasts.filter((toast) => toast.undo);
  const latest = offers.at(-1);
  const folded = latest === unfoldedFrom ? [] : offers.slice(0, -1);
  const strips = toasts.filter((toast) => !folded.includes(toast));
  // A strip that moves into another's place is new to the thumb, so it is guarded afresh.
  return strips.map((toast, index) => (
    <Strip key={`${toast.timer} ${strips.length - index}`} {...toast}>
      {toast === latest && folded.length > 0 && (
        <Unfold count={folded.length} onPress={() => unfold(latest)} />
      )}
    </Strip>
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
  unfold: { marginHorizontal: -SPACE.md, alignItems: 'center', justifyContent: 'center' },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACE.sm, paddingEnd: SPACE.sm },
});
