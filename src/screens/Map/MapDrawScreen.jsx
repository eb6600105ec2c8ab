import Banner from '../../components/Banner';
import BarButton from '../../components/BarButton';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import { useWords } from '../../hooks/useWords.js';
import { viewAt } from '../../map/views.js';
import { ZOOM } from '../../map/zoom.js';
import BoundaryStep from './BoundaryStep';
import { drawingOf, handlersOf } from './editor/drawing.js';
import { hasChanges } from './editor/plan.js';
import { useEditor } from './editor/useEditor.js';
import { useSavePlan } from './editor/useSavePlan.js';
import EditorButtons from './EditorButtons';
import EditorNotices from './EditorNotices';
import FarmMap from './FarmMap';
import GridStep from './GridStep';
import MapPanel from './MapPanel';
import PalmsStep from './PalmsStep';
import PlaceSheet from './PlaceSheet';
import SketchStep from './SketchStep';
import { usePlacing } from './usePlacing.js';

const STEPS = { boundary: BoundaryStep, grid: GridStep, palms: PalmsStep };

export default function MapDrawScreen({ route }) {
  const { t } = useWords();
  const { farm, grove, saving } = useSavePlan(route.params.farmId);
  const editor = useEditor(farm, grove);
  const { plan, shown, history, step, mode, act } = editor;
  const placing = usePlacing(plan.rings, farm.boundary);
  const Step = plan.sketch ? SketchStep : STEPS[step];
  const handlers = handlersOf(editor);

  function groundTap(position) {
    placing.stopLocating();
    handlers.groundTap(position);
  }

  function goToPalm(palm) {
    act('chooseStep', { step: 'palms' });
    editor.choose({ chosenIds: [shown.idAt(palm.index)] });
    placing.choose(viewAt(palm, ZOOM.palm));
  }

  const actions = (
    <>
      <BarButton
        icon="trash-outline"
        label={t('map.startOver')}
        disabled={!hasChanges(plan)}
        onPress={() => act('startOver')}
      />
      <BarButton
        icon="arrow-undo"
        label={t('map.undo')}
        disabled={history.past.length === 0}
        onPress={() => act('undo')}
      />
      <BarButton
        icon="arrow-redo"
        label={t('map.redo')}
        disabled={history.future.length === 0}
        onPress={() => act('redo')}
      />
    </>
  );

  return (
    <Screen bare title={farm.name} actions={actions}>
      <FarmMap
        drawing={{ ...drawingOf(editor, t), view: placing.view, here: placing.here }}
        handlers={{ ...handlers, groundTap }}
        buttons={<EditorButtons editor={editor} placing={placing} />}
      >
        <EditorNotices editor={editor} isLocating={placing.isLocating} onChoose={goToPalm} />
      </FarmMap>
      <MapPanel stage={[step, plan.sketch?.purpose, mode === 'spacing'].join()}>
        {!plan.sketch && (
          <Segments
            label={t('map.step')}
            value={step}
            onChange={(chosen) => act('chooseStep', { step: chosen })}
            options={Object.keys(STEPS).map((value) => ({ value, label: t(`map.steps.${value}`) }))}
          />
        )}
        <Banner message={saving.problem} />
        <Step editor={editor} saving={saving} />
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
