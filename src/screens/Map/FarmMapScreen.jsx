import { useMemo, useState } from 'react';

import { toRings } from '../../../domain/geometry/rings.js';
import { listPalms } from '../../../domain/palms/grove.js';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useFarm, useGrove, useIsOwner } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { viewAt, viewOf } from '../../map/views.js';
import { ZOOM } from '../../map/zoom.js';
import FarmFigures from './FarmFigures';
import FarmMap from './FarmMap';
import MapButton from './MapButton';
import MapHint from './MapHint';
import MapPanel from './MapPanel';

/** The map of a farm that has been traced. Nothing can be moved here. */
export default function FarmMapScreen({ navigation, route }) {
  const { farmId, palmId } = route.params;
  const { t } = useWords();
  const isOwner = useIsOwner();
  const { name, boundary, spacingM, region } = useFarm(farmId);
  const palms = listPalms(useGrove(farmId));
  const rings = useMemo(() => toRings(boundary), [boundary]);

  const [markedId, setMarkedId] = useState(palmId);
  const markedIndex = useMemo(
    () => palms.findIndex(({ id }) => id === markedId),
    [palms, markedId],
  );
  const marked = palms[markedIndex];
  const [view, setView] = useState(() => (marked ? viewAt(marked, ZOOM.palm) : viewOf(boundary)));

  return (
    <Screen bare title={name}>
      <FarmMap
        drawing={{ view, rings, palms, spacingM, markedIndex }}
        handlers={{ palmTap: (index) => setMarkedId(palms[index]?.id) }}
        buttons={
          <MapButton
            icon="scan"
            label={t('map.wholeFarm')}
            onPress={() => setView(viewOf(boundary))}
          />
        }
      >
        {!marked && <MapHint icon="finger-print" message={t('map.hints.explore')} />}
      </FarmMap>
      <MapPanel>
        <FarmFigures palmCount={palms.length} spacingM={spacingM} rings={rings} region={region} />
        {isOwner && (
          <Button
            kind="outline"
            icon="create-outline"
            label={t('map.edit')}
            onPress={() => navigation.navigate('MapDraw', { farmId })}
          />
        )}
      </MapPanel>
    </Screen>
  );
}
