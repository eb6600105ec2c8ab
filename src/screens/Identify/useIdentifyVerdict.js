import { useWords } from '../../hooks/useWords.js';
import { usePalmWords } from '../Palms/usePalmWords.js';

export function useIdentifyVerdict() {
  const { t } = useWords();
  const { varietyLabel } = usePalmWords();

  return ({ predicted, corrected, confidence }) => {
    const answer = predicted ? varietyLabel(predicted) : t('identify.notADate');
    if (corrected) {
      const note = t('identify.correctedFrom', { answer });
      return { title: varietyLabel(corrected), icon: 'create', tone: 'good', note };
    }
    if (predicted) return { title: answer, icon: 'scan', tone: 'brand', confidence };
    return { title: answer, icon: 'help', tone: 'neutral', note: t('analysis.tips.date.how') };
  };
}
