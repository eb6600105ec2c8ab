import { countPalmsOf } from '../../../domain/records/sharedRecord.js';
import RecordRow from '../../components/RecordRow';
import { useWords } from '../../hooks/useWords.js';
import { useWorkWords } from './useWorkWords.js';

export default function WorkRow({ entry, onOpen }) {
  const { t, format } = useWords();
  const { workIcon, workLabel, authorOf } = useWorkWords();
  const palms = t('common.palmCount', { count: countPalmsOf(entry) });
  return (
    <RecordRow
      recordId={entry.id}
      icon={workIcon(entry.type)}
      title={workLabel(entry.type)}
      details={[format.facts(format.shortDay(entry.date), palms, authorOf(entry))]}
      onPress={() => onOpen(entry.id)}
    />
  );
}
