import { typesUsed, WORK_TYPES } from '../../../domain/records/workEntries.js';
import DateField from '../../components/DateField';
import OpenPickerField from '../../components/OpenPickerField';
import TextField from '../../components/TextField';
import { useToday } from '../../hooks/useToday.js';
import { useRecords } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useWorkWords } from './useWorkWords.js';

export default function WorkFields({ farmId, form }) {
  const { t } = useWords();
  const { workLabel } = useWorkWords();
  const today = useToday();
  const types = new Set([...WORK_TYPES, ...typesUsed(useRecords(farmId, 'workEntries'))]);
  const options = [...types].map((value) => ({ value, label: workLabel(value) }));
  return (
    <>
      <OpenPickerField
        label={t('work.type')}
        options={[{ value: '', label: t('common.choose') }, ...options]}
        otherLabel={t('work.otherType')}
        own={{ label: t('work.typeName') }}
        {...form.field('type')}
      />
      <DateField label={t('common.date')} latest={today} {...form.field('date')} />
      <TextField multiline label={t('common.note')} {...form.field('note')} />
    </>
  );
}
