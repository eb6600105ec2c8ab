import { shiftPeriod } from '../../../domain/periods.js';
import PeriodPicker from '../../components/PeriodPicker';
import Stepper from '../../components/Stepper';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useWords } from '../../hooks/useWords.js';

/** The arrows come first, so that they stay under the thumb when the picker grows. */
export default function BooksPeriod({ value, onChange }) {
  const { t, format } = useWords();
  const days = format.period(value);
  return (
    <>
      <Stepper
        title={useIsCramped() ? days.replace('– ', '–\n') : days}
        backLabel={t('finance.earlier')}
        forwardLabel={t('finance.later')}
        onStep={(steps) => onChange(shiftPeriod(value, steps))}
      />
      <PeriodPicker value={value} onChange={onChange} />
    </>
  );
}
