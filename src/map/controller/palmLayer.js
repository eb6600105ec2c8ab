import { expandRanges } from '../../../domain/ranges.js';
import { applyChanges } from '../palmMessages.js';
import { zoomToSpan } from '../zoom.js';
import { collection, emptySource, fill, pointAt } from './features.js';
import { isInView } from './nearest.js';
import { CORNER_LAYER } from './outlineStyle.js';
import {
  CLUSTER_LAYER,
  clusterLayers,
  numberLayer,
  palmLayers,
  RING_COLORS,
  ringLayer,
} from './palmStyle.js';

/** Palms closer on screen than this, in points, are drawn as clusters. */
const CLOSEST_DOTS = 5;
const CLOSEST_NUMBERS = 44;
const NUMBERED_MARGIN = 120;
const CLUSTER_RADIUS = 64;
const MOST_UNSETTLED = 300;

const stands = (palm) => palm?.number > 0;
const toFeature = (palm) => ({ ...pointAt(palm, { mark: palm.mark }), id: palm.index });

/**
 * Draws palms from one clustered source. Clustering a large farm again takes a quarter of a second,
 * so a changed palm is hidden there and drawn from a small source of its own until clusters show.
 * Numbers, which one edit can change by the thousand, are drawn only for the palms in view.
 */
export function addPalmLayer(map, palms, spacingM) {
  const { lat } = palms[0] ?? map.getCenter();
  const zoomAt = (points) => zoomToSpan(spacingM, points, lat);
  const gap = () => 2 ** (map.getZoom() - zoomAt(1));
  const dotZoom = Math.ceil(zoomAt(CLOSEST_DOTS));
  const smallSources = ['changed', 'numbers', ...Object.keys(RING_COLORS)];
  const layers = [
    ...Object.keys(RING_COLORS).map((source) => ringLayer(source, zoomAt)),
    ...palmLayers('palms', zoomAt),
    ...palmLayers('changed', zoomAt),
    numberLayer('numbers', zoomAt(CLOSEST_NUMBERS)),
    ...clusterLayers('palms'),
  ];
  const changed = new Set();
  let standing = palms.filter(stands);

  const standingAt = (indexes) => indexes.map((index) => palms[index]).filter(stands);
  const hide = (id, isHidden) => map.setFeatureState({ source: 'palms', id }, { isHidden });

  function drawChanged(lifted) {
    const indexes = [...changed].filter((index) => index !== lifted);
    fill(map, 'changed', standingAt(indexes).map(toFeature));
  }

  function drawNumbers() {
    const near = gap() < CLOSEST_NUMBERS ? [] : standing.filter(isInView(map, NUMBERED_MARGIN));
    fill(
      map,
      'numbers',
      near.map((palm) => pointAt(palm, { number: palm.number })),
    );
  }

  function settleIfDue() {
    if (changed.size <= (map.getZoom() < dotZoom ? 0 : MOST_UNSETTLED)) return;
    fill(map, 'palms', standing.map(toFeature));
    map.removeFeatureState({ source: 'palms' });
    changed.clear();
    drawChanged();
  }

  smallSources.forEach((source) => map.addSource(source, emptySource()));
  map.addSource('palms', {
    type: 'geojson',
    data: collection(standing.map(toFeature)),
    cluster: true,
    clusterRadius: CLUSTER_RADIUS,
    clusterMaxZoom: dotZoom - 1,
    maxzoom: dotZoom + 2,
  });
  layers.forEach((layer) => map.addLayer(layer, CORNER_LAYER));
  map.on('zoomend', settleIfDue);
  map.on('moveend', drawNumbers);
  drawNumbers();

  return {
    standing: () => standing,
    palmAt: (index) => standingAt([index])[0],
    /** How many points apart neighbouring palms are now. */
    gap,
    hasClusterIn: (box) => map.queryRenderedFeatures(box, { layers: [CLUSTER_LAYER] }).length > 0,
    ring: (source, ranges) => fill(map, source, standingAt(expandRanges(ranges)).map(toFeature)),

    lift(index) {
      hide(index, true);
      if (changed.has(index)) drawChanged(index);
    },
    putDown(index) {
      if (changed.has(index)) drawChanged();
      else hide(index, false);
    },
    /** Gives the indexes of the palms that moved, came or went. */
    change(changes) {
      const touched = applyChanges(palms, changes);
      if (changes.gone.length + changes.arrived.length > 0) standing = palms.filter(stands);
      touched.forEach((index) => changed.add(index));
      settleIfDue();
      if (changed.size > 0) touched.forEach((index) => hide(index, true));
      drawChanged();
      drawNumbers();
      return touched;
    },
    remove() {
      map.off('zoomend', settleIfDue);
      map.off('moveend', drawNumbers);
      layers.forEach(({ id }) => map.removeLayer(id));
      ['palms', ...smallSources].forEach((source) => map.removeSource(source));
    },
  };
}
