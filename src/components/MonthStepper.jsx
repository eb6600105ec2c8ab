import { addMonthsTo } from '../../domain/periods.js';
import { useWords } from '../hooks/useWords.js';
import Stepper from './Stepper';

export default function MonthStepper({ label, title, value, onChange, error }) {
  const { t, format } = useWords();
  return (
    <Stepper
      label={label}
      error={error}
      title={title ?? format.month(value)}
      backLabel={t('common.previousMonth')}
      forwardLabel={t('common.nextMonth')}
      onStep={(months) => onChange(addMonthsTo(value, months))}
    />
  );
}
