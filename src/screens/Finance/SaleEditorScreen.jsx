import { saleInputs, typedSaleAmount } from '../../../domain/finance/inputs.js';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import FormScreen from '../../components/FormScreen';
import Ledger from '../../components/Ledger';
import NumberField from '../../components/NumberField';
import TextField from '../../components/TextField';
import { useForm } from '../../hooks/useForm.js';
import { useToday } from '../../hooks/useToday.js';
import { useFarm } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useBooksEditor } from './useBooksEditor.js';

export default function SaleEditorScreen({ route }) {
  const { t, format } = useWords();
  const today = useToday();
  const { farmId, id } = route.params;
  const { currency } = useFarm(farmId);
  const { record, save, deletion } = useBooksEditor('sales', route.params);
  const form = useForm({
    schema: saleInputs(today),
    initialValues: {
      date: today,
      note: '',
      ...record,
      kg: String(record?.kg ?? ''),
      unitPrice: String(record?.unitPrice ?? ''),
    },
    onSave: save,
  });

  const minor = typedSaleAmount(form.values, currency);
  const amount = minor === null ? '—' : format.money(minor, currency);
  return (
    <FormScreen
      form={form}
      deletion={deletion}
      recordName={record && t('production.kg', { kg: record.kg })}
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
