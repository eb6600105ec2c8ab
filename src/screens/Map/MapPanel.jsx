import { ScrollView, StyleSheet } from 'react-native';

import { COLOR, SPACE } from '../../constants/theme.js';

/** The controls under the map. They scroll when the keyboard or large text leaves too little room. */
export default function MapPanel({ children }) {
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, backgroundColor: COLOR.card },
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.md },
});
