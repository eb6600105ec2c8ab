import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { crossingsOf } from '../../../domain/geometry/outline.js';
import { withCornerAt } from '../../../domain/geometry/rings.js';
import { parseNumber } from '../../../domain/numbers.js';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Figures from '../../components/Figures';
import NumberField from '../../components/NumberField';
import Row from '../../components/Row';
import { SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';
import { countGenerated } from './editor/grids.js';
import { hasHandwork } from './editor/handwork.js';
import { explainRefusal } from './explainRefusal.js';
import { useAreaFigures } from './useAreaFigures.js';

/** The area of some `rings`, a spacing, and Generate with its count. Children sit beside Generate. */
export default function GenerateForm({ editor, gridId, rings, kind, children }) {
  const { t } = useWords();
  const { plan, farm, grove, spacingText, carried, refusal } = editor;
  const [isAsking, setIsAsking] = useState(false);
  const live = carried ? withCornerAt(rings, carried.corner, carried.position) : rings;
  // Edges that cross enclose no area worth a figure.
  const areas = useAreaFigures(crossingsOf(live).length > 0 ? [[]] : live, farm.region);
  const spacingM = parseNumber(spacingText);
  const count = useMemo(
    () => countGenerated(plan, grove, gridId, spacingM),
    [plan, grove, gridId, spacingM],
  );

  const generate = () => editor.act('generate', { id: gridId, spacingM });
  function submit() {
    Keyboard.dismiss();
    if (count > 0 && hasHandwork(plan, gridId)) setIsAsking(true);
    else generate();
  }

  return (
    <>
      <Row gap={SPACE.sm}>
        <Figures figures={areas} style={styles.areas} />
        <NumberField
          label={t('map.spacing')}
          unit={t('map.metres')}
          selectTextOnFocus
          value={spacingText}
          error={refusal?.code === 'bad-spacing' && explainRefusal(refusal, t)}
          onChange={(text) => editor.choose({ spacingText: text })}
          onSubmitEditing={submit}
          style={styles.spacing}
        />
      </Row>
      <Row gap={SPACE.sm} align="stretch">
        <Button
          kind={kind}
          icon={children ? undefined : 'apps'}
          label={count > 0 ? t('map.generatePalms', { count }) : t('map.generate')}
          onPress={submit}
          style={styles.generate}
        />
        {children}
      </Row>
      {isAsking && (
        <ConfirmSheet
          title={t('map.regenerate.title')}
          message={t('map.regenerate.message')}
          confirmLabel={t('map.regenerate.confirm')}
          cancelLabel={t('map.regenerate.keep')}
          onConfirm={generate}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  areas: { flex: 3 },
  spacing: { flex: 2 },
  generate: { flex: 1, paddingHorizontal: SPACE.sm },
});
