import { object } from 'yup';
import { correctWork, logWork } from '../../../domain/changes/workChanges.js';
import { countPalmSet, intersectPalmSets, palmSetOf } from '../../../domain/palms/palmSet.js';
import { selectionOf, selectionSchema, selectPalms } from '../../../domain/palms/selection.js';
import { palmsOf } from '../../../domain/records/sharedRecord.js';
import { workInputs } from '../../../domain/records/workEntries.js';
import { withRule } from '../../../domain/schemas.js';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import { useForm } from '../../hooks/useForm.js';
import { useNewEntry } from '../../hooks/useNewEntry.js';
import { useRecordAsOpened } from '../../hooks/useRecordAsOpened.js';
import { useToday } from '../../hooks/useToday.js';
import { useUndoable } from '../../hooks/useUndoable.js';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import PalmSelector from '../Palms/PalmSelector';
import { usePalmsLabel } from '../Palms/usePalmsLabel.js';
import { useWorkWords } from './useWorkWords.js';
import WorkFields from './WorkFields';

/** Logs work, starting from the palm `palmId` if there is one, or corrects the entry `entryId`. */
export default function WorkEditorScreen({ route }) {
  const { t, format } = useWords();
  const { workLabel } = useWorkWords();
  const { writeHeld, writeReversible } = useUndoable();
  const newEntry = useNewEntry();
  const today = useToday();
  const { farmId, palmId, entryId } = route.params;
  const grove = useGrove(farmId);
  const palmsLabel = usePalmsLabel(farmId);
  const entry = useRecordAsOpened(farmId, 'workEntries', entryId);

  function findReturning(selection) {
    const returning = intersectPalmSets(selectPalms(grove, selection).palms, entry?.detached ?? {});
    return countPalmSet(returning) > 0 && 'deletedFromEntry';
  }

  const form = useForm({
    schema: object({
      selection: withRule(selectionSchema(grove), findReturning),
      ...workInputs(today),
    }),
    initialValues: () => ({
      selection: selectionOf(grove, entry ? palmsOf(entry) : palmSetOf(palmId ? [palmId] : [])),
      type: entry?.type ?? '',
      date: entry?.date ?? today,
      note: entry?.note ?? '',
    }),
    onSave({ selection, ...inputs }, { selection: _, ...fields }) {
      const { palms } = selectPalms(grove, selection);
      return entry
        ? writeHeld(correctWork(farmId, entry, { ...fields, palms }), t('work.corrected'))
        : writeReversible(
            logWork(farmId, { ...newEntry(), ...inputs, palms }),
            format.facts(t('common.logged'), workLabel(inputs.type), palmsLabel(palms)),
          );
    },
  });

  return (
    <FormScreen form={form} title={t(entry ? 'work.correct' : 'work.log')}>
      <Card>
        <WorkFields farmId={farmId} form={form} />
      </Card>
      <Card>
        <PalmSelector farmId={farmId} {...form.field('selection')} />
      </Card>
    </FormScreen>
  );
}
