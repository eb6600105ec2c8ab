import { COLOR, RADIUS } from './theme.js';

/** How far the map runs on under the rounded top of the panel below it. */
export const PANEL_OVERLAP = RADIUS.sheet;

/** Everything drawn over imagery is light with a dark edge, or the reverse, to show on any ground. */
export const MAP_COLOR = {
  ground: COLOR.soil,
  edge: COLOR.forest,
  boundary: COLOR.lime,
  corner: COLOR.card,
  crossing: COLOR.danger,
  palm: COLOR.lime,
  savedPalm: COLOR.card,
  number: COLOR.card,
  badge: COLOR.forest,
  badgeText: COLOR.lime,
  haloEdge: COLOR.card,
  sketch: COLOR.card,
  flag: COLOR.danger,
  here: '#1a73e8',
};

/** SVG paths in a box of this side. */
export const SHAPE_BOX = 20;
export const SHAPES = {
  disc: 'M3 10a7 7 0 1 0 14 0a7 7 0 1 0-14 0Z',
  triangle: 'M10 1.5L18.5 16.5H1.5Z',
  square: 'M3 3H17V17H3Z',
  diamond: 'M10 1L19 10L10 19L1 10Z',
  wedge: 'M10 18.5L18.5 3.5H1.5Z',
  plus: 'M7 1.5H13V7H18.5V13H13V18.5H7V13H1.5V7H7Z',
  cross: 'M2 6L6 2L10 6L14 2L18 6L14 10L18 14L14 18L10 14L6 18L2 14L6 10Z',
};

/** The ways to draw a palm. Those that share a legend differ in shape as well as in colour. */
export const PALM_MARKS = {
  lime: { shape: 'disc', color: MAP_COLOR.palm },
  white: { shape: 'disc', color: MAP_COLOR.savedPalm },
  amber: { shape: 'triangle', color: '#ffb020' },
  red: { shape: 'square', color: '#ff5c4d' },
  blue: { shape: 'diamond', color: '#6ecbff' },
  violet: { shape: 'wedge', color: '#d9a6ff' },
  teal: { shape: 'plus', color: '#5fe3c8' },
  grey: { shape: 'cross', color: '#e2e2e2' },
};

export const HEALTH_MARKS = { healthy: 'lime', watch: 'amber', sick: 'red', dead: 'grey' };
