import { StyleSheet } from 'react-native';
import { seasonEnd } from '../../../domain/production/forecast.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import Ledger from '../../components/Ledger';
import Row from '../../components/Row';
import { useWords } from '../../hooks/useWords.js';
import { usePalmWords } from '../Palms/usePalmWords.js';
import { useHarvestWords } from './useHarvestWords.js';

function Working({ seasons, meanKg, meanPalms, healthy, kg }) {
  const { t, format } = useWords();
  const { kgLabel, weightLabel } = useHarvestWords();
  const [mean, harvested, standing] = [meanKg, meanPalms, healthy].map((n) => format.number(n));
  const lines = [
    ...seasons.map(({ year, palms, weight }) => ({
      label: format.facts(year, t('common.palmCount', { count: palms })),
      value: weightLabel(weight),
    })),
    { label: t('production.forecast.meanKg'), value: kgLabel(meanKg), ruled: true },
    { label: t('production.forecast.healthy'), value: standing },
    { label: t('production.forecast.meanPalms'), value: harvested },
    {
      label: format.leftToRight(`${mean} × ${standing} ÷ ${harvested}`),
      value: kgLabel(kg),
      total: true,
    },
  ];
  return <Ledger lines={lines} />;
}

/** One variety's forecast for a year with its working, or why there is none. */
export default function ForecastCard({ forecast, year }) {
  const { t, format } = useWords();
  const { varietyLabel } = usePalmWords();
  const { variety, lacking } = forecast;
  return (
    <Card>
      <Row>
        <Disc icon="palm" />
        <AppText role="heading" variant="section" style={styles.name}>
          {varietyLabel(variety)}
        </AppText>
      </Row>
      {lacking ? (
        <>
          <Banner tone="neutral" icon="help-circle" message={t('production.forecast.noData')} />
          <AppText variant="detail">
            {t(`production.forecast.lacking.${lacking}`, { day: format.day(seasonEnd(year)) })}
          </AppText>
        </>
      ) : (
        <Working {...forecast} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
