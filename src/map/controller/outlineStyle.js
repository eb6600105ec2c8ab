import { MAP_COLOR } from '../../constants/mapTheme.js';

const layer = (id, type, role, rest) => ({
  id,
  type,
  source: 'outline',
  filter: ['==', ['get', 'role'], role],
  ...rest,
});

const line = (id, role, color, width, opacity) =>
  layer(id, 'line', role, {
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: { 'line-color': color, 'line-width': width, 'line-opacity': opacity },
  });

const handle = (role, radius, color, edgeColor) =>
  layer(role, 'circle', role, {
    paint: {
      'circle-radius': radius,
      'circle-color': color,
      'circle-stroke-color': edgeColor,
      'circle-stroke-width': 3,
    },
  });

/** Palms are drawn over the boundary and under this layer. */
export const CORNER_LAYER = 'corner';

export const OUTLINE_LAYERS = [
  layer('land', 'fill', 'land', {
    paint: { 'fill-color': MAP_COLOR.edge, 'fill-opacity': 0.16 },
  }),
  line('boundary-edge', 'edges', MAP_COLOR.edge, 6, 0.55),
  line('boundary', 'edges', MAP_COLOR.boundary, 3, 1),
  layer('sketch-land', 'fill', 'sketch-land', {
    paint: { 'fill-color': MAP_COLOR.sketch, 'fill-opacity': 0.22 },
  }),
  line('sketch-edge', 'sketch-edges', MAP_COLOR.edge, 6, 0.55),
  line('sketch', 'sketch-edges', MAP_COLOR.sketch, 3, 1),
  handle(CORNER_LAYER, 8, MAP_COLOR.corner, MAP_COLOR.edge),
  handle('middle', 3, MAP_COLOR.edge, MAP_COLOR.corner),
  handle('chosen-corner', 12, MAP_COLOR.boundary, MAP_COLOR.edge),
  handle('crossing', 9, MAP_COLOR.crossing, MAP_COLOR.corner),
];
