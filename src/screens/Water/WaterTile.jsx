import Tile from '../../components/Tile';
import { useFarm } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useWaterPlan } from './useWaterPlan.js';

export default function WaterTile({ farmId, onOpen }) {
  const { t } = useWords();
  const { litres, current } = useWaterPlan(useFarm(farmId));
  const fact =
    litres.total > 0
      ? t('water.aDay', { litres: Math.round(litres.total) })
      : t('water.aPalm', { litres: current.mature });
  return <Tile icon="water" title={t('water.title')} fact={fact} onPress={() => onOpen('Water')} />;
}
