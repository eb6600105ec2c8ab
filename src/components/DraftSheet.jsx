import { useState } from 'react';
import { useWords } from '../hooks/useWords.js';
import Button from './Button';
import Sheet from './Sheet';

/**
 * Holds one of iOS's pickers, which report every value that they stop at on the way to the wanted
 * one. `children(draft, setDraft)` draws it, and nothing changes until Done.
 */
export default function DraftSheet({ title, value, onChange, onClose, children }) {
  const { t } = useWords();
  const [draft, setDraft] = useState(value);
  const [isDone, setIsDone] = useState(false);

  // A change may open another sheet, and iOS shows none until this one has gone.
  function finish() {
    onClose();
    if (isDone) onChange(draft);
  }

  return (
    <Sheet
      title={title}
      visible={!isDone}
      footer={<Button label={t('common.done')} onPress={() => setIsDone(true)} />}
      onClose={onClose}
      onDismiss={finish}
    >
      {children(draft, setDraft)}
    </Sheet>
  );
}
