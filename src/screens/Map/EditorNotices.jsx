import { useWords } from '../../hooks/useWords.js';
import { explainRefusal } from './explainRefusal.js';
import FlaggedPalms from './FlaggedPalms';
import MapBanner from './MapBanner';
import MapHint from './MapHint';

const HINT_ICONS = {
  locating: 'locate',
  adjust: 'move',
  reshape: 'move',
  fit: 'move',
  drag: 'hand-left',
  nudge: 'move',
  addBlock: 'duplicate',
};

/** The warnings that each step can do something about. */
const FLAGS = { boundary: ['outside'], grid: [], palms: ['outside', 'crowded'] };

function boundaryHint({ plan, shown }) {
  const corners = plan.rings[0].length;
  if (corners < 4) return corners === 0 ? 'firstCorner' : 'nextCorner';
  return shown.count > 0 ? 'reshape' : 'adjust';
}

function hintFor(editor) {
  const { plan, step, mode, fitting, chosen } = editor;
  if (plan.sketch) return plan.sketch.purpose;
  if (step === 'boundary') return boundaryHint(editor);
  if (step === 'grid') return fitting ? 'fit' : 'addBlock';
  if (mode === 'add') return 'add';
  return chosen.length === 1 ? 'nudge' : 'drag';
}

/** What to do next, or why the last thing could not be done, and any palms that need a look. */
export default function EditorNotices({ editor, isLocating, onChoose }) {
  const { t } = useWords();
  const { refusal, plan } = editor;
  const hint = isLocating ? 'locating' : hintFor(editor);
  const flags = plan.sketch ? [] : FLAGS[editor.step].filter((reason) => editor[reason].length > 0);

  return (
    <>
      {/* A bad spacing is explained beside its field. */}
      {refusal && refusal.code !== 'bad-spacing' ? (
        <MapBanner message={explainRefusal(refusal, t)} />
      ) : (
        flags.length === 0 && <MapHint icon={HINT_ICONS[hint]} message={t(`map.hints.${hint}`)} />
      )}
      {flags.map((reason) => (
        <FlaggedPalms key={reason} reason={reason} palms={editor[reason]} onChoose={onChoose} />
      ))}
    </>
  );
}
