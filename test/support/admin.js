import { serverServices } from '../../dev/stack/serverServices.js';
import { UNKNOWN_CALLER } from '../../functions/signIn/caller.js';
import { sendLog } from '../../functions/signIn/rateLimits.js';
import { ports } from './stack.js';

/** The server's own services, such as Firestore and Auth, past the rules. */
export const admin = serverServices(ports);

/** Every test reaches the emulator as the same caller, who would soon be over the limit. */
export const forgetCaller = () => sendLog(admin.db, 'caller', UNKNOWN_CALLER).delete();
