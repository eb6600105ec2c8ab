import { useWords } from '../../hooks/useWords.js';
import FarmMap from './FarmMap';
import MapBanner from './MapBanner';
import MapButton from './MapButton';
import MapHint from './MapHint';

/** The map of what `useFarmDrawing` gives, with any `extras` drawn over it and one more `tool`. */
export default function SavedMap({ farmDrawing, extras, handlers, hint, tool }) {
  const { t } = useWords();
  const { drawing, isLocating, locationProblem, locate, showWholeFarm } = farmDrawing;
  const buttons = (
    <>
      <MapButton icon="locate" label={t('map.locate')} onPress={locate} />
      <MapButton icon="scan" label={t('map.wholeFarm')} onPress={showWholeFarm} />
      {tool}
    </>
  );
  return (
    <FarmMap drawing={{ ...drawing, ...extras }} handlers={handlers} buttons={buttons}>
      {locationProblem ? (
        <MapBanner tone="warning" message={locationProblem} />
      ) : (
        <MapHint message={isLocating ? t('map.hints.locating') : hint} />
      )}
    </FarmMap>
  );
}
