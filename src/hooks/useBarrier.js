import { createContext, useContext } from 'react';
import { barrierTo } from '../store/barrier.js';
import { useNow } from './useNow.js';
import { useServices } from './useServices.js';
import { useSelector } from './useUser.js';

/** The code of the problem that would stop a save, if any. */
export function useBarrier(options) {
  const { clock } = useServices();
  useNow();
  return useSelector((state) => barrierTo(state, clock.now(), options));
}

/** Around a form that may only be read: the notice to show in place of its save button. */
export const LockContext = createContext(null);

export const useLock = () => useContext(LockContext);
