import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useAction } from '../../hooks/useAction.js';
import { useUndoable } from '../../hooks/useUndoable.js';
import { useMayMake, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

/** Deleting a result offers Undo. A `queued` photo exists nowhere else, so that asks first. */
export default function DeleteAnalysis({ queued, deletion }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { photoQueue } = useUser();
  const { writeHeld } = useUndoable();
  const mayDelete = useMayMake(deletion);
  const [isAsking, setIsAsking] = useState(false);

  async function remove() {
    await (queued ? photoQueue.discard(queued.id) : writeHeld(deletion, t('common.deleted')));
    navigation.goBack();
  }
  const removing = useAction(remove, { final: true });

  if (!queued && !mayDelete) return null;
  return (
    <>
      <Banner message={removing.problem} />
      <Button
        kind="plainDanger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={queued ? () => setIsAsking(true) : removing.run}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('analysis.discardTitle')}
          message={t('analysis.discardMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
