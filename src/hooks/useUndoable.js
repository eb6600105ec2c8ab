import { buildsOn } from '../../domain/changes/buildsOn.js';
import { clearToasts, offerUndo, showToast } from '../components/toast.js';
import { useUser } from './useUser.js';
import { useWords } from './useWords.js';

const TIME_TO_MAKE_ROOM_MS = 120_000;

function offerUndoOf(changes, offer) {
  clearToasts((earlier) => buildsOn(changes, earlier.changes ?? []));
  offerUndo({ ...offer, changes });
}

/** For a correction, which takes the record as it stood when its form opened. */
export const endUndoOf = (recordId) =>
  clearToasts(({ changes }) => changes?.some(({ id }) => id === recordId));

/** Writes that offer Undo. The offer outlives the screen that made it. */
export function useUndoable() {
  const { t, explain } = useWords();
  const { store } = useUser();

  async function undoBy(takeBack) {
    try {
      await takeBack();
      showToast(t('common.undone'), 'arrow-undo');
    } catch (error) {
      const [message, icon] = [explain(error), 'alert-circle'];
      if (error.code !== 'storageFull') showToast(message, icon);
      else
        offerUndo({ message, icon, lifeMs: TIME_TO_MAKE_ROOM_MS, onUndo: () => undoBy(takeBack) });
    }
  }

  return {
    /** For deletions, which are final once sent: they wait in the outbox, and Undo takes them out. */
    async writeHeld(changes, message) {
      const writeId = await store.write(changes, { hold: true });
      if (!writeId) return;
      offerUndoOf(changes, {
        message,
        onUndo: () => undoBy(() => store.withdraw(writeId)),
        // A store that was closed by signing out holds nothing back.
        onEnd: () => store.release(writeId).catch(() => {}),
      });
    },

    /** For edits, which upload at once: Undo is another write. */
    async writeReversible({ changes, undo }, message, onUndone) {
      await store.write(changes, { undo });
      offerUndoOf(changes, {
        message,
        onUndo: () => undoBy(() => store.write(undo).then(onUndone)),
      });
    },
  };
}
