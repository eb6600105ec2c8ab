import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme.js';

/** A scrolling column of cards, between the gutters. */
export default function Page(props) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.lg, paddingBottom: 2 * SPACE.roomy, gap: SPACE.md },
});
