import { useMemo } from 'react';
import {
  deleteHarvest,
  logHarvest,
  restateHarvest,
} from '../../../domain/changes/harvestChanges.js';
import { palmSetOf } from '../../../domain/palms/palmSet.js';
import { selectionOf, selectPalms } from '../../../domain/palms/selection.js';
import { findHarvest } from '../../../domain/production/harvests.js';
import { harvestInputs } from '../../../domain/production/inputs.js';
import { totalKg } from '../../../domain/production/weights.js';
import FormScreen from '../../components/FormScreen';
import { useForm } from '../../hooks/useForm.js';
import { useNewEntry } from '../../hooks/useNewEntry.js';
import { useRecordAsOpened } from '../../hooks/useRecordAsOpened.js';
import { useToday } from '../../hooks/useToday.js';
import { endUndoOf, useUndoable } from '../../hooks/useUndoable.js';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { usePalmCorrection } from '../Palms/usePalmCorrection.js';
import { usePalmsLabel } from '../Palms/usePalmsLabel.js';
import HarvestFields from './HarvestFields';
import SamePalms from './SamePalms';
import { useSlipDay } from './useSlipDay.js';

/**
 * Logs a harvest, starting from the palm `palmId` if there is one. With an `id` it corrects that
 * harvest, or with both, only that palm's share of it.
 */
export default function HarvestEditorScreen({ route }) {
  const { t, format } = useWords();
  const { writeHeld, writeReversible } = useUndoable();
  const newEntry = useNewEntry();
  const today = useToday();
  const { farmId, palmId, id } = route.params;
  const grove = useGrove(farmId);
  const palmsLabel = usePalmsLabel(farmId);
  const slipDay = useSlipDay(farmId);
  const record = useRecordAsOpened(farmId, 'harvests', id);
  const harvest = useMemo(() => record && findHarvest(record, palmId), [record, palmId]);
  const { barred, warningFor } = usePalmCorrection(farmId, 'harvests', harvest);
  const nameOf = (some) =>
    format.facts(t('production.kg', { kg: totalKg(some) }), palmsLabel(some.palms));

  const form = useForm({
    schema: useMemo(
      () => harvestInputs(grove, today, harvest, barred),
      [grove, today, harvest, barred],
    ),
    initialValues: () => ({
      selection: selectionOf(grove, harvest?.palms ?? palmSetOf(palmId ? [palmId] : [])),
      per: 'total',
      kg: String(harvest?.kg ?? ''),
      grade: harvest?.grade ?? 'A',
      date: harvest?.date ?? slipDay.suggest(),
    }),
    onSave({ selection, ...fields }) {
      const inputs = { ...fields, palms: selectPalms(grove, selection).palms };
      if (!harvest || harvest.date === slipDay.suggest()) slipDay.remember(inputs.date);
      if (!harvest) {
        const message = format.facts(t('common.logged'), nameOf(inputs));
        return writeReversible(logHarvest(farmId, { ...newEntry(), ...inputs }), message);
      }
      endUndoOf(id);
      const correction = restateHarvest(farmId, harvest, inputs, newEntry().id);
      return writeHeld(correction, t('production.corrected'));
    },
  });

  const { date } = form.values;
  const isBackdated = !harvest && date && date < today;
  return (
    <FormScreen
      form={form}
      warning={warningFor(form.clean?.selection)}
      saveLabel={isBackdated ? t('production.saveFor', { day: format.shortDay(date) }) : undefined}
      title={t(harvest ? 'production.correct' : 'production.log')}
      recordName={harvest && nameOf(harvest)}
      deletion={harvest && deleteHarvest(farmId, { palmId, ...harvest })}
    >
      {!harvest && !palmId && <SamePalms farmId={farmId} setValue={form.setValue} />}
      <HarvestFields farmId={farmId} field={form.field} onePalm={Boolean(harvest && palmId)} />
    </FormScreen>
  );
}
