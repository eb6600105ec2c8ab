import { renumberRepeats } from '../../../domain/changes/palmChanges.js';
import { repeatedNumbers } from '../../../domain/palms/scan.js';
import { rangesOf } from '../../../domain/ranges.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useAction } from '../../hooks/useAction.js';
import { useUndoable } from '../../hooks/useUndoable.js';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

/** Asks the owner to renumber, when two offline phones have given out the same numbers. */
export default function RepeatedNumbers({ farmId }) {
  const { t, format } = useWords();
  const { writeHeld } = useUndoable();
  const grove = useGrove(farmId);
  const repeats = repeatedNumbers(grove);
  const renumbering = useAction(() =>
    writeHeld(renumberRepeats(farmId, grove), t('bulk.done', { count: repeats.length })),
  );
  if (repeats.length === 0) return null;

  const numbers = format.ranges(rangesOf(repeats.map((hit) => hit.number)));
  return (
    <Card>
      <Banner tone="warning" message={t('palms.repeated', { numbers })} />
      <Banner message={renumbering.problem} />
      <Button
        kind="outline"
        label={t('palms.renumber')}
        busy={renumbering.busy}
        onPress={renumbering.run}
      />
    </Card>
  );
}
