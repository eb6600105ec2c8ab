import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import Ledger from '../../components/Ledger';
import Row from '../../components/Row';
import { SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';

const LITRES_IN_M3 = 1000;

/** What the whole farm needs today, with its working. */
export default function DailyTotal({ plan: { current, palms, litres } }) {
  const { t, format } = useWords();
  const lineFor = (age) =>
    palms[age] > 0 && {
      label: t(`water.working.${age}`, { palms: palms[age], litres: current[age] }),
      value: format.number(litres[age]),
    };
  const unknown = palms.unknownAge > 0 && t('water.unknownAge', { palms: palms.unknownAge });
  return (
    <Card style={styles.card}>
      <Row>
        <Disc icon="water" size={56} />
        <View style={styles.total}>
          {litres.total > 0 && (
            <AppText variant="figure">
              {t('water.litres', { litres: Math.round(litres.total) })}
            </AppText>
          )}
          <AppText variant="detail">
            {litres.total > 0
              ? t('water.farmToday', { m3: litres.total / LITRES_IN_M3 })
              : t('water.noPalms')}
          </AppText>
        </View>
      </Row>
      {litres.total > 0 && (
        <View>
          <Ledger lines={['mature', 'young'].map(lineFor)} />
          <AppText variant="caption">{format.facts(t('water.livingOnly'), unknown)}</AppText>
        </View>
      )}
      <Banner tone="info" message={t('water.estimate')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  total: { flex: 1 },
});
