import { memo } from 'react';
import { countPalmsOf, palmsOf } from '../../../domain/records/sharedRecord.js';
import RecordRow from '../../components/RecordRow';
import { useWords } from '../../hooks/useWords.js';
import { usePalmsLabel } from '../Palms/usePalmsLabel.js';
import { useWorkWords } from './useWorkWords.js';

export default memo(function WorkRow({ farmId, entry, onOpen }) {
  const { t, format } = useWords();
  const { workIcon, workLabel, authorOf } = useWorkWords();
  const palmsLabel = usePalmsLabel(farmId);
  const count = countPalmsOf(entry);
  const palms = count === 1 ? palmsLabel(palmsOf(entry)) : t('common.palmCount', { count });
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
