import { StyleSheet, View } from 'react-native';
import { percentOf } from '../../../domain/ai/confidence.js';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { COLOR, RADIUS, SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';

export default function ConfidenceBar({ label, confidence, color = COLOR.outline }) {
  const { format } = useWords();
  const percent = `${percentOf(confidence)}%`;
  return (
    <View accessible style={styles.gauge}>
      <Row>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="strong">{format.leftToRight(percent)}</AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.track, { width: percent, backgroundColor: color }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: SPACE.xs },
  label: { flex: 1 },
  track: { height: 8, borderRadius: RADIUS.round, backgroundColor: COLOR.hairline },
});
