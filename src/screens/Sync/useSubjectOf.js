import { holderOf } from '../../../domain/feeds.js';
import { numbersOf } from '../../../domain/palms/numberRanges.js';
import { palmSetOf } from '../../../domain/palms/palmSet.js';
import { useFarm, useGrove, useRecord, useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { recordFor } from '../../store/view.js';
import { useFinanceWords } from '../Finance/useFinanceWords.js';
import { useWorkWords } from '../Work/useWorkWords.js';

/** A few words that tell one change from another: its farm or person, its job, and its palms. */
export function useSubjectOf(change) {
  const { t, format } = useWords();
  const { workLabel } = useWorkWords();
  const { categoryLabel } = useFinanceWords();
  const holderId = holderOf(change.feedId);
  const [farm, member, grove] = [
    useFarm(holderId),
    useRecord(holderId, 'members', holderId),
    useGrove(holderId),
  ];
  const record = { ...useSelector((state) => recordFor(state.pulled, change)), ...change.fields };

  const weight = record.kg && t('production.kg', { kg: record.kg });
  const jobs = {
    harvests: weight,
    sales: weight,
    expenses: categoryLabel(record.category),
    workEntries: workLabel(record.type),
    tasks: record.title,
    assignments: record.title,
  };
  const palms = change.palmId ? palmSetOf([change.palmId]) : (change.palms ?? record.palms);
  return format.facts(
    (farm ?? member)?.name,
    format.brief(jobs[change.entity] ?? ''),
    palms && farm && format.ranges(numbersOf(grove, palms), 3),
  );
}
