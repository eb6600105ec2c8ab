import { StyleSheet } from 'react-native';

import { shiftedBy } from '../../../domain/geometry/measure.js';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { COLOR, RADIUS, SHADOW } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';

const STEP_M = 0.5;

const WAYS = [
  { way: 'west', metres: [-STEP_M, 0], rotate: '-90deg' },
  { way: 'north', metres: [0, STEP_M], rotate: '0deg' },
  { way: 'south', metres: [0, -STEP_M], rotate: '180deg' },
  { way: 'east', metres: [STEP_M, 0], rotate: '90deg' },
];

/** Arrows that move a `position` a little. They follow the map, so west stays on the left. */
export default function NudgePad({ position, onMove }) {
  const { t, isRtl } = useWords();
  return (
    <Row gap={0} style={[styles.pad, isRtl && styles.unmirrored]}>
      {WAYS.map(({ way, metres, rotate }) => (
        <IconButton
          key={way}
          icon="arrow-up"
          color={COLOR.forest}
          label={t(`map.nudge.${way}`)}
          onPress={() => onMove(shiftedBy(position, metres))}
          style={{ transform: [{ rotate }] }}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pad: { backgroundColor: COLOR.card, borderRadius: RADIUS.round, ...SHADOW.floating },
  unmirrored: { flexDirection: 'row-reverse' },
});
