import { useMemo } from 'react';
import { useRecords, useSelector } from '../../hooks/useUser.js';
import { holderOfResults, selectQueuedPhotos } from '../../store/analysisSelectors.js';

/** The `analyses` of one kind, newest first. A photo with no result yet has its `queued` item. */
export function useAnalyses(entity, farmId) {
  const uid = useSelector((state) => state.account.uid);
  const holderId = holderOfResults({ uid }, { entity, farmId });
  const results = useRecords(holderId, entity);
  const queue = useSelector(selectQueuedPhotos);

  const analyses = useMemo(() => {
    const unanswered = queue
      .filter((item) => holderOfResults({ uid }, item) === holderId)
      .filter((item) => !results.some(({ id }) => id === item.id))
      .map((item) => ({ ...item, queued: item }));
    return [...unanswered, ...results].sort((a, b) => b.takenAt - a.takenAt);
  }, [queue, results, uid, holderId]);
  return { analyses, holderId };
}
