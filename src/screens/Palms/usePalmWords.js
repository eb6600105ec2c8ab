import { ageInYears } from '../../../domain/palms/age.js';
import { numbersOf } from '../../../domain/palms/numberRanges.js';
import { countPalmSet } from '../../../domain/palms/palmSet.js';
import { varietyName } from '../../../domain/varieties.js';
import { useToday } from '../../hooks/useToday.js';
import { useWords } from '../../hooks/useWords.js';

export function usePalmWords() {
  const { t, format, language } = useWords();
  const today = useToday();
  return {
    // A palm's number is a name, so it is never grouped in thousands.
    palmTitle: ({ number }) => t('palms.numbered', { number: String(number) }),
    /** A lone palm by its number, and several by their count. */
    palmsLabel(grove, palms) {
      const count = countPalmSet(palms);
      return count === 1
        ? t('palms.numbers', { count, numbers: format.ranges(numbersOf(grove, palms)) })
        : t('common.palmCount', { count });
    },
    varietyLabel: (variety) => (variety ? varietyName(variety, language) : t('palms.unknown')),
    ageLabel: ({ plantedOn }) =>
      plantedOn && t('palms.years', { count: ageInYears(plantedOn, today) }),
  };
}
