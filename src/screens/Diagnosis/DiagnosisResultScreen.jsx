import { AILMENTS } from '../../../domain/ai/ailments.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Section from '../../components/Section';
import { useWords } from '../../hooks/useWords.js';
import ResultScreen from '../Analysis/ResultScreen';
import Verdict from '../Analysis/Verdict';
import MarkPalm from './MarkPalm';
import { useDiagnosisWords } from './useDiagnosisWords.js';

function Findings({ farmId, result: diagnosis }) {
  const { t } = useWords();
  const { palmOf, verdictOf, subjectOf } = useDiagnosisWords(farmId);
  const { result, confidence } = diagnosis;
  const [ailment, palm] = [AILMENTS[result], palmOf(diagnosis)];
  return (
    <>
      <Verdict {...verdictOf(diagnosis)} subtitle={subjectOf(diagnosis)} model={diagnosis.model}>
        <Banner icon="megaphone" message={ailment?.report && t('diagnosis.report')} />
      </Verdict>
      {(ailment ? ['treatment', 'signs'] : ['advice']).map((topic) => (
        <Section key={topic} title={t(`diagnosis.topics.${topic}`)}>
          <Card>
            <AppText>{t(`ailments.${result}.${topic}`)}</AppText>
          </Card>
        </Section>
      ))}
      <Banner tone="info" message={t('diagnosis.disclaimer')} />
      {ailment && palm && <MarkPalm farmId={farmId} palm={palm} confidence={confidence} />}
    </>
  );
}

export default function DiagnosisResultScreen() {
  const { t } = useWords();
  return <ResultScreen entity="diagnoses" title={t('diagnosis.title')} Findings={Findings} />;
}
