import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../domain/refusal.js';
import { openDisk } from '../store/disk.js';
import { openStore } from '../store/openStore.js';
import { selectOwnPhotos } from '../store/selectors.js';
import { createChats } from './createChats.js';
import { createPhotoQueue } from './createPhotoQueue.js';
import { createSync } from './createSync.js';
import { scheduleAlerts } from './scheduleAlerts.js';

/**
 * Who is using the phone. Its state is a `stage` and, once signed in, the `user`'s `{ store, sync }`.
 * The phone remembers them itself, so their farms open without waiting for Firebase or the network.
 */
export function createSession(services) {
  const { storage, backend, network, appState } = services;
  const phone = openDisk(storage, 'phone');
  const session = createStore(() => ({ stage: 'starting', user: null }));

  async function open(account) {
    const store = await openStore(services, account);
    const sync = createSync(store, services);
    const chats = createChats(store, sync, services);
    const photoQueue = createPhotoQueue(store, sync, services);
    const listeners = [
      photoQueue,
      network.onReconnect(sync.syncNow),
      appState.onChange((inForeground) => (inForeground ? sync.resume() : sync.pause())),
    ];
    sync.subscribe(({ problem }) => problem === 'accountDeleted' && forgetUser());
    sync.resume();
    const announce = (alerts, describe) => scheduleAlerts(store, services, alerts, describe);
    session.setState({
      stage: 'signedIn',
      user: { store, sync, chats, photoQueue, announce, listeners },
    });
  }

  async function restore() {
    try {
      const account = await phone.read('session');
      if (account) await open(account);
      else session.setState({ stage: 'signedOut' });
    } catch {
      session.setState({ stage: 'failed' });
    }
  }

  async function signOut() {
    const { store, sync, announce, listeners } = session.getState().user;
    await phone.remove('session');
    for (const listener of listeners) listener.remove();
    sync.pause();
    await announce([]);
    await store.close();
    session.setState({ stage: 'signedOut', user: null });
    await backend.signOut();
  }

  /** For an account that no longer exists, whether this phone or another deleted it. */
  function forgetUser() {
    const { user } = session.getState();
    if (!user) return undefined;
    return (user.forgetting ??= signOut().then(
      openDisk(storage, user.store.getState().account.uid).clear,
    ));
  }

  return Object.assign(session, {
    restore,

    async start() {
      await services.becomeSoleInstance(() => session.setState({ stage: 'otherTab' }));
      await restore();
    },

    async signIn(address, code) {
      const account = await backend.signIn(address, code);
      await phone.save('session', account);
      await open(account);
    },

    signOut,

    async deleteAccount() {
      const { store, sync } = session.getState().user;
      await sync.syncNow();
      if (sync.getState().problem === 'unreachable') throw new Refusal('unreachable');
      for (const path of selectOwnPhotos(store.getState())) await services.mediaStore?.remove(path);
      await backend.call('deleteAccount');
      await forgetUser();
    },
  });
}
