import { memo, useState } from 'react';
import { dayOf } from '../../../domain/days.js';
import { selectionOf } from '../../../domain/palms/selection.js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useToday } from '../../hooks/useToday.js';
import { useGrove, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { usePalmsLabel } from '../Palms/usePalmsLabel.js';
import { selectLastLogged } from './useHarvests.js';

/** One picking is weighed grade by grade, so this fills in the palms and day of what was just logged. */
export default memo(function SamePalms({ farmId, setValue }) {
  const { t, format } = useWords();
  const { store } = useUser();
  const [grove, today] = [useGrove(farmId), useToday()];
  const palmsLabel = usePalmsLabel(farmId);
  const [last] = useState(() => selectLastLogged(store.getState(), farmId));
  if (!last || dayOf(last.loggedAt) !== today) return null;

  function fillIn() {
    setValue('selection', selectionOf(grove, last.palms));
    setValue('date', last.date);
  }
  return (
    <Card flush>
      <ListRow
        icon="repeat"
        title={t('production.samePalms')}
        details={[format.facts(palmsLabel(last.palms), format.shortDay(last.date))]}
        onPress={fillIn}
      />
    </Card>
  );
});
