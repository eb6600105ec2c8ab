import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { closeScreen } from '../hooks/screenInSight';
import { useAction } from '../hooks/useAction.js';
import { useLock } from '../hooks/useBarrier.js';
import { FaultyFields, useFaultyFields } from '../hooks/useFaultyFields.js';
import { useUndoable } from '../hooks/useUndoable.js';
import { useWords } from '../hooks/useWords.js';
import Button from './Button';
import DeleteButton from './DeleteButton';
import FooterBanner from './FooterBanner';
import Page from './Page';
import { revealFocus } from './revealFocus';
import Screen from './Screen';
import { setOffersAside } from './toast.js';
import UnsavedGuard from './UnsavedGuard';

/**
 * The screen around a `useForm`: a pinned save button under any `warning`, and a question before
 * typing is thrown away. Once the form is saved it goes back, or calls `onSaved`. Given the changes of
 * its record's `deletion`, it ends with a Delete, whose Undo is offered under the `recordName`.
 */
export default function FormScreen({
  form,
  saveLabel,
  onSaved,
  warning,
  deletion,
  deletionWarning,
  recordName,
  children,
  ...screen
}) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { writeHeld } = useUndoable();
  const lock = useLock();
  const deleting = useAction(
    () => writeHeld(deletion, format.facts(t('common.deleted'), format.brief(recordName ?? ''))),
    { final: true },
  );
  const { pageRef, faulty } = useFaultyFields(form.refusals);
  const guard = useRef(null);

  // An earlier Undo would cover the fields, and could change the record under them.
  useEffect(() => setOffersAside(), []);

  // The message takes its room from the foot of the page, where Delete is.
  useEffect(() => {
    if (deleting.error) pageRef.current.scrollToEnd({ animated: false });
  }, [deleting.error, pageRef]);

  async function finishWith(action) {
    deleting.reset();
    const succeeded = await action();
    const isStillOpen = guard.current && navigation.isFocused();
    if (!succeeded || !isStillOpen) return;
    guard.current.standDown();
    if (onSaved) onSaved();
    else closeScreen(navigation);
  }

  const problem = deleting.problem ?? form.problem;
  const footer = (
    <>
      <FooterBanner message={problem ?? warning} tone={problem ? 'bad' : 'warning'} />
      <Button
        label={saveLabel ?? t('common.save')}
        busy={form.busy}
        onPress={() => finishWith(form.submit)}
      />
    </>
  );
  return (
    <Screen bare footer={lock ?? footer} {...screen}>
      <Page ref={pageRef} onLayout={() => warning && !problem && revealFocus()}>
        <FaultyFields value={faulty}>{children}</FaultyFields>
        {deletion && !lock && (
          <DeleteButton warning={deletionWarning} onDelete={() => finishWith(deleting.run)} />
        )}
      </Page>
      <UnsavedGuard ref={guard} when={form.dirty} />
    </Screen>
  );
}
