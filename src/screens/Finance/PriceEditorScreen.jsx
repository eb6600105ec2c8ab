import { setPrice } from '../../../domain/changes/booksChanges.js';
import { priceInputs } from '../../../domain/finance/inputs.js';
import { nextDueDay } from '../../../domain/finance/recurring.js';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import FormScreen from '../../components/FormScreen';
import NumberField from '../../components/NumberField';
import { showToast } from '../../components/toast.js';
import { useForm } from '../../hooks/useForm.js';
import { useRecordAsOpened } from '../../hooks/useRecordAsOpened.js';
import { useToday } from '../../hooks/useToday.js';
import { endUndoOf } from '../../hooks/useUndoable.js';
import { useFarm, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { usePastPayments } from './usePastPayments.js';

/** Gives the recurring cost `id` a new price, or corrects the one that applies `from` a day. */
export default function PriceEditorScreen({ route }) {
  const { t, format } = useWords();
  const { store } = useUser();
  const today = useToday();
  const { farmId, id, from, amount = '' } = route.params;
  const { currency } = useFarm(farmId);
  const cost = useRecordAsOpened(farmId, 'expenses', id);
  const past = usePastPayments(farmId, id);

  const deletion = from && setPrice(farmId, id, { from, amount: null });
  const form = useForm({
    schema: priceInputs(cost, currency, from),
    initialValues: {
      from: from ?? nextDueDay(cost, cost.date > today ? cost.date : today) ?? today,
      amount: String(cost.prices?.[from] ?? amount),
    },
    async onSave(price) {
      endUndoOf(id);
      const wasMoved = from && from !== price.from;
      await store.write([...(wasMoved ? deletion : []), ...setPrice(farmId, id, price)]);
      showToast(t('finance.saved'));
    },
  });

  const otherPrices = { ...cost.prices, ...(from && { [from]: null }) };
  const prices = form.clean && { ...otherPrices, [form.clean.from]: form.clean.amount };
  return (
    <FormScreen
      form={form}
      warning={prices && past.ifSaved({ prices })}
      deletion={deletion}
      deletionWarning={from && past.ifPriceDeleted(otherPrices)}
      recordName={from && format.shortDay(from)}
      title={t('finance.recurring.newPrice')}
    >
      <Card>
        <NumberField label={t('common.amount')} unit={currency} {...form.field('amount')} />
        <DateField
          label={t('common.from')}
          hint={t('finance.recurring.priceHint')}
          {...form.field('from')}
        />
      </Card>
    </FormScreen>
  );
}
