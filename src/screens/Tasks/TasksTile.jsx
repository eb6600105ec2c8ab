import Tile from '../../components/Tile';
import { useRecords } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useTaskGroups } from './useTaskGroups.js';

export default function TasksTile({ farmId, onOpen }) {
  const { t } = useWords();
  const groups = useTaskGroups(useRecords(farmId, 'tasks'));
  const [open, overdue] = [groups.open.length, groups.overdue.length];
  const fact =
    overdue > 0 ? 'tasks.openAndOverdue' : open > 0 ? 'tasks.openCount' : 'tasks.nothingOpen';
  return (
    <Tile
      icon="checkbox"
      title={t('tasks.title')}
      fact={t(fact, { open, overdue })}
      onPress={() => onOpen('Tasks')}
    />
  );
}
