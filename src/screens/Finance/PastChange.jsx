import { spentOn } from '../../../domain/finance/profit.js';
import { isRecurring } from '../../../domain/finance/recurring.js';
import Banner from '../../components/Banner';
import { useToday } from '../../hooks/useToday.js';
import { useFarm, useRecord } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

/** One field of a recurring cost stands for many payments, so this shows what an edit does to them. */
export default function PastChange({ farmId, id, edited }) {
  const { t, format } = useWords();
  const [farm, cost, today] = [useFarm(farmId), useRecord(farmId, 'expenses', id), useToday()];
  if (!cost || ![cost, edited].some(isRecurring)) return null;

  const [before, after] = [cost, { ...cost, ...edited }].map((version) =>
    format.money(spentOn(farm, [version], today), farm.currency),
  );
  const message = before !== after && t('finance.recurring.changesPast', { before, after });
  return <Banner tone="warning" message={message} />;
}
