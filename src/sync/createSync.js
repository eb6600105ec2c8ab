import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../domain/refusal.js';
import { unsentItems } from '../store/outbox.js';
import { pull } from './pull.js';
import { push } from './push.js';

// Long enough for the screen to show a save before any time goes into sending it.
const SEND_AFTER_MS = 200;
const POLL_MS = 15_000;
const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 600_000;

/**
 * Decides when to push and pull. Its state is `{ busy, problem, syncedAt }`.
 * It runs between `resume()` and `pause()`, which follow the app in and out of the foreground.
 */
export function createSync(store, services) {
  const { clock } = services;
  const status = createStore(() => ({ busy: false, problem: null, syncedAt: null }));
  let retryMs = FIRST_RETRY_MS;
  let cancelRetry = null;
  let cancelPoll = null;
  let unsubscribe = null;
  let round = null;
  let wantsRound = false;

  const hasUnsent = () => !unsentItems(store.getState()).next().done;

  function endWait() {
    cancelRetry?.();
    cancelRetry = null;
  }

  function resetBackoff() {
    endWait();
    retryMs = FIRST_RETRY_MS;
  }

  function noteFailure(error) {
    status.setState({ problem: error instanceof Refusal ? error.code : 'unreachable' });
    if (cancelRetry || !unsubscribe) return;
    cancelRetry = clock.after(retryMs, () => {
      endWait();
      requestRound();
    });
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  async function runRound() {
    // While backing off, a pull is the probe: it costs one read, and its success ends the wait.
    if (cancelRetry) {
      await pull(store, services);
      resetBackoff();
    }
    await push(store, services);
    await pull(store, services);
    resetBackoff();
    status.setState({ problem: null, syncedAt: clock.now() });
  }

  async function runRounds() {
    status.setState({ busy: true });
    do {
      wantsRound = false;
      await runRound().catch(noteFailure);
    } while (wantsRound && unsubscribe);
    round = null;
    status.setState({ busy: false });
  }

  function requestRound() {
    wantsRound = true;
    return (round ??= runRounds());
  }

  function poll() {
    cancelPoll = clock.after(POLL_MS, poll);
    return requestRound();
  }

  function sendNewWork({ writes, heldIds }, previous) {
    const changed = writes !== previous.writes || heldIds !== previous.heldIds;
    if (changed)
      clock.after(
        SEND_AFTER_MS,
        () => unsubscribe && !cancelRetry && hasUnsent() && requestRound(),
      );
  }

  return Object.assign(status, {
    syncNow() {
      resetBackoff();
      return requestRound();
    },
    resume() {
      unsubscribe ??= store.subscribe(sendNewWork);
      resetBackoff();
      cancelPoll?.();
      return poll();
    },
    /** Resolves when the round under way, if any, has ended. */
    async pause() {
      unsubscribe?.();
      unsubscribe = null;
      cancelPoll?.();
      endWait();
      await round;
    },
  });
}
