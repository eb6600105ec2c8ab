import { Keyboard, StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Figures from '../../components/Figures';
import IconButton from '../../components/IconButton';
import NumberField from '../../components/NumberField';
import Row from '../../components/Row';
import { COLOR, RADIUS, SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';
import { hasChanges } from './editor/plan.js';
import { explainRefusal } from './explainRefusal.js';
import { useAreaFigure } from './useAreaFigure.js';

export default function BoundaryStep({ farm, editor }) {
  const { t, format } = useWords();
  const { plan, refusal } = editor;
  const area = useAreaFigure(plan.rings, farm.region);
  const corners = { value: format.number(plan.rings[0].length), label: t('map.corners') };

  function generate() {
    Keyboard.dismiss();
    editor.generate();
  }

  return (
    <>
      <Row gap={SPACE.sm}>
        <Figures figures={[corners, area]} style={styles.wide} />
        <NumberField
          label={t('map.spacing')}
          unit={t('map.metres')}
          selectTextOnFocus
          value={editor.spacingText}
          error={refusal?.code === 'bad-spacing' && explainRefusal(refusal, t)}
          onChange={editor.typeSpacing}
          onSubmitEditing={generate}
          style={styles.wide}
        />
      </Row>
      <Row gap={SPACE.sm} align="stretch">
        <IconButton
          icon="trash-outline"
          label={t('map.startOver')}
          disabled={!hasChanges(plan)}
          onPress={editor.startOver}
          style={styles.discard}
        />
        <Button icon="apps" label={t('map.generate')} onPress={generate} style={styles.wide} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  wide: { flex: 1 },
  discard: { width: 52, borderWidth: 1, borderColor: COLOR.outline, borderRadius: RADIUS.card },
});
