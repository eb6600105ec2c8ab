import { useNavigation } from '@react-navigation/native';
import { taskChanges } from '../../../domain/changes/teamChanges.js';
import { numbersOf } from '../../../domain/palms/numberRanges.js';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { useGrove, useMayMake } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import TaskBody from './TaskBody';
import { useProgress } from './useProgress.js';

export default function TaskSheet({ farmId, task, assignee, onClose }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const numbers = numbersOf(useGrove(farmId), task.palms ?? {});
  const progress = useProgress(task, (fields) => taskChanges.update(farmId, task.id, fields));
  const mayEdit = useMayMake(taskChanges.delete(farmId, task.id));

  function edit() {
    onClose();
    navigation.navigate('TaskEditor', { farmId, id: task.id });
  }

  return (
    <Sheet
      title={assignee}
      onClose={onClose}
      footer={
        mayEdit && (
          <Button kind="plain" icon="create-outline" label={t('tasks.edit')} onPress={edit} />
        )
      }
    >
      <TaskBody task={task} numbers={numbers} progress={progress} photoLabel={t('photo.title')} />
    </Sheet>
  );
}
