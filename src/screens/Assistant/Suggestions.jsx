import ListRow from '../../components/ListRow';
import RowsCard from '../../components/RowsCard';
import { useWords } from '../../hooks/useWords.js';
import { SCREEN_LOOKS } from './screenLooks.js';

const SUBJECTS = ['Water', 'Calendar', 'PalmList', 'Tasks', 'Production'];

export default function Suggestions({ onAsk }) {
  const { t } = useWords();
  return (
    <RowsCard>
      {SUBJECTS.map((subject) => {
        const question = t(`assistant.questions.${subject}`);
        const { icon } = SCREEN_LOOKS[subject];
        return (
          <ListRow key={subject} icon={icon} title={question} onPress={() => onAsk(question)} />
        );
      })}
    </RowsCard>
  );
}
