import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';
import { nextGridId } from './editor/grids.js';
import GenerateForm from './GenerateForm';

/** The panel while a hole, a block or an area to clear is being traced. */
export default function SketchStep({ editor }) {
  const { t } = useWords();
  const { plan, shown, chosen, act } = editor;
  const { purpose, rings } = plan.sketch;
  const count = chosen.length;
  const cancel = (
    <Button kind="outline" label={t('common.cancel')} onPress={() => act('cancelSketch')} />
  );
  const finishes = {
    hole: {
      icon: 'cut',
      label: t('map.hole.finish'),
      disabled: rings[0].length < 3,
      onPress: () => act('cutHole'),
    },
    removal: {
      kind: 'danger',
      icon: 'trash',
      label: count > 0 ? t('map.palm.removeMany', { count }) : t('map.palm.remove'),
      disabled: count === 0,
      onPress: () => act('removePalms', { ids: chosen.map(({ index }) => shown.idAt(index)) }),
    },
  };

  return (
    <>
      <AppText role="heading" variant="section">
        {t(`map.sketch.${purpose}`)}
      </AppText>
      {purpose === 'block' ? (
        <GenerateForm editor={editor} gridId={nextGridId(plan)} rings={rings}>
          {cancel}
        </GenerateForm>
      ) : (
        <Row gap={SPACE.sm} align="stretch">
          <Button {...finishes[purpose]} style={styles.finish} />
          {cancel}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  finish: { flex: 1 },
});
