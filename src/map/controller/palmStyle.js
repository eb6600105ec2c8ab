import { MAP_COLOR } from '../../constants/mapTheme.js';

// Glyphs are drawn on the phone, so numbers need no network. Only the weight in this name counts.
const FONT = ['Noto Sans Bold'];

const IS_CLUSTER = ['has', 'point_count'];

export const CLUSTER_LAYER = 'clusters';

export const palmsExcept = (indexes) => [
  'all',
  ['!', IS_CLUSTER],
  ['!', ['in', ['get', 'index'], ['literal', indexes]]],
];

export const clusterLayers = (source) => [
  {
    id: CLUSTER_LAYER,
    type: 'circle',
    source,
    filter: IS_CLUSTER,
    paint: {
      'circle-radius': ['step', ['get', 'point_count'], 16, 100, 19, 1000, 23, 10000, 27],
      'circle-color': MAP_COLOR.badge,
      'circle-stroke-color': MAP_COLOR.badgeText,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'cluster-counts',
    type: 'symbol',
    source,
    filter: IS_CLUSTER,
    layout: {
      'text-field': ['number-format', ['get', 'point_count'], { locale: 'en' }],
      'text-font': FONT,
      'text-size': 13,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': MAP_COLOR.badgeText },
  },
];

/** `zoomAt(points)` is the zoom at which neighbouring palms are so many points apart. */
export const palmLayers = (source, { zoomAt, firstNewIndex }) => [
  {
    id: `${source}-dots`,
    type: 'circle',
    source,
    filter: palmsExcept([]),
    paint: {
      'circle-radius': ['interpolate', ['linear'], ['zoom'], zoomAt(6), 1.5, zoomAt(96), 7],
      'circle-color': [
        'case',
        ['<', ['get', 'index'], firstNewIndex],
        MAP_COLOR.savedPalm,
        MAP_COLOR.palm,
      ],
      'circle-stroke-color': MAP_COLOR.edge,
      'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], zoomAt(6), 0.5, zoomAt(48), 2],
    },
  },
  {
    id: `${source}-numbers`,
    type: 'symbol',
    source,
    filter: palmsExcept([]),
    minzoom: zoomAt(44),
    layout: {
      'text-field': ['to-string', ['get', 'number']],
      'text-font': FONT,
      'text-size': 13,
      'text-anchor': 'top',
      'text-offset': [0, 0.7],
      'text-allow-overlap': true,
    },
    paint: {
      'text-color': MAP_COLOR.number,
      'text-halo-color': MAP_COLOR.edge,
      'text-halo-width': 1.75,
    },
  },
];
