import { ScrollView, StyleSheet } from 'react-native';

import TapGuard from '../../components/TapGuard';
import { PANEL_OVERLAP } from '../../constants/mapTheme.js';
import { COLOR, RADIUS, SPACE } from '../../constants/theme.js';

/**
 * The controls under the map. They scroll when the keyboard or large text leaves too little room.
 * When the `stage` changes, a double tap on Generate must not press the Save that takes its place.
 */
export default function MapPanel({ stage, children }) {
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {children}
      <TapGuard key={stage} style={styles.lastRow} />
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
  lastRow: { top: 'auto', height: 68 },
  content: { padding: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.md },
});
