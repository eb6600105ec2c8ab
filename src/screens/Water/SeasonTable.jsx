import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { COLOR, SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';

const AGES = ['mature', 'young'];

function SeasonRow({ season, isCurrent }) {
  const { t, format } = useWords();
  return (
    <Row role="row" gap={0} style={[styles.row, styles.parted, isCurrent && styles.current]}>
      <Row role="rowheader" wrap gap={SPACE.xs + 2} style={styles.season}>
        <AppText variant="label">
          {season.months.map((month) => format.monthName(month, 'short')).join(' – ')}
        </AppText>
        {isCurrent && <Pill tone="onBar" label={t('common.now')} />}
      </Row>
      {AGES.map((age) => (
        <AppText
          key={age}
          role="cell"
          variant={isCurrent ? 'strong' : 'body'}
          centered
          style={styles.figure}
        >
          {format.number(season[age])}
        </AppText>
      ))}
    </Row>
  );
}

export default function SeasonTable({ plan: { seasons, current } }) {
  const { t } = useWords();
  return (
    <Card flush role="table" aria-label={t('water.table')}>
      <Row role="row" gap={0} style={styles.row}>
        <AppText role="columnheader" variant="detail" style={styles.season}>
          {t('water.season')}
        </AppText>
        {AGES.map((age) => (
          <AppText key={age} role="columnheader" variant="detail" centered style={styles.figure}>
            {t(`water.ages.${age}`)}
          </AppText>
        ))}
      </Row>
      {seasons.map((season) => (
        <SeasonRow key={season.months[0]} season={season} isCurrent={season === current} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, paddingStart: SPACE.lg, paddingEnd: SPACE.sm, paddingVertical: SPACE.xs },
  parted: { borderTopWidth: 1, borderColor: COLOR.hairline },
  current: { backgroundColor: COLOR.limeTint },
  season: { flex: 1.7 },
  figure: { flex: 1 },
});
