import { offerUndo, showToast } from '../components/toast.js';
import { useUser } from './useUser.js';
import { useWords } from './useWords.js';

/** Writes that offer Undo. The offer outlives the screen that made it. */
export function useUndoable() {
  const { t, explain } = useWords();
  const { store } = useUser();

  const report = (undoing) =>
    undoing.then(
      () => showToast(t('common.undone'), 'arrow-undo'),
      (error) => showToast(explain(error), 'alert-circle'),
    );

  return {
    /** For deletions, which are final once sent: they wait in the outbox, and Undo takes them out. */
    async writeHeld(changes, message) {
      const writeId = await store.write(changes, { hold: true });
      if (!writeId) return;
      offerUndo({
        message,
        onUndo: () => report(store.withdraw(writeId)),
        // A store that was closed by signing out holds nothing back.
        onEnd: () => store.release(writeId).catch(() => {}),
      });
    },

    /** For edits, which upload at once: Undo is another write. */
    async writeReversible({ changes, undo }, message, onUndone) {
      await store.write(changes, { undo });
      offerUndo({ message, onUndo: () => report(store.write(undo).then(onUndone)) });
    },
  };
}
