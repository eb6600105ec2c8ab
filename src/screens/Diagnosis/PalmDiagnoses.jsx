import Button from '../../components/Button';
import RowsCard from '../../components/RowsCard';
import Section from '../../components/Section';
import { useSteadyNavigation } from '../../hooks/useSteadyNavigation.js';
import { useWords } from '../../hooks/useWords.js';
import { useAnalyses } from '../Analysis/useAnalyses.js';
import DiagnosisRow from './DiagnosisRow';

const LATEST = 2;

export default function PalmDiagnoses({ farmId, palm }) {
  const { t } = useWords();
  const navigation = useSteadyNavigation();
  const { analyses } = useAnalyses('diagnoses', farmId);
  const own = analyses.filter(({ palmId }) => palmId === palm.id);
  return (
    <Section title={t('diagnosis.title')}>
      <RowsCard>
        {own.slice(0, LATEST).map((analysis) => (
          <DiagnosisRow key={analysis.id} analysis={analysis} />
        ))}
        <Button
          kind="plain"
          icon="camera"
          label={t('diagnosis.start')}
          onPress={() => navigation.navigate('Diagnosis', { farmId, palmId: palm.id })}
        />
      </RowsCard>
    </Section>
  );
}
