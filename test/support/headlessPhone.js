import { newId } from '../../dev/sample/records.js';
import { createFarm } from '../../domain/changes/farmChanges.js';
import { plantPalms } from '../../domain/changes/palmChanges.js';
import { listPalms } from '../../domain/palms/grove.js';
import { Refusal } from '../../domain/refusal.js';
import { clock as realClock } from '../../src/services/clock.js';
import { openStore } from '../../src/store/openStore.js';
import { refusalOf } from '../../src/store/outbox.js';
import { selectFarm, selectGrove } from '../../src/store/selectors.js';
import { pull } from '../../src/sync/pull.js';
import { push } from '../../src/sync/push.js';
import { memoryStorage } from './memory/storage.js';
import { plot } from './plots.js';

export { newId };

/** The backend as seen over `phone.link`: 'up', 'down', or 'losingReplies'. */
function overLink(phone, backend) {
  const relay =
    (name) =>
    async (...inputs) => {
      phone.calls.push({ name, inputs });
      if (phone.link === 'down') throw new Refusal('unreachable');
      const reply = await backend[name](...inputs);
      if (phone.link === 'losingReplies') throw new Refusal('unreachable');
      return reply;
    };
  return Object.fromEntries(Object.keys(backend).map((name) => [name, relay(name)]));
}

/** The app's real store and sync with no screens. It syncs only when the test says so. */
export async function openHeadlessPhone({
  backend,
  account,
  clock = realClock,
  storage = memoryStorage(),
}) {
  const phone = {
    account,
    storage,
    link: 'up',
    clockErrorMs: 0,
    calls: [],

    async restart() {
      phone.store = await openStore(phone.services, account);
    },
    push: () => push(phone.store, phone.services),
    pull: () => pull(phone.store, phone.services),
    sync: () => phone.push().then(phone.pull),
    write: (changes, options) => phone.store.write(changes, options),

    state: () => phone.store.getState(),
    farm: (farmId) => selectFarm(phone.state(), farmId),
    grove: (farmId) => selectGrove(phone.state(), farmId),
    palms: (farmId) => listPalms(phone.grove(farmId)).toSorted((a, b) => a.number - b.number),
    palm: (farmId, number) => phone.palms(farmId).find((palm) => palm.number === number),
    /** For each write in the outbox, 'pending' or why it was refused. */
    outbox: () =>
      phone.state().writes.map(({ items }) => refusalOf(phone.state(), items[0]) ?? 'pending'),

    async addFarm(palmCount = 10, fields) {
      const farmId = newId();
      const { boundary, palms } = plot(palmCount);
      const farm = { name: 'North Grove', boundary, spacingM: 8, currency: 'SAR', region: 'SA' };
      await phone.write([
        ...createFarm(farmId, { ...farm, ...fields }),
        ...plantPalms(farmId, newId(), palms),
      ]);
      return farmId;
    },
  };
  phone.services = {
    storage,
    newId,
    backend: overLink(phone, backend),
    clock: { ...clock, now: () => clock.now() + phone.clockErrorMs },
  };
  await phone.restart();
  return phone;
}

/** Each phone uploads in turn, and then all catch up. */
export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
