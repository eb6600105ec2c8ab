import { createStore } from 'zustand';
import { useServices } from '../../hooks/useServices.js';
import { useToday } from '../../hooks/useToday.js';

const SITTING_MS = 15 * 60_000;

const lastSlip = createStore(() => ({}));

/** An earlier day's slips are entered in one sitting, so each starts on the day of the last. */
export function useSlipDay(farmId) {
  const { clock } = useServices();
  const today = useToday();
  return {
    suggest() {
      const last = lastSlip.getState();
      return (last.farmId === farmId && clock.now() < last.until && last.date) || today;
    },
    remember: (date) =>
      lastSlip.setState({ farmId, date: date < today && date, until: clock.now() + SITTING_MS }),
  };
}
