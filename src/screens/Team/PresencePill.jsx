import { leaveOn } from '../../../domain/team/leave.js';
import Pill from '../../components/Pill';
import { useToday } from '../../hooks/useToday.js';
import { useWords } from '../../hooks/useWords.js';

/** Says so if someone has left, or is away today. */
export default function PresencePill({ archived, leave }) {
  const { t } = useWords();
  const today = useToday();
  if (archived) return <Pill tone="neutral" icon="archive" label={t('team.archived')} />;
  return leaveOn(today, leave) ? (
    <Pill tone="info" icon="airplane" label={t('leave.away')} />
  ) : null;
}
