import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validate } from 'mapbox-gl/dist/style-spec/index.cjs';

import { emptySource } from '../../src/map/controller/features.js';
import { GHOST_LAYER } from '../../src/map/controller/gridLayer.js';
import { styleOf } from '../../src/map/controller/imagery.js';
import { OUTLINE_LAYERS } from '../../src/map/controller/outlineStyle.js';
import {
  clusterLayers,
  numberLayer,
  palmLayers,
  ringLayer,
} from '../../src/map/controller/palmStyle.js';
import { mapboxSetup } from '../../src/map/mapboxSetup.js';
import { zoomToSpan } from '../../src/map/zoom.js';

// Mapbox draws nothing without an account, so browser tests see these layers only in MapLibre.
test('Mapbox accepts the style and every layer', () => {
  const base = styleOf(mapboxSetup('token'));
  const zoomAt = (points) => zoomToSpan(1, points, 0);
  const sources = ['outline', 'ghost', 'palms', 'numbers', 'chosen'].map((id) => [
    id,
    emptySource(),
  ]);
  const errors = validate({
    ...base,
    sources: { ...base.sources, ...Object.fromEntries(sources) },
    layers: [
      ...base.layers,
      ...OUTLINE_LAYERS,
      ...palmLayers('palms', zoomAt),
      GHOST_LAYER,
      ringLayer('chosen', zoomAt),
      numberLayer('numbers', zoomAt(44)),
      ...clusterLayers('palms'),
    ],
  });
  assert.deepEqual(errors, []);
});
