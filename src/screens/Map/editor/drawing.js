import { fitOf } from '../../../../domain/geometry/layout.js';
import { rangesOf } from '../../../../domain/ranges.js';
import { isOnLand } from './plan.js';

const savedInWhite = (palm) => (palm.id ? 'white' : 'lime');
const indexesOf = (palms) => rangesOf(palms.map(({ index }) => index));

function toolFor({ plan, step, mode }) {
  if (plan.sketch || step === 'boundary') return 'outline';
  return mode === 'add' ? 'add' : step;
}

function gridsOf({ plan, shown, fitting }, label) {
  const blocks = plan.grids.map(({ id, area, spacingM, layout }) => ({
    id,
    area,
    spacingM,
    angle: fitOf(layout).angle,
    ...shown.spans.get(id),
  }));
  return { blocks, pivot: { id: fitting.id, ...fitting.fit }, label };
}

/** What the map draws of the editor. */
export function drawingOf(editor, t) {
  const { plan, shown, fitting, chosen } = editor;
  const tool = toolFor(editor);
  const isOneChosen = chosen.length === 1 && !plan.sketch;
  return {
    tool,
    outline: {
      rings: plan.rings,
      sketch: fitting?.area ? [fitting.area] : plan.sketch?.rings,
      isHole: plan.sketch?.purpose === 'hole',
      isEditable: tool === 'outline',
      corner: editor.corner,
      unit: t('map.metres'),
    },
    palms: shown.palms,
    edits: shown,
    markOf: plan.grids.length > 0 ? savedInWhite : undefined,
    spacingM: editor.spacingM,
    grids: fitting && gridsOf(editor, t('map.grid.lever')),
    markedIndex: (isOneChosen ? chosen[0] : fitting?.firstPalm)?.index ?? null,
    chosen: isOneChosen ? [] : indexesOf(chosen),
    crowded: indexesOf(editor.crowded),
    outside: indexesOf(editor.outside),
  };
}

/** What the editor makes of the map's events. */
export function handlersOf({ plan, shown, step, mode, act, choose }) {
  function choosePivot(index) {
    if (index === null || index < shown.saved.length) return;
    choose({ pivot: { id: shown.groupAt(index), position: shown.palmAt(index) } });
  }
  const choosePalm = (index) => choose({ chosenIds: index === null ? [] : [shown.idAt(index)] });

  return {
    groundTap: (position) => act(mode === 'add' ? 'addPalm' : 'addCorner', { position }),
    cornerTap: (corner) => choose({ corner }),
    cornerCarry: (carried) => choose({ carried }),
    cornerDrop: (drop) => act('placeCorner', drop),
    gridDrop: (drop) => act('fitGrid', drop),
    palmTap: step === 'grid' ? choosePivot : choosePalm,
    /** The answer tells the map whether to spring the palm back. */
    palmDrop({ index, position }) {
      act('movePalm', { id: shown.idAt(index), position });
      return isOnLand(plan, position);
    },
  };
}
