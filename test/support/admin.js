import './stack.js';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEMO_PROJECT } from '../../dev/stack/addresses.js';
import { UNKNOWN_CALLER } from '../../functions/signIn/caller.js';
import { sendLog } from '../../functions/signIn/rateLimits.js';

const app = initializeApp({ projectId: DEMO_PROJECT.projectId }, 'tests');

/** Firestore and Auth as the server sees them, past the rules. */
export const admin = { db: getFirestore(app), auth: getAuth(app) };

/** Every test reaches the emulator as the same caller, who would soon be over the limit. */
export const forgetCaller = () => sendLog(admin.db, 'caller', UNKNOWN_CALLER).delete();
