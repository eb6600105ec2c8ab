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
  halo: 'rgba(255, 255, 255, 0.3)',
  haloEdge: COLOR.card,
};
