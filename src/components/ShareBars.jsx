import { StyleSheet, View } from 'react-native';
import { COLOR, RADIUS, SPACE } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

/** A card of the parts of a whole, each `{ key, label, value, text, details?, onPress? }` over its bar. */
export default function ShareBars({ parts }) {
  const { format } = useWords();
  const total = parts.reduce((sum, part) => sum + part.value, 0);

  function renderPart({ key, label, value, text, details = [], onPress }) {
    const Box = onPress ? Touchable : View;
    const percent = total && (100 * value) / total;
    return (
      <Box key={key} accessible onPress={onPress} style={styles.part}>
        <Row gap={SPACE.xs}>
          <AppText style={styles.label}>{label}</AppText>
          <AppText variant="strong">{text}</AppText>
          {onPress && <Icon name="chevron-forward" size={18} color={COLOR.quiet} />}
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <AppText variant="caption">
          {format.facts(`${format.number(percent, 1)}%`, ...details)}
        </AppText>
      </Box>
    );
  }
  return <Card>{parts.map(renderPart)}</Card>;
}

const styles = StyleSheet.create({
  part: { gap: SPACE.xs },
  label: { flex: 1 },
  track: { flexDirection: 'row', borderRadius: RADIUS.round, backgroundColor: COLOR.limeTint },
  bar: { height: 8, minWidth: 8, borderRadius: RADIUS.round, backgroundColor: COLOR.frond },
});
