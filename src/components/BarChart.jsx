import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { COLOR, SPACE } from '../constants/theme.js';
import { useContentWidth } from '../hooks/useContentWidth.js';
import { useWords } from '../hooks/useWords.js';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

const HEIGHT = 132;
const ROOM_FOR_CAPTION = 22;
const WIDEST_COLUMN = 44;
const LEAST_HEIGHT = 2;

/**
 * Fills a card with `columns` of `{ key, label, caption?, bars: [{ value, color }] }`, which run the way
 * the language does. With `onChoose` each can be tapped, and is read out by its `name`.
 */
export default function BarChart({ label, columns, chosen, onChoose }) {
  const { isRtl } = useWords();
  const width = useContentWidth() - 2 * SPACE.lg;
  const step = width / columns.length;
  const most = Math.max(...columns.flatMap(({ bars }) => bars.map((bar) => bar.value)));
  const tallest = HEIGHT - (columns[0].caption ? ROOM_FOR_CAPTION : 1);
  const heightOf = ({ value }) =>
    value > 0 ? Math.max(LEAST_HEIGHT, (tallest * value) / most) : 0;

  function drawColumn({ key, bars }, index) {
    const span = Math.min(step * 0.75, WIDEST_COLUMN);
    const size = span / bars.length;
    return bars.map((bar, place) => {
      const start = (index + 0.5) * step - span / 2 + place * size;
      const box = {
        x: isRtl ? width - start - size : start,
        y: HEIGHT - heightOf(bar),
        width: size,
      };
      // Its lower corners lie below the picture, which leaves only the top ones round.
      return (
        <Rect key={`${key}/${place}`} {...box} height={2 * HEIGHT} rx={size / 6} fill={bar.color} />
      );
    });
  }

  const Column = onChoose ? Touchable : View;
  const choice = ({ key, name }) =>
    onChoose && {
      role: 'radio',
      label: name,
      'aria-checked': key === chosen,
      onPress: () => onChoose(key),
    };
  return (
    <View>
      <Svg aria-hidden width={width} height={HEIGHT} style={styles.picture}>
        {[tallest, tallest / 2, 0.5].map((level) => (
          <Line
            key={level}
            x2={width}
            y1={HEIGHT - level}
            y2={HEIGHT - level}
            stroke={COLOR.hairline}
          />
        ))}
        {columns.map(drawColumn)}
      </Svg>
      <Row gap={0} role={onChoose ? 'radiogroup' : 'img'} aria-label={label}>
        {columns.map((column) => (
          <Column key={column.key} style={styles.column} {...choice(column)}>
            <View style={[styles.overBar, { paddingBottom: heightOf(column.bars[0]) }]}>
              {column.caption && (
                <AppText variant="tag" centered>
                  {column.caption}
                </AppText>
              )}
            </View>
            <AppText variant={column.key === chosen ? 'tag' : 'caption'} centered>
              {column.label}
            </AppText>
          </Column>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute' },
  column: { flex: 1, gap: SPACE.xs },
  overBar: { height: HEIGHT, justifyContent: 'flex-end' },
});
