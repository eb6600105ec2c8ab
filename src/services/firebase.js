import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { persistence } from './authPersistence';

/** Firestore Lite never queues or caches, which leaves the outbox as the only queue. */
export function connectFirebase(options) {
  // It logs an error for every request made with no signal, which on a farm is no error.
  setLogLevel('silent');
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}
