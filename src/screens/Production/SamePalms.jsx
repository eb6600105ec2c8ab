import { memo, useState } from 'react';
import { dayOf } from '../../../domain/days.js';
import { countPalmSet } from '../../../domain/palms/palmSet.js';
import { numbersOf } from '../../../domain/palms/numberRanges.js';
import { selectionOf } from '../../../domain/palms/selection.js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useToday } from '../../hooks/useToday.js';
import { useGrove, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectLastLogged } from './useHarvests.js';

/** One picking is weighed grade by grade, so this fills in the palms and day of what was just logged. */
export default memo(function SamePalms({ farmId, setValue }) {
  const { t, format } = useWords();
  const { store } = useUser();
  const [grove, today] = [useGrove(farmId), useToday()];
  const [last] = useState(() => selectLastLogged(store.getState(), farmId));
  if (!last || dayOf(last.loggedAt) !== today) return null;

  function fillIn() {
    setValue('selection', selectionOf(grove, last.palms));
    setValue('date', last.date);
  }
  const numbers = t('palms.numbers', {
    count: countPalmSet(last.palms),
    numbers: format.ranges(numbersOf(grove, last.palms), 3),
  });
  return (
    <Card flush>
      <ListRow
        icon="repeat"
        title={t('production.samePalms')}
        details={[format.facts(numbers, format.shortDay(last.date))]}
        onPress={fillIn}
      />
    </Card>
  );
});
