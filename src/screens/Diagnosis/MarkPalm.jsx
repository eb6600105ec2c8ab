import { isUncertain } from '../../../domain/ai/confidence.js';
import { setOnPalms } from '../../../domain/changes/palmChanges.js';
import { palmSetOf } from '../../../domain/palms/palmSet.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useAction } from '../../hooks/useAction.js';
import { useUndoable } from '../../hooks/useUndoable.js';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

/** A diagnosis never changes a palm's health by itself. This offers to. */
export default function MarkPalm({ farmId, palm, confidence }) {
  const { t } = useWords();
  const { writeReversible } = useUndoable();
  const grove = useGrove(farmId);
  const health = isUncertain(confidence) ? 'watch' : 'sick';
  const marking = useAction(() =>
    writeReversible(
      setOnPalms(farmId, grove, palmSetOf([palm.id]), { health }),
      t('bulk.done', { count: 1 }),
    ),
  );

  if (palm.removed || [health, 'sick', 'dead'].includes(palm.health)) return null;
  return (
    <>
      <Banner message={marking.problem} />
      <Button
        kind="outline"
        icon="flag"
        label={t(`diagnosis.mark.${health}`, { number: String(palm.number) })}
        onPress={marking.run}
      />
    </>
  );
}
