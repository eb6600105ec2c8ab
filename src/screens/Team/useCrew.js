import { useMemo } from 'react';
import { colleagueOf } from '../../../domain/team/colleague.js';
import { useIsOwner, useRecords, useSelector } from '../../hooks/useUser.js';
import { selectPeople } from '../../store/teamSelectors.js';

/** Those who work or have worked on a farm, by id. An owner's list includes people not yet uploaded. */
export function useCrew(farmId) {
  const isOwner = useIsOwner();
  const people = useSelector(selectPeople);
  const colleagues = useRecords(farmId, 'colleagues');
  return useMemo(() => {
    const crew = isOwner
      ? people.map(({ member, leave }) => colleagueOf(member, leave, farmId))
      : [...colleagues].sort((a, b) => a.name.localeCompare(b.name));
    return {
      byId: new Map(crew.map((colleague) => [colleague.id, colleague])),
      active: crew.filter(({ active }) => active),
    };
  }, [isOwner, people, colleagues, farmId]);
}
