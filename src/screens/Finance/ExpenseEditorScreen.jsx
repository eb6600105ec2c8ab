import { NEW_EXPENSE } from '../../../domain/changes/booksChanges.js';
import { expenseInputs } from '../../../domain/finance/inputs.js';
import { isRecurring } from '../../../domain/finance/recurring.js';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import NumberField from '../../components/NumberField';
import PhotoField from '../../components/PhotoField';
import SegmentsField from '../../components/SegmentsField';
import TextField from '../../components/TextField';
import { showToast } from '../../components/toast.js';
import { useForm } from '../../hooks/useForm.js';
import { useRecordEditor } from '../../hooks/useRecordEditor.js';
import { useToday } from '../../hooks/useToday.js';
import { useFarm } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import CategoryField from './CategoryField';
import PriceChanges from './PriceChanges';
import ScheduleFields from './ScheduleFields';

/** Adds an expense, asset or recurring cost, starting from any `preset` fields, or corrects one. */
export default function ExpenseEditorScreen({ route }) {
  const { t } = useWords();
  const today = useToday();
  const { farmId, id, preset } = route.params;
  const { currency } = useFarm(farmId);
  const { record, save, deletion } = useRecordEditor(farmId, 'expenses', id);
  const form = useForm({
    schema: expenseInputs(currency, today),
    initialValues: {
      ...NEW_EXPENSE,
      category: '',
      date: today,
      ...preset,
      ...record,
      amount: String(record?.amount ?? ''),
    },
    onSave: (all, changed) => save(all, changed).then(() => showToast(t('finance.saved'))),
  });

  const kinds = [
    { value: false, label: t('finance.expense') },
    { value: true, label: t('finance.asset') },
  ];
  const hasPast = record && isRecurring(record) && isRecurring(form.values);
  return (
    <FormScreen
      form={form}
      deletion={deletion}
      title={t(id ? 'finance.editExpense' : 'finance.addExpense')}
    >
      <Card>
        <SegmentsField
          label={t('pay.kind')}
          hint={form.values.isAsset && t('finance.assetHint')}
          options={kinds}
          {...form.field('isAsset')}
        />
        <CategoryField farmId={farmId} {...form.field('category')} />
        <NumberField
          label={t('common.amount')}
          hint={hasPast && t('finance.recurring.amountHint')}
          unit={currency}
          {...form.field('amount')}
        />
        {hasPast && <PriceChanges farmId={farmId} id={id} currency={currency} />}
      </Card>
      <ScheduleFields form={form} canStop={hasPast} />
      <Card>
        <PhotoField label={t('finance.receipt')} {...form.field('receiptPath')} />
        <TextField label={t('common.note')} {...form.field('note')} />
      </Card>
    </FormScreen>
  );
}
