import { useDeferredValue, useMemo } from 'react';
import { farmFeed } from '../../../domain/feeds.js';
import { isLive } from '../../../domain/records/plainRecord.js';
import { newestFirst, recordsOnPalm } from '../../../domain/records/sharedRecord.js';
import { useSelector } from '../../hooks/useUser.js';
import { listRecords, selectCollection } from '../../store/selectors.js';

/** A palm's newest entries, and its count. One that is deleted goes at once; the log is searched a frame later. */
export function useLatestWork(farmId, palmId, most) {
  const log = useSelector(selectCollection, farmFeed(farmId), 'workEntries');
  const searched = useDeferredValue(log);
  const found = useMemo(
    () => newestFirst(recordsOnPalm(listRecords(searched), palmId)),
    [searched, palmId],
  );
  const current = found
    .slice(0, most)
    .map(({ id }) => log.get(id))
    .filter(isLive);
  return { latest: recordsOnPalm(current, palmId), count: found.length };
}
