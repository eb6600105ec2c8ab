import { useState } from 'react';
import { useWords } from '../hooks/useWords.js';
import Button from './Button';
import ConfirmSheet from './ConfirmSheet';

/** Deletes at once, since there is an Undo, unless there is a `warning` to read first. */
export default function DeleteButton({ warning, onDelete }) {
  const { t } = useWords();
  const [isAsking, setIsAsking] = useState(false);

  function confirm() {
    setIsAsking(false);
    onDelete();
  }
  return (
    <>
      <Button
        kind="plainDanger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={warning ? () => setIsAsking(true) : onDelete}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('common.deleteTitle')}
          message={warning}
          confirmLabel={t('common.delete')}
          onConfirm={confirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
