import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createInboxSenders } from '../inbox/senders.js';
import { DEMO_PROJECT, LOOPBACK } from './addresses.js';

/** What the functions' handlers need, to run in this process against a stack's emulators. */
export function serverServices(ports) {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
  const app = initializeApp({ projectId: DEMO_PROJECT.projectId }, 'local');
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: { now: Date.now },
    ...createInboxSenders(ports.smtp),
  };
}
