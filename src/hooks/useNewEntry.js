import { useServices } from './useServices.js';

/** Gives the `{ id, loggedAt }` of something that is being logged now. */
export function useNewEntry() {
  const { newId, clock } = useServices();
  return () => ({ id: newId(), loggedAt: clock.now() });
}
