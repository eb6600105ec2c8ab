import { countPalms } from '../../../domain/palms/grove.js';
import Tile from '../../components/Tile';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

export default function ToolsTile({ farmId, onOpen }) {
  const { t } = useWords();
  const hasPalms = countPalms(useGrove(farmId)) > 0;
  return (
    <Tile
      icon="construct"
      title={t('tools.title')}
      fact={t(hasPalms ? 'tools.correction.fact' : 'tools.mapping.fact')}
      onPress={() => onOpen('Tools')}
    />
  );
}
