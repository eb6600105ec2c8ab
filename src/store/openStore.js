import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../domain/refusal.js';
import { openDisk } from './disk.js';
import { draftName, loadSaved } from './layout.js';
import { inSendingOrder } from './outbox.js';
import { syncActions } from './syncActions.js';
import { viewOf } from './view.js';
import { writeActions } from './writeActions.js';

function localActions({ get, set, disk }) {
  return {
    /** Unfinished input that should outlive the app. It is never synced; `null` forgets it. */
    async saveDraft(name, draft) {
      await (draft === null ? disk.remove(draftName(name)) : disk.save(draftName(name), draft));
      set({ drafts: { ...get().drafts, [name]: draft ?? undefined } });
    },

    /** Clears what the server can give back. Unsent work, and what it was built on, stays. */
    async close() {
      set({ closed: true });
      if (get().writes.length > 0) return;
      for (const name of ['cursors', 'hasPulled', 'account']) await disk.remove(name);
      await disk.removeFolder('feeds');
    },
  };
}

/** One user's data: a zustand store, with actions that run one at a time. */
export async function openStore({ storage, clock, newId }, account) {
  const disk = openDisk(storage, account.uid);
  const saved = await loadSaved(disk);
  if (!saved.progress) {
    saved.progress = { installId: newId(), answeredSeq: 0, verdicts: {} };
    await disk.save('progress', saved.progress);
  }
  const state = { account, ...saved, writes: inSendingOrder(saved.writes), heldIds: [] };
  const store = createStore(() => ({ ...state, feeds: viewOf(state) }));

  const { getState: get, setState: set } = store;
  const rebuild = (patch) => set({ ...patch, feeds: viewOf({ ...get(), ...patch }) });
  const tools = { get, set, rebuild, disk, clock };
  const actions = { ...writeActions(tools), ...syncActions(tools), ...localActions(tools) };

  const inTurn = pLimit(1);
  for (const [name, action] of Object.entries(actions)) {
    // A reply that arrives after sign-out must not touch a disk that a new store may have opened.
    store[name] = (...inputs) =>
      inTurn(() => (get().closed ? Promise.reject(new Refusal('signedOut')) : action(...inputs)));
  }
  return store;
}
