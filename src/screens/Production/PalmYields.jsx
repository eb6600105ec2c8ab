import { seasonsOf } from '../../../domain/production/seasons.js';
import Card from '../../components/Card';
import Figures from '../../components/Figures';
import { useHarvestWords } from './useHarvestWords.js';

const YEARS_SHOWN = 3;

/** What one palm's `shares` come to in each of its latest seasons. */
export default function PalmYields({ shares }) {
  const { weightLabel } = useHarvestWords();
  const figures = seasonsOf(shares)
    .slice(-YEARS_SHOWN)
    .map(({ year, weight }) => ({ label: String(year), value: weightLabel(weight) }));
  return (
    <Card>
      <Figures figures={figures} />
    </Card>
  );
}
