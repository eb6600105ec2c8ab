import { memo } from 'react';
import { kgOf } from '../../../domain/production/weights.js';
import BarChart from '../../components/BarChart';
import Card from '../../components/Card';
import Headline from '../../components/Headline';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { COLOR } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';
import { useHarvestWords } from './useHarvestWords.js';

const YEARS_SHOWN = 5;

/** Production by year, a few years at a time so that each bar is wide enough for a thumb. */
export default memo(function SeasonChart({ seasons, chosen, onChoose }) {
  const { t, format } = useWords();
  const { weightLabel } = useHarvestWords();
  const later = seasons.length - 1 - seasons.indexOf(chosen);
  const end = seasons.length - (later - (later % YEARS_SHOWN));
  const start = Math.max(0, end - YEARS_SHOWN);

  const columns = seasons.slice(start, end).map(({ year, weight }) => ({
    key: year,
    label: String(year),
    name: t('production.kgInYear', { kg: kgOf(weight), year: String(year) }),
    caption: format.number(kgOf(weight), 0),
    bars: [{ value: weight, color: year === chosen.year ? COLOR.frond : COLOR.lime }],
  }));
  const turn = (icon, label, season) =>
    seasons.length > YEARS_SHOWN && (
      <IconButton
        icon={icon}
        label={label}
        disabled={!season}
        onPress={() => onChoose(season.year)}
      />
    );
  return (
    <Card>
      <Row gap={0}>
        <Headline
          label={t('production.season', { year: String(chosen.year) })}
          value={weightLabel(chosen.weight)}
        />
        {turn('chevron-back', t('production.earlier'), seasons[start - 1])}
        {turn('chevron-forward', t('production.later'), seasons[end])}
      </Row>
      <BarChart
        label={t('production.year')}
        columns={columns}
        chosen={chosen.year}
        onChoose={onChoose}
      />
    </Card>
  );
});
