import { useState } from 'react';
import { farmFeed } from '../../../domain/feeds.js';
import { subtractPalmSets } from '../../../domain/palms/palmSet.js';
import { selectPalms } from '../../../domain/palms/selection.js';
import { palmsOf, palmsOnOtherParts, returningTo } from '../../../domain/records/sharedRecord.js';
import { useGrove, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { listRecords, selectCollection } from '../../store/selectors.js';
import { usePalmsLabel } from './usePalmsLabel.js';

/** For a form that may change the palms of a `record`: those that are `barred`, and what to warn of. */
export function usePalmCorrection(farmId, entity, record) {
  const { t } = useWords();
  const { store } = useUser();
  const grove = useGrove(farmId);
  const palmsLabel = usePalmsLabel(farmId);
  const [barred] = useState(() => {
    const all = selectCollection(store.getState(), farmFeed(farmId), entity);
    return record && palmsOnOtherParts(listRecords(all), record);
  });

  function warningFor(selection) {
    if (!record || !selection) return null;
    const { palms } = selectPalms(grove, selection);
    const losing = palmsLabel(subtractPalmSets(palmsOf(record), palms));
    const returning = palmsLabel(returningTo(record, palms));
    const warnings = [
      losing && t('palms.losing', { palms: losing }),
      returning && t('palms.returning', { palms: returning }),
    ];
    return warnings.filter(Boolean).join('\n');
  }
  return { barred, warningFor };
}
