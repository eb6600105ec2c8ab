import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** `{ signIn, signOut, deleteAccount }` */
export const useSession = () => useContext(SessionContext);
