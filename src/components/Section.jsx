import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import AppText from './AppText';
import Row from './Row';

/** A titled part of a screen, with room for one `action` beside the title. */
export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <Row>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.xs },
  title: { flex: 1 },
});
