import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validate } from 'mapbox-gl/dist/style-spec/index.cjs';

import { emptySource } from '../../src/map/controller/features.js';
import { styleOf } from '../../src/map/controller/imagery.js';
import { OUTLINE_LAYERS } from '../../src/map/controller/outlineStyle.js';
import { clusterLayers, palmLayers } from '../../src/map/controller/palmStyle.js';
import { mapboxSetup } from '../../src/map/mapboxSetup.js';
import { zoomToSpan } from '../../src/map/zoom.js';

// Mapbox draws nothing without an account, so browser tests see these layers only in MapLibre.
test('Mapbox accepts the style and every layer', () => {
  const base = styleOf(mapboxSetup('token'));
  const errors = validate({
    ...base,
    sources: { ...base.sources, outline: emptySource(), palms: emptySource() },
    layers: [
      ...base.layers,
      ...OUTLINE_LAYERS,
      ...palmLayers('palms', { zoomAt: (points) => zoomToSpan(1, points, 0), firstNewIndex: 0 }),
      ...clusterLayers('palms'),
    ],
  });
  assert.deepEqual(errors, []);
});
