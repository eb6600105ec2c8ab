import { ScrollView, StyleSheet } from 'react-native';

import { PANEL_OVERLAP } from '../../constants/mapTheme.js';
import { COLOR, RADIUS, SPACE } from '../../constants/theme.js';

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
  panel: {
    flexGrow: 0,
    marginTop: -PANEL_OVERLAP,
    backgroundColor: COLOR.card,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
  content: { padding: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.md },
});
