import { useMemo } from 'react';

import { contains } from '../../../domain/geometry/measure.js';
import { toPolygon } from '../../../domain/geometry/rings.js';
import Banner from '../../components/Banner';
import { useWords } from '../../hooks/useWords.js';
import { savedPositions } from './editor/plan.js';
import { explainRefusal } from './explainRefusal.js';
import MapHint from './MapHint';

const HINT_ICONS = {
  locating: 'locate',
  firstCorner: 'finger-print',
  nextCorner: 'finger-print',
  adjust: 'move',
  drag: 'hand-left',
};

function hintFor({ step, plan }, isLocating) {
  const corners = plan.rings[0].length;
  if (isLocating) return 'locating';
  if (step === 'palms') return 'drag';
  if (corners === 0) return 'firstCorner';
  return corners < 4 ? 'nextCorner' : 'adjust';
}

function countLeftOutside(rings, grove, savedMoves) {
  const boundary = toPolygon(rings);
  return savedPositions(grove, savedMoves).filter((palm) => !contains(boundary, palm)).length;
}

/** What to do next, or why the last thing could not be done. */
export default function EditorNotices({ editor, grove, isLocating }) {
  const { t } = useWords();
  const { refusal, step, plan } = editor;
  const { rings, savedMoves } = plan;
  const hint = hintFor(editor, isLocating);
  const mayLeavePalms = plan.isRedrawn && step === 'palms';
  const count = useMemo(
    () => (mayLeavePalms ? countLeftOutside(rings, grove, savedMoves) : 0),
    [mayLeavePalms, rings, grove, savedMoves],
  );

  return (
    <>
      {/* A bad spacing is explained beside its field. */}
      {refusal && refusal.code !== 'bad-spacing' ? (
        <Banner message={explainRefusal(refusal, t)} />
      ) : (
        <MapHint icon={HINT_ICONS[hint]} message={t(`map.hints.${hint}`)} />
      )}
      {count > 0 && <Banner tone="warning" message={t('map.leftOutside', { palms: count })} />}
    </>
  );
}
