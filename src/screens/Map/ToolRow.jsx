import { StyleSheet } from 'react-native';

import Row from '../../components/Row';
import { SPACE } from '../../constants/theme.js';

/** The panel's middle row. Figures and tools take the same height, so the map holds still. */
export default function ToolRow({ children }) {
  return (
    <Row gap={SPACE.xs + 2} align="stretch" style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64 },
});
