import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { workChanges } from '../../../domain/changes/workChanges.js';
import { palmSetOf } from '../../../domain/palms/palmSet.js';
import { countPalmsOf, palmsOf } from '../../../domain/records/sharedRecord.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { useAction } from '../../hooks/useAction.js';
import { useUndoable } from '../../hooks/useUndoable.js';
import { useMayMake } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { usePalmsLabel } from '../Palms/usePalmsLabel.js';
import DeletionScope from './DeletionScope';
import { useWorkWords } from './useWorkWords.js';

/** An entry, with its correction and deletion. Opened from a `palm`, it can leave that palm alone. */
export default function WorkSheet({ farmId, entry, palm, onClose }) {
  const { t, format } = useWords();
  const { workLabel, authorOf } = useWorkWords();
  const navigation = useNavigation();
  const { writeHeld } = useUndoable();
  const palmsLabel = usePalmsLabel(farmId);
  const [scope, setScope] = useState(palm ? 'thisPalm' : 'allPalms');

  const count = countPalmsOf(entry);
  const values = {
    count,
    number: String(palm?.number),
    work: format.isolate(workLabel(entry.type)),
  };
  const outcome = count > 1 ? scope : 'onlyPalm';
  const changes =
    scope === 'thisPalm'
      ? workChanges.detach(farmId, entry.id, palmSetOf([palm.id]))
      : workChanges.delete(farmId, entry.id);
  const mayChange = useMayMake(changes);
  const deleting = useAction(() => writeHeld(changes, t(`work.deleted.${outcome}`, values)), {
    final: true,
  });

  function correct() {
    onClose();
    navigation.navigate('WorkEditor', { farmId, entryId: entry.id });
  }

  const footer = mayChange && (
    <>
      <Banner message={deleting.problem} />
      <Button kind="danger" label={t(`work.delete.${outcome}`, values)} onPress={deleting.run} />
      <Button kind="plain" icon="create-outline" label={t('work.correct')} onPress={correct} />
    </>
  );
  return (
    <Sheet
      title={workLabel(entry.type)}
      subtitle={format.facts(format.day(entry.date), authorOf(entry))}
      footer={footer}
      onClose={onClose}
    >
      <Banner tone="brand" icon="palm" message={palmsLabel(palmsOf(entry), 40)} />
      {entry.note ? <AppText>{format.isolate(entry.note)}</AppText> : null}
      {mayChange && palm && count > 1 && (
        <DeletionScope count={count} value={scope} onChange={setScope} />
      )}
      <Banner tone="info" message={!mayChange && t('work.notYours')} />
    </Sheet>
  );
}
