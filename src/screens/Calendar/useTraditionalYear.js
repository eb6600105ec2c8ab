import { useMemo } from 'react';
import { traditionalYear } from '../../../domain/calendars/traditional.js';
import { useToday } from '../../hooks/useToday.js';

export function useTraditionalYear() {
  const today = useToday();
  return useMemo(() => traditionalYear(today), [today]);
}
