import { syncAll } from '../headlessPhone.js';
import { memoryServer } from './server.js';

/** An owner's phone `a` and a second phone `b`, the owner's or a supervisor's, sharing one farm. */
export async function twoPhones({ palms = 10, second = 'owner' } = {}) {
  const server = memoryServer();
  const owner = server.addUser();
  const a = await server.openPhone(owner);
  const b = await server.openPhone(second === 'owner' ? owner : server.addUser(second));
  const farmId = await a.addFarm(palms);
  await a.sync();
  if (second !== 'owner') server.setAccess(b.account, farmId, true);
  await syncAll(b);
  return { server, a, b, farmId };
}
