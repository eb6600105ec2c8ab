import { useSelector } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectFarms } from '../../store/selectors.js';

/** Gives a function that names a member's farms. */
export function useFarmNames() {
  const { t, format } = useWords();
  const farms = useSelector(selectFarms);
  return ({ farmIds }) => {
    const names = farms.filter(({ id }) => farmIds.includes(id)).map((farm) => farm.name);
    return format.facts(...names) || t('team.noFarm');
  };
}
