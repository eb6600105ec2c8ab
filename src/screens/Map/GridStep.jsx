import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import { useWords } from '../../hooks/useWords.js';
import GenerateForm from './GenerateForm';
import MapTool from './MapTool';
import SaveButton from './SaveButton';
import StartCornerSheet from './StartCornerSheet';
import ToolRow from './ToolRow';

/** Half a degree, and less on a large grid, whose far rows swing much farther. */
const turnStep = (count) => (Math.min(0.5, 5 / Math.sqrt(count)) * Math.PI) / 180;

export default function GridStep({ editor, saving }) {
  const { t } = useWords();
  const { plan, fitting, mode, act, choose } = editor;
  const [isNumbering, setIsNumbering] = useState(false);

  if (fitting && mode === 'spacing') {
    return (
      <GenerateForm
        editor={editor}
        gridId={fitting.id}
        rings={fitting.area ? [fitting.area] : plan.rings}
      >
        <Button kind="outline" label={t('common.cancel')} onPress={() => choose({ mode: null })} />
      </GenerateForm>
    );
  }

  function turn(way) {
    const { id, fit, count } = fitting;
    act('fitGrid', { id, fit: { ...fit, angle: fit.angle + way * turnStep(count) } });
  }

  return (
    <>
      <ToolRow>
        {fitting && (
          <>
            <MapTool
              icon="refresh"
              iconStyle={styles.flipped}
              label={t('map.grid.turnLeft')}
              onPress={() => turn(1)}
            />
            <MapTool icon="refresh" label={t('map.grid.turnRight')} onPress={() => turn(-1)} />
            <MapTool
              icon="resize"
              label={t('map.grid.spacing')}
              onPress={() => choose({ mode: 'spacing', spacingText: String(fitting.spacingM) })}
            />
            <MapTool
              icon="flag"
              label={t('map.grid.numbers')}
              onPress={() => setIsNumbering(true)}
            />
          </>
        )}
        <MapTool
          icon="duplicate"
          label={t('map.grid.addBlock')}
          onPress={() => act('startSketch', { purpose: 'block' })}
        />
      </ToolRow>
      <SaveButton editor={editor} saving={saving} />
      {fitting && isNumbering && (
        <StartCornerSheet
          value={fitting.startCorner}
          onChange={(startCorner) => act('startNumbersAt', { id: fitting.id, startCorner })}
          onClose={() => setIsNumbering(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flipped: { transform: [{ scaleX: -1 }] },
});
