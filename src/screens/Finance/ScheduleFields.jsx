import { isRecurring } from '../../../domain/finance/recurring.js';
import { RECURRENCES } from '../../../domain/records/books.js';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import Field from '../../components/Field';
import OptionCard from '../../components/OptionCard';
import SegmentsField from '../../components/SegmentsField';
import { useToday } from '../../hooks/useToday.js';
import { useWords } from '../../hooks/useWords.js';

/** When an expense falls due: once, or again and again until it is stopped. */
export default function ScheduleFields({ form, canStop }) {
  const { t } = useWords();
  const today = useToday();
  const recurs = isRecurring(form.values);
  const stops = recurs && Boolean(form.values.endsOn);
  return (
    <Card>
      <SegmentsField
        label={t('finance.recurring.paid')}
        options={RECURRENCES.map((value) => ({ value, label: t(`finance.recurrences.${value}`) }))}
        {...form.field('recurring')}
      />
      <DateField
        label={t(recurs ? 'finance.recurring.firstDay' : 'common.date')}
        hint={recurs && t('finance.recurring.hint')}
        latest={recurs ? undefined : today}
        {...form.field('date')}
      />
      {(canStop || stops) && (
        <Field>
          <OptionCard
            role="checkbox"
            title={t('finance.recurring.stop')}
            detail={t('finance.recurring.stopHint')}
            chosen={stops}
            onPress={() => form.setValue('endsOn', stops ? null : today)}
          />
        </Field>
      )}
      {stops && <DateField label={t('finance.recurring.lastDay')} {...form.field('endsOn')} />}
    </Card>
  );
}
