import { memo } from 'react';
import { numbersOf } from '../../../domain/palms/numberRanges.js';
import { countPalmsOf, palmsOf } from '../../../domain/records/sharedRecord.js';
import RecordRow from '../../components/RecordRow';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useWorkWords } from './useWorkWords.js';

export default memo(function WorkRow({ farmId, entry, onOpen }) {
  const { t, format } = useWords();
  const { workIcon, workLabel, authorOf } = useWorkWords();
  const grove = useGrove(farmId);
  const count = countPalmsOf(entry);
  const palms =
    count === 1
      ? t('palms.numbers', { count, numbers: format.ranges(numbersOf(grove, palmsOf(entry))) })
      : t('common.palmCount', { count });
  return (
    <RecordRow
      recordId={entry.id}
      icon={workIcon(entry.type)}
      title={workLabel(entry.type)}
      details={[
        format.facts(format.shortDay(entry.date), palms, authorOf(entry)),
        entry.note && format.isolate(format.brief(entry.note)),
      ]}
      onPress={() => onOpen(entry.id)}
    />
  );
});
