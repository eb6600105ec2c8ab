import { saleInputs } from '../../../domain/finance/inputs.js';
import { toMinor } from '../../../domain/money.js';
import { parseNumber } from '../../../domain/numbers.js';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import FormScreen from '../../components/FormScreen';
import Ledger from '../../components/Ledger';
import NumberField from '../../components/NumberField';
import TextField from '../../components/TextField';
import { showToast } from '../../components/toast.js';
import { useForm } from '../../hooks/useForm.js';
import { useRecordEditor } from '../../hooks/useRecordEditor.js';
import { useToday } from '../../hooks/useToday.js';
import { useFarm } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

export default function SaleEditorScreen({ route }) {
  const { t, format } = useWords();
  const today = useToday();
  const { farmId, id } = route.params;
  const { currency } = useFarm(farmId);
  const { record, save, deletion } = useRecordEditor(farmId, 'sales', id);
  const form = useForm({
    schema: saleInputs(today),
    initialValues: {
      date: today,
      note: '',
      ...record,
      kg: String(record?.kg ?? ''),
      unitPrice: String(record?.unitPrice ?? ''),
    },
    onSave: (all, changed) => save(all, changed).then(() => showToast(t('finance.saved'))),
  });

  const typed = (name) => parseNumber(form.values[name]) ?? 0;
  const amount = format.money(toMinor(typed('unitPrice'), currency, typed('kg')), currency);
  return (
    <FormScreen
      form={form}
      deletion={deletion}
      title={t(id ? 'finance.editSale' : 'finance.addSale')}
    >
      <Card>
        <NumberField
          label={t('production.weight')}
          unit={t('production.kgUnit')}
          {...form.field('kg')}
        />
        <NumberField label={t('finance.unitPrice')} unit={currency} {...form.field('unitPrice')} />
        <Ledger lines={[{ label: t('common.amount'), value: amount, total: true }]} />
      </Card>
      <Card>
        <DateField label={t('common.date')} latest={today} {...form.field('date')} />
        <TextField label={t('finance.buyer')} {...form.field('note')} />
      </Card>
    </FormScreen>
  );
}
