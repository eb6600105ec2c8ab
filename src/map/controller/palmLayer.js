import { zoomToSpan } from '../zoom.js';
import { collection, emptySource, feature } from './features.js';
import { CORNER_LAYER } from './outlineStyle.js';
import { CLUSTER_LAYER, clusterLayers, palmLayers, palmsExcept } from './palmStyle.js';

/** Palms closer on screen than this, in points, are drawn as clusters. */
const CLOSEST_DOTS = 5;
const CLUSTER_RADIUS = 64;

const toFeatures = (palms) =>
  collection(
    palms.map(({ index, number, lat, lng }) => feature('Point', [lng, lat], { index, number })),
  );

/**
 * Draws palms from one clustered source. Clustering a large farm again takes a quarter of a second,
 * so a moved palm is hidden there and drawn from a small source of its own until clusters show.
 */
export function addPalmLayer(map, palms, { spacingM, firstNewIndex }) {
  const lat = palms[0]?.lat ?? 0;
  const zoomAt = (points) => zoomToSpan(spacingM, points, lat);
  const dotZoom = Math.ceil(zoomAt(CLOSEST_DOTS));
  const settledLayers = palmLayers('palms', { zoomAt, firstNewIndex });
  const movedLayers = palmLayers('moved', { zoomAt, firstNewIndex });
  const layers = [...settledLayers, ...movedLayers, ...clusterLayers('palms')];
  const moved = new Set();

  function redraw(lifted = []) {
    settledLayers.forEach(({ id }) => map.setFilter(id, palmsExcept([...moved, ...lifted])));
    movedLayers.forEach(({ id }) => map.setFilter(id, palmsExcept(lifted)));
    map.getSource('moved').setData(toFeatures([...moved].map((index) => palms[index])));
  }

  function settleIfClustered() {
    if (moved.size === 0 || map.getZoom() >= dotZoom) return;
    map.getSource('palms').setData(toFeatures(palms));
    moved.clear();
    redraw();
  }

  map.addSource('moved', emptySource());
  map.addSource('palms', {
    type: 'geojson',
    data: toFeatures(palms),
    cluster: true,
    clusterRadius: CLUSTER_RADIUS,
    clusterMaxZoom: dotZoom - 1,
    maxzoom: dotZoom + 2,
  });
  layers.forEach((layer) => map.addLayer(layer, CORNER_LAYER));
  map.on('zoomend', settleIfClustered);

  return {
    palms,
    /** How many points apart neighbouring palms are now. */
    gap: () => 2 ** (map.getZoom() - zoomAt(1)),
    hasClusterIn: (box) => map.queryRenderedFeatures(box, { layers: [CLUSTER_LAYER] }).length > 0,
    lift: (index) => redraw([index]),
    putDown: () => redraw(),

    move(moves) {
      for (const { index, ...position } of moves) {
        Object.assign(palms[index], position);
        moved.add(index);
      }
      redraw();
      settleIfClustered();
    },

    remove() {
      map.off('zoomend', settleIfClustered);
      layers.forEach(({ id }) => map.removeLayer(id));
      map.removeSource('palms').removeSource('moved');
    },
  };
}
