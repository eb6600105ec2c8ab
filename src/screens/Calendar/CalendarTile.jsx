import Tile from '../../components/Tile';
import { useWords } from '../../hooks/useWords.js';
import { useTraditionalYear } from './useTraditionalYear.js';

export default function CalendarTile({ onOpen }) {
  const { t, language } = useWords();
  const [, next] = useTraditionalYear();
  return (
    <Tile
      icon="calendar"
      title={t('calendar.title')}
      fact={t('calendar.nextIn', { name: next.name[language], count: next.startsIn })}
      onPress={() => onOpen('Calendar')}
    />
  );
}
