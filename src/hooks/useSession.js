import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** `{ signIn, signOut }` */
export const useSession = () => useContext(SessionContext);
