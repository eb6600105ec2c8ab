import { useState } from 'react';

import { selectionOf } from '../../../domain/palms/selection.js';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import { useFarm, useGrove, useIsOwner } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import MapCard from '../FarmHome/MapCard';
import AreaPicker from './AreaPicker';
import Legend from './Legend';
import { LEGENDS } from './legends.js';
import MapPanel from './MapPanel';
import MapTool from './MapTool';
import SavedMap from './SavedMap';
import { useFarmDrawing } from './useFarmDrawing.js';

/** The map of a farm that has been traced. Nothing can be moved here. */
function TracedFarmScreen({ navigation, route }) {
  const { farmId, palmId } = route.params;
  const { t } = useWords();
  const isOwner = useIsOwner();
  const { name } = useFarm(farmId);
  const grove = useGrove(farmId);
  const [colouring, setColouring] = useState('health');
  const [markedId, setMarkedId] = useState(palmId);
  const [isPicking, setIsPicking] = useState(false);
  const farmDrawing = useFarmDrawing(farmId, colouring, palmId);
  const { palms } = farmDrawing.drawing;

  function palmTap(index) {
    const id = palms[index]?.id;
    setMarkedId(id);
    if (!id) return;
    // Going back to the palm's page that opened this map keeps maps from piling up in the stack.
    const open = palmId ? navigation.popTo : navigation.navigate;
    open('PalmDetail', { farmId, palmId: id });
  }

  return (
    <Screen bare title={name}>
      <SavedMap
        farmDrawing={farmDrawing}
        extras={{ markedIndex: palms.findIndex(({ id }) => id === markedId) }}
        handlers={{ palmTap }}
        hint={t('map.hints.explore')}
        tool={
          <MapTool
            floating
            icon="crop"
            label={t('map.pick.start')}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      <MapPanel>
        <Segments
          label={t('map.legend.colourBy')}
          options={Object.keys(LEGENDS).map((value) => ({ value, label: t(`palms.${value}`) }))}
          value={colouring}
          onChange={setColouring}
        />
        <Legend entries={farmDrawing.legend} />
        {isOwner && (
          <Button
            kind="outline"
            icon="create-outline"
            label={t('map.edit')}
            onPress={() => navigation.navigate('MapDraw', { farmId })}
          />
        )}
      </MapPanel>
      {isPicking && (
        <AreaPicker
          farmId={farmId}
          colouring={colouring}
          onChoose={(palmSet) =>
            navigation.navigate('BulkUpdate', { farmId, selection: selectionOf(grove, palmSet) })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

/** The assistant can suggest the map of a farm that has none yet. */
export default function FarmMapScreen(props) {
  const farm = useFarm(props.route.params.farmId);
  if (farm.boundary) return <TracedFarmScreen {...props} />;
  return (
    <Screen title={farm.name}>
      <MapCard farm={farm} />
    </Screen>
  );
}
