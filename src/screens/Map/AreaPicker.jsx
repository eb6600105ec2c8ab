import { useMemo, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { enclosedBy } from '../../../domain/geometry/measure.js';
import { withCornerAt } from '../../../domain/geometry/rings.js';
import { palmSetOf } from '../../../domain/palms/palmSet.js';
import { rangesOf } from '../../../domain/ranges.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Mirrored from '../../components/Mirrored';
import Row from '../../components/Row';
import { COLOR, PHONE_WIDTH, SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';
import { record, startHistory, undo } from './editor/history.js';
import MapButton from './MapButton';
import MapPanel from './MapPanel';
import SavedMap from './SavedMap';
import { useFarmDrawing } from './useFarmDrawing.js';

/** Covers the screen with a map on which to trace an area. `onChoose` gets the set of its palms. */
export default function AreaPicker({ farmId, colouring = 'health', onChoose, onClose }) {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const farmDrawing = useFarmDrawing(farmId, colouring);
  const { palms, outline } = farmDrawing.drawing;
  const [history, setHistory] = useState(startHistory([[]]));
  const sketch = history.present;
  const chosen = useMemo(
    () =>
      enclosedBy(
        sketch,
        palms.map(({ id, lat, lng }, index) => ({ id, lat, lng, index })),
      ),
    [sketch, palms],
  );
  const count = chosen.length;

  const cornerDrop = ({ corner, position }) =>
    setHistory((now) =>
      record(
        now,
        withCornerAt(now.present, corner ?? { ring: 0, index: now.present[0].length }, position),
      ),
    );

  function choose() {
    onClose();
    onChoose(palmSetOf(chosen.map(({ id }) => id)));
  }

  return (
    <Modal statusBarTranslucent aria-label={t('map.pick.title')} onRequestClose={onClose}>
      <Mirrored style={[styles.stage, { paddingBottom: bottom }]}>
        <View style={[styles.underStatusBar, { height: top }]} />
        <SavedMap
          farmDrawing={farmDrawing}
          extras={{
            tool: 'outline',
            outline: { ...outline, sketch, isEditable: true, unit: t('map.metres') },
            chosen: rangesOf(chosen.map(({ index }) => index)),
          }}
          handlers={{ cornerDrop, groundTap: (position) => cornerDrop({ position }) }}
          hint={t('map.hints.pick')}
          tool={
            <MapButton
              icon="arrow-undo"
              label={t('map.undo')}
              disabled={history.past.length === 0}
              onPress={() => setHistory(undo)}
            />
          }
        />
        <MapPanel>
          <AppText role="heading" variant="section">
            {t('map.pick.title')}
          </AppText>
          <Row gap={SPACE.sm} align="stretch">
            <Button
              label={count > 0 ? t('map.pick.choose', { count }) : t('map.pick.none')}
              disabled={count === 0}
              onPress={choose}
              style={styles.choose}
            />
            <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
          </Row>
        </MapPanel>
      </Mirrored>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { width: '100%', maxWidth: PHONE_WIDTH, alignSelf: 'center', backgroundColor: COLOR.card },
  underStatusBar: { backgroundColor: COLOR.forest },
  choose: { flex: 1 },
});
