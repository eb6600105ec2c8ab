import { NEW_EXPENSE } from '../../../domain/changes/booksChanges.js';
import { expenseInputs } from '../../../domain/finance/inputs.js';
import { isRecurring, priceChangesOf } from '../../../domain/finance/recurring.js';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import NumberField from '../../components/NumberField';
import PhotoField from '../../components/PhotoField';
import SegmentsField from '../../components/SegmentsField';
import TextField from '../../components/TextField';
import { useForm } from '../../hooks/useForm.js';
import { useToday } from '../../hooks/useToday.js';
import { useFarm } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import CategoryField from './CategoryField';
import PriceChanges from './PriceChanges';
import ScheduleFields from './ScheduleFields';
import { useBooksEditor } from './useBooksEditor.js';
import { useNewPrice } from './useNewPrice.js';
import { usePastPayments } from './usePastPayments.js';

const ADD_TITLES = { expense: 'finance.addExpense', asset: 'finance.addAsset' };
const EDIT_TITLES = { expense: 'finance.editExpense', asset: 'finance.editAsset' };

/** Adds an expense, asset or recurring cost, starting from any `preset` fields, or corrects one. */
export default function ExpenseEditorScreen({ route }) {
  const { t } = useWords();
  const today = useToday();
  const { farmId, id, preset } = route.params;
  const { currency } = useFarm(farmId);
  const { record, save, deletion } = useBooksEditor('expenses', route.params);
  const past = usePastPayments(farmId, id);
  const savedAmount = String(record?.amount ?? '');
  const form = useForm({
    schema: expenseInputs(currency, today),
    initialValues: {
      ...NEW_EXPENSE,
      category: '',
      date: today,
      ...preset,
      ...record,
      amount: savedAmount,
    },
    onSave: (all, changed) =>
      save(all, all.endsOn && !isRecurring(all) ? { ...changed, endsOn: null } : changed),
  });

  const addPrice = useNewPrice(route.params, form, savedAmount);

  const kinds = [
    { value: false, label: t('finance.expense') },
    { value: true, label: t('finance.asset') },
  ];
  const hasRecurred = record && (isRecurring(record) || priceChangesOf(record).length > 0);
  const hasPast = hasRecurred && isRecurring(form.values);
  return (
    <FormScreen
      form={form}
      warning={form.clean && past.ifSaved(form.clean)}
      deletion={deletion}
      deletionWarning={past.ifDeleted()}
      recordName={past.worth}
      title={t((id ? EDIT_TITLES : ADD_TITLES)[form.values.isAsset ? 'asset' : 'expense'])}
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
        {hasPast && <PriceChanges farmId={farmId} id={id} currency={currency} onAdd={addPrice} />}
      </Card>
      <ScheduleFields form={form} canStop={hasPast} />
      <Card>
        <PhotoField label={t('finance.receipt')} {...form.field('receiptPath')} />
        <TextField label={t('common.note')} {...form.field('note')} />
      </Card>
    </FormScreen>
  );
}
