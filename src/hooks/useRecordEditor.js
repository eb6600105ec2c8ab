import { recordChanges } from '../../domain/changes/recordChanges.js';
import { useRecordAsOpened } from './useRecordAsOpened.js';
import { useServices } from './useServices.js';
import { useUser } from './useUser.js';

/**
 * For a form that makes a record, or with an `id` corrects one. Gives the `record` as it was opened,
 * `save` for useForm, and the `deletion` for FormScreen.
 */
export function useRecordEditor(holderId, entity, id) {
  const { newId } = useServices();
  const { store } = useUser();
  const record = useRecordAsOpened(holderId, entity, id);
  const changes = recordChanges(entity);
  return {
    record,
    save: (all, changed) =>
      store.write(
        id ? changes.update(holderId, id, changed) : changes.create(holderId, newId(), all),
      ),
    deletion: id && changes.delete(holderId, id),
  };
}
