import { useState } from 'react';
import { PALM_PARTS } from '../../../domain/ai/ailments.js';
import Banner from '../../components/Banner';
import Segments from '../../components/Segments';
import { useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import CaptureScreen from '../Analysis/CaptureScreen';
import PhotoTip from '../Analysis/PhotoTip';
import { useAnalyses } from '../Analysis/useAnalyses.js';
import { usePalmWords } from '../Palms/usePalmWords.js';
import DiagnosisRow from './DiagnosisRow';
import { useDiagnosisWords } from './useDiagnosisWords.js';

const PART_ICONS = { frond: 'leaf', trunk: 'palm' };

/** The whole farm's diagnoses, or with a `palmId`, that palm's. */
export default function DiagnosisScreen({ navigation, route }) {
  const { t } = useWords();
  const { palmTitle } = usePalmWords();
  const { photoQueue } = useUser();
  const { farmId, palmId = null } = route.params;
  const palm = useDiagnosisWords(farmId).palmOf({ palmId });
  const { analyses } = useAnalyses('diagnoses', farmId);
  const [part, setPart] = useState(PALM_PARTS[0]);

  async function diagnose(uri) {
    const id = await photoQueue.add(uri, { entity: 'diagnoses', farmId, palmId, part });
    navigation.navigate('DiagnosisResult', { farmId, id });
  }

  const parts = PALM_PARTS.map((value) => ({
    value,
    icon: PART_ICONS[value],
    label: t(`diagnosis.parts.${value}`),
  }));
  return (
    <CaptureScreen
      title={t('diagnosis.title')}
      analyses={analyses.filter((analysis) => !palmId || analysis.palmId === palmId)}
      renderRow={(analysis) => <DiagnosisRow analysis={analysis} />}
      onPhoto={diagnose}
    >
      <Banner tone="brand" icon="palm" message={palm && palmTitle(palm)} />
      <Segments label={t('diagnosis.part')} options={parts} value={part} onChange={setPart} />
      <PhotoTip subject={part} />
    </CaptureScreen>
  );
}
