import { useState } from 'react';
import { countPalms, varietiesOf } from '../../../domain/palms/grove.js';
import { byNumbers, selectionOf, selectPalms } from '../../../domain/palms/selection.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import PickerField from '../../components/PickerField';
import SegmentsField from '../../components/SegmentsField';
import TextField from '../../components/TextField';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import AreaPicker from '../Map/AreaPicker';
import LeftOutPalms from './LeftOutPalms';
import { usePalmWords } from './usePalmWords.js';

const WAYS = ['numbers', 'variety', 'all'];

/** Chooses palms, with a live count. Its value is a selection, for `selectPalms`. */
export default function PalmSelector({ farmId, value, onChange, error }) {
  const { t } = useWords();
  const { varietyLabel } = usePalmWords();
  const grove = useGrove(farmId);
  const [isPicking, setIsPicking] = useState(false);
  const { count, missing, dead } = selectPalms(grove, value);
  const varieties = varietiesOf(grove).map((row) => row.variety);

  // What was typed for one way stays while another is tried.
  const change = (part) =>
    onChange({ ...byNumbers(), variety: varieties[0] ?? null, ...value, ...part });
  return (
    <>
      <SegmentsField
        label={t('selector.title')}
        options={WAYS.map((by) => ({ value: by, label: t(`selector.by.${by}`) }))}
        value={value.by}
        error={value.by === 'numbers' ? undefined : error}
        onChange={(by) => change({ by })}
      />
      {value.by === 'numbers' && (
        <TextField
          ltr
          label={t('selector.numbers')}
          placeholder="1-20, 35, 40-45"
          keyboardType="numbers-and-punctuation"
          value={value.text}
          error={error}
          onChange={(text) => change({ text, palms: undefined })}
        />
      )}
      {value.by === 'numbers' && countPalms(grove) > 0 && (
        <Button
          kind="outline"
          icon="map"
          label={t('selector.onMap')}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <AreaPicker
          farmId={farmId}
          onChoose={(palms) => change(selectionOf(grove, palms))}
          onClose={() => setIsPicking(false)}
        />
      )}
      {value.by === 'variety' && (
        <PickerField
          label={t('selector.variety')}
          options={varieties.map((variety) => ({
            value: variety ?? '',
            label: varietyLabel(variety),
          }))}
          value={value.variety ?? ''}
          onChange={(variety) => change({ variety: variety || null })}
        />
      )}
      <Banner tone="brand" icon="palm" message={count > 0 && t('selector.chosen', { count })} />
      <LeftOutPalms missing={missing} dead={dead} />
    </>
  );
}
