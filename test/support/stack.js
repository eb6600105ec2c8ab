import { portsFrom, urlOf } from '../../dev/stack/addresses.js';

if (!process.env.SINWAN_STACK || !process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('This needs the emulators. Use npm run test:server, test:e2e or bench.');
}

export const ports = portsFrom(Number(process.env.SINWAN_STACK));
export const appUrl = urlOf(ports.app);
export const inboxUrl = urlOf(ports.inbox);
