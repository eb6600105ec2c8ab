import { palmsOf } from '../../../domain/records/sharedRecord.js';
import RecordRow from '../../components/RecordRow';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { usePalmWords } from '../Palms/usePalmWords.js';
import { useWorkWords } from './useWorkWords.js';

export default function WorkRow({ farmId, entry, onOpen }) {
  const { format } = useWords();
  const { workIcon, workLabel, authorOf } = useWorkWords();
  const palms = usePalmWords().palmsLabel(useGrove(farmId), palmsOf(entry));
  return (
    <RecordRow
      recordId={entry.id}
      icon={workIcon(entry.type)}
      title={workLabel(entry.type)}
      details={[
        format.facts(format.shortDay(entry.date), palms, authorOf(entry)),
        format.brief(entry.note),
      ]}
      onPress={() => onOpen(entry.id)}
    />
  );
}
