import { kgOf } from '../../../domain/production/weights.js';
import Tile from '../../components/Tile';
import { useWords } from '../../hooks/useWords.js';
import { useSeasons } from './useHarvests.js';

export default function ProductionTile({ farmId, onOpen }) {
  const { t } = useWords();
  const latest = useSeasons(farmId).at(-1);
  const fact = latest
    ? t('production.kgInYear', { kg: kgOf(latest.weight), year: String(latest.year) })
    : t('production.emptyTitle');
  return (
    <Tile
      icon="basket"
      title={t('production.title')}
      fact={fact}
      onPress={() => onOpen('Production')}
    />
  );
}
