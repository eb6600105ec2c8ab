import { useNavigation } from '@react-navigation/native';
import AnalysisRow from '../Analysis/AnalysisRow';
import { useDiagnosisWords } from './useDiagnosisWords.js';

export default function DiagnosisRow({ analysis }) {
  const navigation = useNavigation();
  const { farmId, id } = analysis;
  const { verdictOf, subjectOf } = useDiagnosisWords(farmId);
  return (
    <AnalysisRow
      analysis={analysis}
      verdictOf={verdictOf}
      subject={subjectOf(analysis)}
      onPress={() => navigation.navigate('DiagnosisResult', { farmId, id })}
    />
  );
}
