import Tile from '../../components/Tile';
import { useWords } from '../../hooks/useWords.js';

export default function ToolsTile({ onOpen }) {
  const { t } = useWords();
  return (
    <Tile
      icon="construct"
      title={t('tools.title')}
      fact={t('analysis.fact')}
      onPress={() => onOpen('Tools')}
    />
  );
}
