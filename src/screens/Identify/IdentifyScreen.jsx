import { useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import AnalysisRow from '../Analysis/AnalysisRow';
import CaptureScreen from '../Analysis/CaptureScreen';
import PhotoTip from '../Analysis/PhotoTip';
import { useAnalyses } from '../Analysis/useAnalyses.js';
import BetaPill from './BetaPill';
import { useIdentifyVerdict } from './useIdentifyVerdict.js';

export default function IdentifyScreen({ navigation, route }) {
  const { t } = useWords();
  const { photoQueue } = useUser();
  const verdictOf = useIdentifyVerdict();
  const { farmId } = route.params;
  const { analyses } = useAnalyses('identifications', farmId);

  const open = (id) => navigation.navigate('IdentifyResult', { farmId, id });
  return (
    <CaptureScreen
      title={t('identify.title')}
      actions={<BetaPill />}
      analyses={analyses}
      renderRow={(analysis) => (
        <AnalysisRow analysis={analysis} verdictOf={verdictOf} onPress={() => open(analysis.id)} />
      )}
      onPhoto={(uri) => photoQueue.add(uri, { entity: 'identifications', farmId }).then(open)}
    >
      <PhotoTip subject="date" />
    </CaptureScreen>
  );
}
