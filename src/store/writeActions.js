import { isValidChange, mayMakeChange } from '../../domain/changes/rules.js';
import { MAX_WRITE_CHARACTERS } from '../../domain/limits.js';
import { isLive } from '../../domain/records/plainRecord.js';
import { Refusal } from '../../domain/refusal.js';
import { endsAccess } from '../../domain/subscription.js';
import { barrierTo } from './barrier.js';
import { writeName } from './layout.js';
import { inSendingOrder, numberChanges, withDependents } from './outbox.js';
import { recordFor, withChanges } from './view.js';

const isTooLarge = (changes) => JSON.stringify(changes).length > MAX_WRITE_CHARACTERS;

function check(state, changes, now) {
  const { account, feeds } = state;
  const addingFarm = changes.some(({ entity, op }) => entity === 'farms' && op === 'create');
  const barrier = barrierTo(state, now, { addingFarm });
  if (barrier && !changes.every(endsAccess)) throw new Refusal(barrier);

  for (const change of changes) {
    if (!isValidChange(change)) throw new Refusal('invalid');
    const record = recordFor(feeds, change);
    if (change.op !== 'create' && !isLive(record)) throw new Refusal('missing');
    if (!mayMakeChange(account, change, record)) throw new Refusal('notAllowed');
  }
}

/** What the user does to the outbox. Each step reaches the disk before it reaches the screen. */
export function writeActions({ get, set, rebuild, disk, clock }) {
  const without = (writeId) => get().writes.filter((write) => write.id !== writeId);

  async function remove(write) {
    await disk.remove(writeName(write));
    rebuild({ writes: without(write.id) });
  }

  function release(writeId) {
    set({ heldIds: get().heldIds.filter((id) => id !== writeId) });
  }

  return {
    /**
     * Saves all of the changes or none, and only if their `undo` could be saved too.
     * A write on `hold` is not sent until it is released.
     */
    async write(changes, { hold = false, undo = [] } = {}) {
      if (changes.length === 0) return undefined;
      if ([changes, undo].some(isTooLarge)) throw new Refusal('tooLarge');
      check(get(), changes, clock.now());
      const items = numberChanges(get(), changes);
      const after = Math.max(
        ...changes.map((change) => recordFor(get().feeds, change)?.updatedAt ?? 0),
      );
      const write = { id: items[0].seq, updatedAt: clock.now(), after, items };
      await disk.save(writeName(write), write);
      const { writes, heldIds, feeds, account } = get();
      set({
        writes: [...writes, write],
        heldIds: hold ? [...heldIds, write.id] : heldIds,
        feeds: withChanges(feeds, changes, account),
      });
      return write.id;
    },

    release,

    async withdraw(writeId) {
      if (!get().heldIds.includes(writeId)) throw new Refusal('tooLateToUndo');
      await remove({ id: writeId });
      release(writeId);
    },

    async retry(writeId) {
      for (const refused of withDependents(get(), writeId)) {
        const changes = refused.items.map((item) => item.change);
        const write = { ...refused, items: numberChanges(get(), changes) };
        await disk.save(writeName(write), write);
        rebuild({ writes: inSendingOrder([...without(write.id), write]) });
      }
    },

    async discard(writeId) {
      for (const write of withDependents(get(), writeId).reverse()) await remove(write);
    },
  };
}
