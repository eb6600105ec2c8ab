import { Keyboard, StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Figures from '../../components/Figures';
import NumberField from '../../components/NumberField';
import Row from '../../components/Row';
import { useWords } from '../../hooks/useWords.js';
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
      <Row>
        <Figures figures={[corners, area]} style={styles.figures} />
        <NumberField
          label={t('map.spacing')}
          unit={t('map.metres')}
          selectTextOnFocus
          value={editor.spacingText}
          error={refusal?.code === 'bad-spacing' && explainRefusal(refusal, t)}
          onChange={editor.typeSpacing}
          onSubmitEditing={generate}
          style={styles.spacing}
        />
      </Row>
      <Button icon="apps" label={t('map.generate')} onPress={generate} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1 },
  spacing: { flex: 1 },
});
