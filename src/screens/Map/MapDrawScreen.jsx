import BarButton from '../../components/BarButton';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import { useFarm, useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import BoundaryStep from './BoundaryStep';
import { useEditor } from './editor/useEditor.js';
import EditorNotices from './EditorNotices';
import FarmMap from './FarmMap';
import MapButton from './MapButton';
import MapPanel from './MapPanel';
import PalmsStep from './PalmsStep';
import PlaceSheet from './PlaceSheet';
import { usePlacing } from './usePlacing.js';

const STEPS = { boundary: BoundaryStep, palms: PalmsStep };

export default function MapDrawScreen({ route }) {
  const { t } = useWords();
  const farm = useFarm(route.params.farmId);
  const grove = useGrove(farm.id);
  const editor = useEditor(farm, grove);
  const { plan, shown, step } = editor;
  const placing = usePlacing(plan.rings);
  const Step = STEPS[step];

  const drawing = {
    ...shown,
    view: placing.view,
    tool: step,
    rings: plan.rings,
    crossings: editor.refusal?.details?.crossings,
    spacingM: editor.spacingM,
    markedIndex: editor.markedIndex,
  };
  const handlers = {
    groundTap(position) {
      placing.stopLocating();
      editor.addCorner(position);
    },
    cornerDrop: editor.dropCorner,
    palmTap: editor.markPalm,
    palmDrop: editor.dropPalm,
  };

  const actions = (
    <>
      <BarButton
        icon="arrow-undo"
        label={t('map.undo')}
        disabled={!editor.canUndo}
        onPress={editor.undo}
      />
      <BarButton
        icon="arrow-redo"
        label={t('map.redo')}
        disabled={!editor.canRedo}
        onPress={editor.redo}
      />
    </>
  );
  const buttons = (
    <>
      <MapButton icon="locate" label={t('map.locate')} onPress={placing.locate} />
      {step === 'boundary' && (
        <MapButton icon="search" label={t('map.find')} onPress={placing.ask} />
      )}
    </>
  );

  return (
    <Screen bare title={farm.name} actions={actions}>
      <FarmMap drawing={drawing} handlers={handlers} buttons={buttons}>
        <EditorNotices editor={editor} grove={grove} isLocating={placing.isLocating} />
      </FarmMap>
      <MapPanel>
        <Segments
          label={t('map.step')}
          value={step}
          onChange={editor.chooseStep}
          options={[
            { value: 'boundary', label: t('map.boundary') },
            { value: 'palms', label: t('map.palms'), disabled: shown.palms.length === 0 },
          ]}
        />
        <Step farm={farm} editor={editor} />
      </MapPanel>
      {placing.askReason && (
        <PlaceSheet
          farmName={farm.name}
          reason={placing.askReason}
          onChoose={placing.choose}
          onClose={placing.stopAsking}
        />
      )}
    </Screen>
  );
}
