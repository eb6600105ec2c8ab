import { useEffect, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLOR, PHONE_WIDTH, RADIUS, SPACE } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import AppText from './AppText';
import IconButton from './IconButton';
import Mirrored from './Mirrored';
import Row from './Row';
import { guardLastTap, noteTap } from './secondTap.js';
import TapGuard from './TapGuard';
import { takeOverToasts } from './toast.js';
import Toasts from './Toasts';

/** A bottom sheet, open for as long as it is rendered. Its `footer` stays pinned. */
export default function Sheet({ title, subtitle, onClose, footer, children, ...modal }) {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => takeOverToasts(), []);
  useLayoutEffect(() => guardLastTap, []);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose} {...modal}>
      <Mirrored>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          onAccessibilityEscape={onClose}
          style={[styles.stage, { paddingTop: top }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPressIn={noteTap}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.toasts}>
            <Toasts />
          </View>
          <View style={[styles.sheet, { paddingBottom: bottom + SPACE.md }]}>
            <Row gap={0} align="flex-start" style={styles.head}>
              <View style={styles.titles}>
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
        <TapGuard />
      </Mirrored>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: COLOR.backdrop,
  },
  toasts: { width: '100%', maxWidth: PHONE_WIDTH, paddingBottom: SPACE.sm },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: PHONE_WIDTH,
    maxHeight: '90%',
    backgroundColor: COLOR.card,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
  head: { paddingStart: SPACE.lg, paddingEnd: SPACE.xs, paddingTop: SPACE.sm },
  titles: { flex: 1, paddingTop: 10 },
  body: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.md },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.sm },
});
