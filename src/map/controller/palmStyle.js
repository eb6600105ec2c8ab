import { MAP_COLOR, PALM_MARKS } from '../../constants/mapTheme.js';

// Glyphs are drawn on the phone, so numbers need no network. Only the weight in this name counts.
const FONT = ['Noto Sans Bold'];

const IS_CLUSTER = ['has', 'point_count'];

export const CLUSTER_LAYER = 'clusters';

const DISCS = Object.entries(PALM_MARKS).filter(([, { shape }]) => shape === 'disc');
const IS_DISC = ['in', ['get', 'mark'], ['literal', DISCS.map(([name]) => name)]];
const DISC_COLOR = [
  'match',
  ['get', 'mark'],
  ...DISCS.flatMap(([name, { color }]) => [name, color]),
  MAP_COLOR.palm,
];
const OPACITY = ['case', ['boolean', ['feature-state', 'isHidden'], false], 0, 1];

// In these layers, `zoomAt(points)` is the zoom at which neighbouring palms are so many points apart.
const growing = (zoomAt, least, most) => [
  'interpolate',
  ['linear'],
  ['zoom'],
  zoomAt(6),
  least,
  zoomAt(96),
  most,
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

/** Most palms are discs, which cost far less to draw than symbols do. */
export const palmLayers = (source, zoomAt) => [
  {
    id: `${source}-discs`,
    type: 'circle',
    source,
    filter: ['all', ['!', IS_CLUSTER], IS_DISC],
    paint: {
      'circle-radius': growing(zoomAt, 1.5, 7),
      'circle-color': DISC_COLOR,
      'circle-opacity': OPACITY,
      'circle-stroke-color': MAP_COLOR.edge,
      'circle-stroke-width': growing(zoomAt, 0.5, 2.4),
      'circle-stroke-opacity': OPACITY,
    },
  },
  {
    id: `${source}-shapes`,
    type: 'symbol',
    source,
    filter: ['all', ['!', IS_CLUSTER], ['!', IS_DISC]],
    layout: {
      'icon-image': ['get', 'mark'],
      'icon-size': growing(zoomAt, 0.3, 1.2),
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
    paint: { 'icon-opacity': OPACITY },
  },
];

export const RING_COLORS = {
  outside: MAP_COLOR.flag,
  crowded: MAP_COLOR.flag,
  chosen: MAP_COLOR.haloEdge,
};

export const ringLayer = (source, zoomAt) => ({
  id: source,
  type: 'circle',
  source,
  paint: { 'circle-radius': growing(zoomAt, 3, 15), 'circle-color': RING_COLORS[source] },
});

export const numberLayer = (source, minzoom) => ({
  id: source,
  type: 'symbol',
  source,
  minzoom,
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
});
