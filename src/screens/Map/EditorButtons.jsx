import { useWords } from '../../hooks/useWords.js';
import MapButton from './MapButton';
import MapTool from './MapTool';
import NudgePad from './NudgePad';

/** The controls that float on the editor's map: only those that suit what is chosen. */
export default function EditorButtons({ editor, placing }) {
  const { t } = useWords();
  const { plan, shown, step, mode, corner, chosen, fitting, act, choose } = editor;
  const locate = <MapButton icon="locate" label={t('map.locate')} onPress={placing.locate} />;
  const sketch = (purpose) => act('startSketch', { purpose });

  if (corner) {
    // Unsaved palms follow the boundary, so they would not outlast its being traced again.
    const mayDeleteRing = !plan.sketch && (corner.ring > 0 || shown.newCount === 0);
    return (
      <>
        <MapTool
          floating
          danger
          icon="close-circle"
          label={t('map.corner.delete')}
          onPress={() => act('deleteCorner', { corner })}
        />
        {mayDeleteRing && (
          <MapTool
            floating
            danger
            icon="trash"
            label={t(corner.ring === 0 ? 'map.corner.retrace' : 'map.hole.delete')}
            onPress={() => act('deleteRing', corner)}
          />
        )}
      </>
    );
  }
  if (plan.sketch) return locate;
  if (step === 'boundary') {
    return (
      <>
        {locate}
        <MapButton icon="search" label={t('map.find')} onPress={placing.ask} />
        {!plan.flaw && (
          <MapTool floating icon="cut" label={t('map.hole.start')} onPress={() => sketch('hole')} />
        )}
      </>
    );
  }
  if (step === 'grid') {
    if (!fitting) return locate;
    const { id, fit, area } = fitting;
    if (area && mode === 'spacing') {
      return (
        <MapTool
          floating
          danger
          icon="trash"
          label={t('map.grid.deleteBlock')}
          onPress={() => act('deleteBlock', { id })}
        />
      );
    }
    return (
      <NudgePad
        position={fit.anchor}
        onMove={(anchor) => act('fitGrid', { id, fit: { ...fit, anchor } })}
      />
    );
  }
  if (mode === 'add') {
    return (
      <>
        {locate}
        <MapTool
          floating
          isOn
          icon="checkmark"
          label={t('map.palm.stopAdding')}
          onPress={() => choose({ mode: null })}
        />
      </>
    );
  }
  if (chosen.length === 1) {
    const id = shown.idAt(chosen[0].index);
    return (
      <NudgePad position={chosen[0]} onMove={(position) => act('movePalm', { id, position })} />
    );
  }
  return (
    <>
      {locate}
      <MapTool
        floating
        icon="add-circle"
        label={t('map.palm.add')}
        onPress={() => choose({ mode: 'add', chosenIds: [] })}
      />
      <MapTool
        floating
        icon="crop"
        label={t('map.palm.clearArea')}
        onPress={() => sketch('removal')}
      />
    </>
  );
}
