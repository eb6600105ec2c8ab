import { useServices } from './useServices.js';
import { useUser } from './useUser.js';

/** Calls a Cloud Function once the server has this phone's work, and then pulls what the call changed. */
export function useServerCall() {
  const { backend } = useServices();
  const { sync } = useUser();
  return async (name, data) => {
    await sync.syncNow();
    const answer = await backend.call(name, data);
    await sync.syncNow();
    return answer;
  };
}
