import { createBackend } from '../../src/services/backend.js';
import { signedInClient } from './client.js';
import { openHeadlessPhone } from './headlessPhone.js';

/** A headless phone, signed in to the emulators with a real code. `client` is its Firebase SDK. */
export async function emulatorPhone(address, options) {
  const client = await signedInClient(address);
  const backend = createBackend(client);
  const phone = await openHeadlessPhone({ backend, account: client.account, ...options });
  return Object.assign(phone, { client });
}
