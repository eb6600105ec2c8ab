import { findPalm } from '../../../domain/palms/grove.js';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { usePalmWords } from '../Palms/usePalmWords.js';

export function useDiagnosisWords(farmId) {
  const { t, format } = useWords();
  const { palmTitle } = usePalmWords();
  const grove = useGrove(farmId);
  const palmOf = ({ palmId }) => (palmId ? findPalm(grove, palmId) : undefined);

  function verdictOf({ result, confidence }) {
    const title = t(`ailments.${result}.name`);
    if (result === 'cannotTell') return { title, icon: 'help', tone: 'neutral' };
    if (result === 'healthy') return { title, icon: 'heart', tone: 'good', confidence };
    return { title, icon: 'medkit', tone: 'bad', confidence };
  }

  function subjectOf(analysis) {
    const palm = palmOf(analysis);
    return format.facts(palm && palmTitle(palm), t(`diagnosis.parts.${analysis.part}`));
  }

  return { palmOf, verdictOf, subjectOf };
}
