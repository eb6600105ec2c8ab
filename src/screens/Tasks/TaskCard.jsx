import { StyleSheet } from 'react-native';
import { taskChanges } from '../../../domain/changes/teamChanges.js';
import { countPalmSet } from '../../../domain/palms/palmSet.js';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import { COLOR, SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';
import TaskPills from './TaskPills';
import { useProgress } from './useProgress.js';

export default function TaskCard({ farmId, task, assignee, onOpen }) {
  const { t, format } = useWords();
  const { isDone, toggle, allowed } = useProgress(task, (fields) =>
    taskChanges.update(farmId, task.id, fields),
  );
  const palms = task.palms && t('common.palmCount', { count: countPalmSet(task.palms) });
  return (
    <Card flush style={styles.card}>
      <IconButton
        role="checkbox"
        aria-checked={isDone}
        label={t('tasks.statuses.done')}
        icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={32}
        color={isDone ? COLOR.frond : COLOR.outline}
        disabled={!allowed}
        onPress={toggle}
        style={styles.tick}
      />
      <ListRow
        title={format.brief(task.title)}
        details={[format.facts(assignee, palms)]}
        onPress={onOpen}
        style={styles.body}
      >
        <TaskPills task={task}>
          {task.photoPath && <Pill icon="image" label={t('photo.title')} />}
        </TaskPills>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  tick: { width: 60 },
  body: { flex: 1, paddingStart: 0, paddingEnd: SPACE.md },
});
