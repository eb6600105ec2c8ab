import { kgOf } from '../../../domain/production/weights.js';
import { useWords } from '../../hooks/useWords.js';

export function useHarvestWords() {
  const { t } = useWords();
  const kgLabel = (kg) => t('production.kg', { kg });
  return {
    kgLabel,
    weightLabel: (weight) => kgLabel(kgOf(weight)),
    gradeLabel: (grade) => t(`production.grades.${grade}`),
  };
}
