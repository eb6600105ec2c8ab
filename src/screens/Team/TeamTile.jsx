import { addDaysTo } from '../../../domain/days.js';
import { documentRegister, WARNING_DAYS } from '../../../domain/team/documents.js';
import Tile from '../../components/Tile';
import { useToday } from '../../hooks/useToday.js';
import { useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectPeople } from '../../store/teamSelectors.js';
import { useCrew } from './useCrew.js';

export default function TeamTile({ farmId, onOpen }) {
  const { t } = useWords();
  const { active } = useCrew(farmId);
  const soon = addDaysTo(useToday(), WARNING_DAYS[0]);
  const expiring = documentRegister(useSelector(selectPeople)).filter(
    ({ document }) => document.expiresOn <= soon,
  );
  const fact =
    expiring.length > 0
      ? t('documents.toRenew', { count: expiring.length })
      : t('team.count', { count: active.length });
  return <Tile icon="people" title={t('team.title')} fact={fact} onPress={() => onOpen('Team')} />;
}
