import { getDayOfYear } from 'date-fns/getDayOfYear';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { dateOf } from '../../../domain/days.js';
import Icon from '../../components/Icon';
import { COLOR } from '../../constants/theme.js';

const SIZE = 88;
const DAYS = 365;
const GAP_DAYS = 3;
// The ring is a year round, so that lengths along it are in days.
const RADIUS = DAYS / (2 * Math.PI);

const angleOf = (day) => (360 * (getDayOfYear(dateOf(day)) - 1)) / DAYS - 90;

/** The year as a clock face with New Year at the top. The first of the periods is lit. */
export default function YearWheel({ periods }) {
  return (
    <View aria-hidden style={styles.wheel}>
      <Svg width={SIZE} height={SIZE} viewBox="-70 -70 140 140" style={StyleSheet.absoluteFill}>
        {periods.map(({ id, from, days }, index) => (
          <Circle
            key={id}
            r={RADIUS}
            fill="none"
            stroke={index === 0 ? COLOR.lime : COLOR.quiet}
            strokeWidth={index === 0 ? 22 : 12}
            strokeDasharray={[days - GAP_DAYS, DAYS]}
            transform={`rotate(${angleOf(from)})`}
          />
        ))}
      </Svg>
      <Icon name="palm" size={34} color={COLOR.lime} />
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
