import { useState } from 'react';
import { object } from 'yup';
import { setOnPalms } from '../../../domain/changes/palmChanges.js';
import { logWork } from '../../../domain/changes/workChanges.js';
import { fieldsFromInputs, PALM_INPUTS } from '../../../domain/palms/inputs.js';
import { byNumbers, selectionSchema, selectPalms } from '../../../domain/palms/selection.js';
import { workInputs } from '../../../domain/records/workEntries.js';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import SegmentsField from '../../components/SegmentsField';
import { useForm } from '../../hooks/useForm.js';
import { useNewEntry } from '../../hooks/useNewEntry.js';
import { useToday } from '../../hooks/useToday.js';
import { useUndoable } from '../../hooks/useUndoable.js';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import WorkFields from '../Work/WorkFields';
import PalmField from './PalmField';
import PalmSelector from './PalmSelector';

const SUBJECT_ICONS = {
  health: 'heart',
  variety: 'palm',
  age: 'hourglass',
  notes: 'document-text',
  work: 'hammer',
};

export default function BulkUpdateScreen({ route }) {
  const { t, format } = useWords();
  const { writeReversible } = useUndoable();
  const newEntry = useNewEntry();
  const today = useToday();
  const { farmId } = route.params;
  const grove = useGrove(farmId);
  const [subject, setSubject] = useState('health');
  const isWork = subject === 'work';

  const form = useForm({
    schema: object({
      selection: selectionSchema(grove),
      ...(isWork ? workInputs(today) : { [subject]: PALM_INPUTS[subject] }),
    }),
    initialValues: {
      selection: route.params.selection ?? byNumbers(),
      variety: '',
      age: '',
      health: '',
      notes: '',
      type: '',
      date: today,
      note: '',
    },
    onSave({ selection, ...inputs }) {
      const { palms, count } = selectPalms(grove, selection);
      const update = isWork
        ? logWork(farmId, { ...newEntry(), ...inputs, palms })
        : setOnPalms(farmId, grove, palms, fieldsFromInputs(inputs, today));
      return writeReversible(update, t(isWork ? 'work.logged' : 'bulk.done', { count }));
    },
  });

  const { count } = selectPalms(grove, form.values.selection);
  const clears = subject !== 'health' && form.values[subject]?.trim() === '';
  const action = isWork ? 'bulk.logOn' : clears ? 'bulk.clearOn' : 'bulk.setOn';
  const isFilled = (other) => form.values[other === 'work' ? 'type' : other].trim() !== '';
  const leftOut = Object.keys(SUBJECT_ICONS)
    .filter((other) => other !== subject && isFilled(other))
    .map((other) => t(`bulk.subjects.${other}`));
  const subjects = Object.entries(SUBJECT_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`bulk.subjects.${value}`),
  }));
  return (
    <FormScreen
      form={form}
      title={t('bulk.title')}
      warning={leftOut.length > 0 && t('bulk.leftOut', { subjects: format.facts(...leftOut) })}
      saveLabel={
        count > 0 ? t(action, { count, field: t(`bulk.fields.${subject}`) }) : t('bulk.apply')
      }
    >
      <Card>
        <PalmSelector farmId={farmId} {...form.field('selection')} />
      </Card>
      <SegmentsField
        label={t('bulk.subject')}
        options={subjects}
        value={subject}
        onChange={setSubject}
      />
      <Card>
        {isWork ? (
          <WorkFields farmId={farmId} form={form} />
        ) : (
          <PalmField name={subject} form={form} grove={grove} hint={t('bulk.replaces')} />
        )}
      </Card>
    </FormScreen>
  );
}
