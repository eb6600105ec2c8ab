import { useEffect, useEffectEvent, useState } from 'react';
import { farmFeed } from '../../../domain/feeds.js';
import { recordsOnPalm } from '../../../domain/records/sharedRecord.js';
import { showToast } from '../../components/toast.js';
import { useSelector, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectRecord } from '../../store/selectors.js';
import WorkSheet from './WorkSheet';

/** `open(entryId)` raises the `sheet`, which follows the entry as sync changes it, and closes if it goes. */
export function useWorkSheet(farmId, palm) {
  const { t } = useWords();
  const { store } = useUser();
  const [entryId, open] = useState(null);

  const onFarm = (state) => selectRecord(state, farmFeed(farmId), 'workEntries', entryId);

  function entryIn(state) {
    const entry = onFarm(state);
    return entry && palm ? recordsOnPalm([entry], palm.id)[0] : entry;
  }

  const closeIfGone = useEffectEvent((state, before) => {
    if (!entryId || entryIn(state)) return;
    open(null);
    const cameBySync = entryIn(before) && state.pulled !== before.pulled;
    const reason = onFarm(state) ? 'work.goneFromPalm' : 'work.goneElsewhere';
    if (cameBySync) showToast(t(reason), 'information-circle');
  });
  useEffect(() => store.subscribe((state, before) => closeIfGone(state, before)), [store]);

  const entry = useSelector(entryIn);
  const sheet = entry && (
    <WorkSheet farmId={farmId} entry={entry} palm={palm} onClose={() => open(null)} />
  );
  return { open, sheet };
}
