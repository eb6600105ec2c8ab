import { showToast } from '../../components/toast.js';
import { useServices } from '../../hooks/useServices.js';
import { useUndoable } from '../../hooks/useUndoable.js';
import { useMayMake, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

/** Finishing, reopening and photographing a task. `changesFor(fields)` updates it, or its assignee's copy. */
export function useProgress(task, changesFor) {
  const { t, explain } = useWords();
  const { clock } = useServices();
  const { store } = useUser();
  const { writeReversible } = useUndoable();
  const isDone = task.doneAt !== null;
  const undo = changesFor({ doneAt: task.doneAt });

  function toggle() {
    const changes = changesFor({ doneAt: isDone ? null : clock.now() });
    const saving = writeReversible(
      { changes, undo },
      t(isDone ? 'tasks.reopened' : 'tasks.finished'),
    );
    return saving.catch((error) => showToast(explain(error), 'alert-circle'));
  }

  return {
    isDone,
    toggle,
    allowed: useMayMake(undo),
    setPhoto: (photoPath) => store.write(changesFor({ photoPath })),
  };
}
