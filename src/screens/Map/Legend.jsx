import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { MAP_COLOR, PALM_MARKS, SHAPE_BOX, SHAPES } from '../../constants/mapTheme.js';
import { SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';
import { usePalmWords } from '../Palms/usePalmWords.js';

export default function Legend({ entries }) {
  const { t, format } = useWords();
  const { varietyLabel } = usePalmWords();

  function labelOf({ health, variety, isMixed }) {
    if (health) return t(`palms.healths.${health}`);
    return isMixed ? t('map.legend.others') : varietyLabel(variety);
  }

  return (
    <Row wrap gap={0} role="list" aria-label={t('map.legend.label')}>
      {entries.map((entry) => {
        const { shape, color } = PALM_MARKS[entry.mark];
        return (
          <Row key={entry.mark} accessible role="listitem" gap={SPACE.sm} style={styles.entry}>
            <Svg width={SHAPE_BOX} height={SHAPE_BOX} aria-hidden>
              <Path
                d={SHAPES[shape]}
                fill={color}
                stroke={MAP_COLOR.edge}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            </Svg>
            <AppText variant="detail" style={styles.name}>
              {labelOf(entry)}
            </AppText>
            <AppText variant="label">{format.number(entry.total)}</AppText>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { width: '50%', minHeight: 28, paddingHorizontal: SPACE.sm },
  name: { flexShrink: 1 },
});
