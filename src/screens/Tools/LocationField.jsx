import { useState } from 'react';
import { parseCoordinates, writeCoordinates } from '../../../domain/coordinates.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { useWords } from '../../hooks/useWords.js';
import { useHere } from '../Map/useHere.js';

/** Where a farm is, while it has no boundary to say so. */
export default function LocationField({ value, onChange }) {
  const { t } = useWords();
  const [missed, setMissed] = useState(null);
  const { locate, stopLocating, isLocating } = useHere({
    onFound: (position) => change(writeCoordinates(position)),
    onMissed: setMissed,
  });

  function change(text) {
    setMissed(null);
    onChange(text);
  }

  return (
    <>
      <TextField
        ltr
        label={t('map.place.coordinates')}
        hint={t('tools.needsLocation')}
        placeholder="25.41, 49.66"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        error={value !== '' && !parseCoordinates(value) && t('map.place.unreadable')}
        onFocus={stopLocating}
        onChange={change}
      />
      <Button
        kind="outline"
        icon="locate"
        label={t('tools.here')}
        busy={isLocating}
        onPress={locate}
      />
      <Banner message={missed && t(`map.here.${missed}`)} />
    </>
  );
}
