import { numbersOf } from '../../../domain/palms/numberRanges.js';
import { countPalmSet } from '../../../domain/palms/palmSet.js';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

/** Names a set of palms by its first few ranges: "Palms 1–5, 9". No palms have no name. */
export function usePalmsLabel(farmId) {
  const { t, format } = useWords();
  const grove = useGrove(farmId);
  return (palms, mostRanges = 3) => {
    const count = countPalmSet(palms);
    if (count === 0) return null;
    return t('palms.numbers', {
      count,
      numbers: format.ranges(numbersOf(grove, palms), mostRanges),
    });
  };
}
