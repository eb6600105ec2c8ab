import { useMemo } from 'react';
import { comingSeason, forecastOf } from '../../../domain/production/forecast.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Headline from '../../components/Headline';
import List from '../../components/List';
import { useToday } from '../../hooks/useToday.js';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import ForecastCard from './ForecastCard';
import { useHarvests } from './useHarvests.js';

export default function Forecast({ farmId, header }) {
  const { t } = useWords();
  const [harvests, grove, today] = [useHarvests(farmId), useGrove(farmId), useToday()];
  const forecasts = useMemo(() => forecastOf(harvests, grove, today), [harvests, grove, today]);

  const year = comingSeason(today);
  const known = forecasts.filter(({ lacking }) => !lacking);
  const kg = known.reduce((sum, forecast) => sum + forecast.kg, 0);
  const summary = (
    <>
      {header}
      <Card>
        <Headline
          label={t('production.forecast.title', { year: String(year) })}
          value={known.length > 0 ? t('production.kg', { kg }) : t('production.forecast.noData')}
        />
        <AppText variant="detail">{t('production.forecast.method')}</AppText>
      </Card>
    </>
  );
  return (
    <List
      items={[...known, ...forecasts.filter(({ lacking }) => lacking)]}
      header={summary}
      keyExtractor={({ variety }) => variety ?? ' '}
      renderItem={(forecast) => <ForecastCard forecast={forecast} year={year} />}
    />
  );
}
