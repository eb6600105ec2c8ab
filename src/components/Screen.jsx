import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLOR, SPACE } from '../constants/theme.js';
import Bar from './Bar';
import Page from './Page';

/**
 * The frame of every screen: the bar with its `actions`, a body that scrolls, and a pinned `footer`,
 * all clear of the notch, the home bar and the keyboard. A `bare` body lays itself out.
 */
export default function Screen({ title, actions, footer, bare, pageRef, children }) {
  const { bottom } = useSafeAreaInsets();
  // The keyboard covers the home bar, so the room left for that may lie under it too.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <Bar title={title} actions={actions} />
      {bare ? <View style={styles.screen}>{children}</View> : <Page ref={pageRef}>{children}</Page>}
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={[{ height: bottom }, footer && styles.underFooter]} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLOR.page },
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
    backgroundColor: COLOR.card,
    borderTopWidth: 1,
    borderColor: COLOR.hairline,
  },
  underFooter: { backgroundColor: COLOR.card },
});
