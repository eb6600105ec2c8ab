import { object } from 'yup';
import { addPay, correctPay } from '../../../domain/changes/teamChanges.js';
import { moneyInput, toMinor } from '../../../domain/money.js';
import { PAY_FIELDS, PAY_KINDS } from '../../../domain/records/members.js';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import MonthStepper from '../../components/MonthStepper';
import NumberField from '../../components/NumberField';
import SegmentsField from '../../components/SegmentsField';
import TextField from '../../components/TextField';
import { useForm } from '../../hooks/useForm.js';
import { useRecordEditor } from '../../hooks/useRecordEditor.js';
import { useServices } from '../../hooks/useServices.js';
import { useSelector, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectPerson } from '../../store/teamSelectors.js';
import PersonBanner from '../Team/PersonBanner';
import { PAY_ICONS } from './kinds.js';

const { kind, month } = PAY_FIELDS.fixed;

export default function PayEditorScreen({ route }) {
  const { t, format } = useWords();
  const { newId } = useServices();
  const { store } = useUser();
  const { memberId, id } = route.params;
  const person = useSelector(selectPerson, memberId);
  const { record, deletion } = useRecordEditor(memberId, 'payItems', id);
  const { currency } = record ?? person.member;

  const form = useForm({
    schema: object({
      ...PAY_FIELDS.editable,
      kind,
      month,
      amount: moneyInput(currency).required(),
    }),
    initialValues: {
      kind: 'advance',
      month: route.params.month,
      note: '',
      ...record,
      amount: String(record?.amount ?? ''),
    },
    onSave: (all, changed) =>
      store.write(
        record
          ? correctPay(person, record, changed, newId())
          : addPay(person, { ...all, id: newId() }),
      ),
  });

  const kinds = PAY_KINDS.map((value) => ({
    value,
    icon: PAY_ICONS[value],
    label: t(`pay.kinds.${value}`),
  }));
  return (
    <FormScreen
      form={form}
      deletion={deletion}
      recordName={record && format.money(toMinor(record.amount, currency), currency)}
      title={t(id ? 'pay.edit' : 'pay.add')}
    >
      <PersonBanner memberId={memberId} />
      <Card>
        <SegmentsField
          label={t('pay.kind')}
          hint={t(`pay.hints.${form.values.kind}`)}
          options={kinds}
          {...form.field('kind')}
        />
        <NumberField label={t('common.amount')} unit={currency} {...form.field('amount')} />
        <MonthStepper label={t('common.month')} {...form.field('month')} />
        <TextField label={t('common.note')} {...form.field('note')} />
      </Card>
    </FormScreen>
  );
}
