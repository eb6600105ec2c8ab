import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { recordChanges } from '../../../domain/changes/recordChanges.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Photo from '../../components/Photo';
import Screen from '../../components/Screen';
import { useAction } from '../../hooks/useAction.js';
import { useBarrier } from '../../hooks/useBarrier.js';
import { useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import RenewalNotice from '../Subscription/RenewalNotice';
import DeleteAnalysis from './DeleteAnalysis';
import { useAnalyses } from './useAnalyses.js';
import { useQueueStatus } from './useQueueStatus.js';
import Verdict from './Verdict';

/** One photo, from the queue to its result, which `Findings` shows. */
export default function ResultScreen({ entity, Findings, ...screen }) {
  const { t, explain } = useWords();
  const navigation = useNavigation();
  const { photoQueue } = useUser();
  const { farmId, id } = useRoute().params;
  const { analyses, holderId } = useAnalyses(entity, farmId);
  const analysis = analyses.find((each) => each.id === id);
  const queued = analysis?.queued;
  const status = useQueueStatus(queued);
  const isAnalysing = status?.state === 'analysing';
  const barrier = useBarrier();
  // A date's photo is listed on every farm, and the one that it was taken on may be gone.
  const retrying = useAction(() => photoQueue.retry({ ...queued, farmId }));
  // With no MediaStore the photo leaves the disk once analysed, but it can stay on this screen.
  const [atHand] = useState(queued?.uri);

  if (!analysis) {
    return (
      <Screen {...screen}>
        <EmptyState icon="trash" title={t('common.deleted')} message={t('analysis.gone')} />
      </Screen>
    );
  }
  // Retry stays while it runs, so that a double tap cannot press what takes its place.
  const nextStep =
    queued && (queued.problem || retrying.busy) ? (
      <Button
        icon="refresh"
        label={t('common.retry')}
        busy={retrying.busy}
        onPress={retrying.run}
      />
    ) : (
      <Button icon="camera" label={t('analysis.another')} onPress={navigation.goBack} />
    );
  return (
    <Screen footer={barrier ? <RenewalNotice /> : nextStep} {...screen}>
      {(atHand || analysis.photoPath) && (
        <Photo path={analysis.photoPath} atHand={atHand} label={t('photo.title')} height={180} />
      )}
      {queued ? (
        <Verdict {...status} busy={isAnalysing} note={t('analysis.kept')}>
          <Banner message={retrying.problem ?? (queued.problem && explain(queued.problem))} />
        </Verdict>
      ) : (
        <Findings farmId={farmId} result={analysis} />
      )}
      {!isAnalysing && (
        <DeleteAnalysis queued={queued} deletion={recordChanges(entity).delete(holderId, id)} />
      )}
    </Screen>
  );
}
