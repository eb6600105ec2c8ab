import { dayOf } from '../../domain/days.js';
import { useNow } from './useNow.js';

/** The phone's local day. */
export const useToday = () => dayOf(useNow());
