import { ageInYears } from '../../../domain/palms/age.js';
import { varietyName } from '../../../domain/varieties.js';
import { useToday } from '../../hooks/useToday.js';
import { useWords } from '../../hooks/useWords.js';

export function usePalmWords() {
  const { t, language } = useWords();
  const today = useToday();
  return {
    // A palm's number is a name, so it is never grouped in thousands.
    palmTitle: ({ number }) => t('palms.numbered', { number: String(number) }),
    varietyLabel: (variety) => (variety ? varietyName(variety, language) : t('palms.unknown')),
    ageLabel: ({ plantedOn }) =>
      plantedOn && t('palms.years', { count: ageInYears(plantedOn, today) }),
  };
}
