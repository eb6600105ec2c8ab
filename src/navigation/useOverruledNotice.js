import { useEffect } from 'react';
import { showToast } from '../components/toast.js';
import { useUser } from '../hooks/useUser.js';
import { useWords } from '../hooks/useWords.js';
import { findOverruledEdit } from '../store/overruled.js';

/** A deletion wins over an edit, and whoever made the edit is told where it went. */
export function useOverruledNotice() {
  const { t } = useWords();
  const { store } = useUser();
  useEffect(
    () =>
      store.subscribe((state, before) => {
        const edit = findOverruledEdit(state, before);
        if (!edit) return;
        const change = t(`sync.changes.${edit.entity}.${edit.op}`);
        showToast(t('sync.overruled', { change }), 'information-circle');
      }),
    [store, t],
  );
}
