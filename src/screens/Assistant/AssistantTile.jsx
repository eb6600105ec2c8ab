import Tile from '../../components/Tile';
import { useWords } from '../../hooks/useWords.js';

export default function AssistantTile({ onOpen }) {
  const { t } = useWords();
  return (
    <Tile
      icon="chatbubbles"
      title={t('assistant.title')}
      fact={t('assistant.message')}
      onPress={() => onOpen('Assistant')}
    />
  );
}
