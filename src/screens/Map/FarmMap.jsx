import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import { showToast } from '../../components/toast.js';
import { MAP_COLOR, PANEL_OVERLAP } from '../../constants/mapTheme.js';
import { COLOR, SPACE } from '../../constants/theme.js';
import { useServices } from '../../hooks/useServices.js';
import { useWords } from '../../hooks/useWords.js';
import { useMapBridge } from '../../map/useMapBridge.js';
import MapBanner from './MapBanner';
import MapButton from './MapButton';

/** The imagery's logo and credits must stay uncovered. */
const CREDITS_HEIGHT = 36;

/** The map of a `drawing`, with its children as notices at the top and `buttons` at the bottom. */
export default function FarmMap({ drawing, handlers, buttons, children }) {
  const { t, explain } = useWords();
  const { MapCanvas, otherApps } = useServices();
  const link = (url) =>
    otherApps.open(url).catch((error) => showToast(explain(error), 'alert-circle'));
  const { canvasRef, onEvent, isReady, hasImagery, hasFailed, retry, zoomBy } = useMapBridge(
    drawing,
    { ...handlers, link },
  );

  if (hasFailed) {
    return (
      <EmptyState icon="map" title={t('map.failed.title')} message={t('map.failed.message')}>
        <Button kind="outline" icon="refresh" label={t('map.failed.retry')} onPress={retry} />
      </EmptyState>
    );
  }

  return (
    <View style={styles.map}>
      <MapCanvas
        ref={canvasRef}
        view={drawing.view}
        label={t('map.label')}
        onEvent={onEvent}
        dom={{ scrollEnabled: false, bounces: false, contentInsetAdjustmentBehavior: 'never' }}
      />
      <View style={styles.notices}>
        {children}
        {!hasImagery && <MapBanner tone="info" icon="cloud-offline" message={t('map.noImagery')} />}
      </View>
      {isReady ? (
        <Row gap={SPACE.xs + 2} align="flex-end" style={styles.buttons}>
          {buttons}
          <View style={styles.gap} />
          <MapButton icon="remove" label={t('map.zoomOut')} onPress={() => zoomBy(-1)} />
          <MapButton icon="add" label={t('map.zoomIn')} onPress={() => zoomBy(1)} />
        </Row>
      ) : (
        <ActivityIndicator
          size="large"
          color={COLOR.forest}
          aria-label={t('map.loading')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const overlay = { position: 'absolute', start: SPACE.md, end: SPACE.md };

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLOR.ground },
  notices: { ...overlay, top: SPACE.md, gap: SPACE.xs, pointerEvents: 'box-none' },
  buttons: { ...overlay, bottom: PANEL_OVERLAP + CREDITS_HEIGHT, pointerEvents: 'box-none' },
  gap: { flex: 1, pointerEvents: 'none' },
});
