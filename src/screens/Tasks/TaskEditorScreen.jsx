import { mixed, object } from 'yup';
import { assignTask, taskChanges } from '../../../domain/changes/teamChanges.js';
import { isBlank, selectionOf, selectPalms } from '../../../domain/palms/selection.js';
import { TASK_FIELDS } from '../../../domain/records/tasks.js';
import { withRule } from '../../../domain/schemas.js';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import AppText from '../../components/AppText';
import FormScreen from '../../components/FormScreen';
import TextField from '../../components/TextField';
import { useForm } from '../../hooks/useForm.js';
import { useNewEntry } from '../../hooks/useNewEntry.js';
import { useRecordEditor } from '../../hooks/useRecordEditor.js';
import { useToday } from '../../hooks/useToday.js';
import { useFarm, useGrove, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import PalmSelector from '../Palms/PalmSelector';
import AssigneeField from './AssigneeField';

export default function TaskEditorScreen({ route }) {
  const { t } = useWords();
  const { store } = useUser();
  const newEntry = useNewEntry();
  const today = useToday();
  const { farmId, id } = route.params;
  const [farm, grove] = [useFarm(farmId), useGrove(farmId)];
  const { record, deletion } = useRecordEditor(farmId, 'tasks', id);

  const toFields = ({ selection, ...fields }) =>
    selection
      ? { ...fields, palms: isBlank(selection) ? null : selectPalms(grove, selection).palms }
      : fields;

  const form = useForm({
    schema: object(TASK_FIELDS)
      .omit(['palms'])
      .shape({
        selection: withRule(
          mixed(),
          (selection) => !isBlank(selection) && selectPalms(grove, selection).problem,
        ),
      }),
    initialValues: () => ({
      title: '',
      assigneeId: '',
      due: today,
      ...record,
      selection: selectionOf(grove, record?.palms ?? {}),
    }),
    onSave: (all, changed) =>
      store.write(
        id
          ? taskChanges.update(farmId, id, toFields(changed))
          : assignTask(farm, { ...newEntry(), ...toFields(all) }),
      ),
  });

  return (
    <FormScreen
      form={form}
      deletion={deletion}
      recordName={record?.title}
      title={t(id ? 'tasks.edit' : 'tasks.add')}
    >
      <Card>
        <TextField multiline label={t('tasks.description')} {...form.field('title')} />
        <DateField label={t('tasks.due')} {...form.field('due')} />
        <AssigneeField farmId={farmId} day={form.values.due} {...form.field('assigneeId')} />
      </Card>
      {farm.boundary && (
        <Card>
          <PalmSelector farmId={farmId} {...form.field('selection')} />
          <AppText variant="caption">{t('tasks.palmsHint')}</AppText>
        </Card>
      )}
    </FormScreen>
  );
}
