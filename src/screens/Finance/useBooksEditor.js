import { dueDays, isRecurring } from '../../../domain/finance/recurring.js';
import { ALL_TIME, isInPeriod } from '../../../domain/periods.js';
import { showToast } from '../../components/toast.js';
import { useRecordEditor } from '../../hooks/useRecordEditor.js';
import { useWords } from '../../hooks/useWords.js';

/** `useRecordEditor` for a sale or an expense. It says so when one falls outside the `period` on show. */
export function useBooksEditor(entity, { farmId, id, period = ALL_TIME }) {
  const { t, format } = useWords();
  const editor = useRecordEditor(farmId, entity, id);

  async function save(all, changed) {
    await editor.save(all, changed);
    const shows = isRecurring(all)
      ? !dueDays(all, period).next().done
      : isInPeriod(all.date, period);
    showToast(
      t(shows ? 'finance.saved' : 'finance.savedOutside', { day: format.shortDay(all.date) }),
    );
  }
  return { ...editor, save };
}
