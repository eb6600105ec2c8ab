import { Platform, StyleSheet, View } from 'react-native';

/** Fills its parent. While `hidden` under something else it stays laid out, and so returns at once. */
export default function Offstage({ hidden, children }) {
  return (
    <View
      aria-hidden={hidden}
      style={[StyleSheet.absoluteFill, styles.stage, hidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: Platform.select({ web: { contain: 'strict' }, default: {} }),
  hidden: {
    opacity: 0,
    ...Platform.select({
      web: { contentVisibility: 'hidden' },
      default: { pointerEvents: 'none' },
    }),
  },
});
