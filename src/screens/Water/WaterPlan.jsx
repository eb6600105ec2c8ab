import { MATURE_AT_YEARS, WATERING_GAPS } from '../../../domain/irrigation.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Figures from '../../components/Figures';
import Section from '../../components/Section';
import { useWords } from '../../hooks/useWords.js';
import DailyTotal from './DailyTotal';
import SeasonTable from './SeasonTable';
import { useWaterPlan } from './useWaterPlan.js';

/** All that follows from a farm's soil and top-up, around the `children` that show or set them. */
export default function WaterPlan({ farm, children }) {
  const { t, format } = useWords();
  const plan = useWaterPlan(farm);
  const gaps = Object.entries(WATERING_GAPS[farm.soilType]).map(([season, days]) => ({
    value: format.leftToRight(days.join('–')),
    label: t(`water.gaps.${season}`),
  }));
  return (
    <>
      <DailyTotal plan={plan} />
      <Banner tone="warning" message={farm.region === 'MA' && t('water.morocco')} />
      {children}
      <Section title={t('water.table')}>
        <SeasonTable plan={plan} />
        <AppText variant="caption">{t('water.method', { years: MATURE_AT_YEARS })}</AppText>
      </Section>
      <Section title={t('water.gaps.title')}>
        <Card>
          <Figures figures={gaps} />
        </Card>
        <AppText variant="caption">{t('water.gaps.note')}</AppText>
      </Section>
    </>
  );
}
