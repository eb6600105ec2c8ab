import { useTodayIn } from '../../hooks/useNow.js';
import { useToday } from '../../hooks/useToday.js';
import { useFarm, useGrove, useRecords } from '../../hooks/useUser.js';
import { useCrew } from '../Team/useCrew.js';

/** All that the assistant may know of a farm. */
export const useFarmRecords = (farmId) => ({
  farm: useFarm(farmId),
  grove: useGrove(farmId),
  workEntries: useRecords(farmId, 'workEntries'),
  harvests: useRecords(farmId, 'harvests'),
  tasks: useRecords(farmId, 'tasks'),
  crew: useCrew(farmId),
  today: useToday(),
  todayIn: useTodayIn(),
});
