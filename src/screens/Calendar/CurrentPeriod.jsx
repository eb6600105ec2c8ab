import { StyleSheet, View } from 'react-native';
import { starOn } from '../../../domain/calendars/traditional.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { COLOR, SPACE } from '../../constants/theme.js';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useToday } from '../../hooks/useToday.js';
import { useWords } from '../../hooks/useWords.js';
import YearWheel from './YearWheel';

export default function CurrentPeriod({ periods }) {
  const { t, format, language } = useWords();
  const [current] = periods;
  const star = starOn(useToday(), current);
  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.names}>
          <AppText variant="label" color={COLOR.card}>
            {t('common.now')}
          </AppText>
          <AppText role="heading" variant={useIsCramped() ? 'strong' : 'title'} color={COLOR.lime}>
            {current.name[language]}
          </AppText>
          <AppText color={COLOR.card}>{format.yearlyPeriod(current)}</AppText>
        </View>
        <YearWheel periods={periods} />
      </Row>
      <Row wrap gap={SPACE.sm}>
        <Pill icon="time" label={t('common.daysLeft', { count: current.daysLeft })} />
        <Pill tone="onBar" icon="star" label={t('calendar.star', { name: star.name[language] })} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLOR.forest },
  names: { flex: 1 },
});
