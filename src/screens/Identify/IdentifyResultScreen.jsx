import Card from '../../components/Card';
import Section from '../../components/Section';
import { useWords } from '../../hooks/useWords.js';
import ConfidenceBar from '../Analysis/ConfidenceBar';
import ResultScreen from '../Analysis/ResultScreen';
import Verdict from '../Analysis/Verdict';
import { usePalmWords } from '../Palms/usePalmWords.js';
import BetaPill from './BetaPill';
import Correction from './Correction';
import { useIdentifyVerdict } from './useIdentifyVerdict.js';

function Findings({ farmId, result }) {
  const { t } = useWords();
  const { varietyLabel } = usePalmWords();
  const verdictOf = useIdentifyVerdict();
  return (
    <>
      <Verdict {...verdictOf(result)} model={result.model}>
        <Correction farmId={farmId} result={result} />
      </Verdict>
      {!result.corrected && result.alternatives.length > 0 && (
        <Section title={t('identify.alternatives')}>
          <Card>
            {result.alternatives.map(({ variety, confidence }) => (
              <ConfidenceBar key={variety} label={varietyLabel(variety)} confidence={confidence} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export default function IdentifyResultScreen() {
  const { t } = useWords();
  return (
    <ResultScreen
      entity="identifications"
      title={t('identify.title')}
      actions={<BetaPill />}
      Findings={Findings}
    />
  );
}
