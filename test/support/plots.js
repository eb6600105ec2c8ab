import { generateGrid } from '../../domain/grid.js';
import { box, polygonOf } from './land.js';

const SPACING_M = 8;

/** A turned rectangle, as near square as it can be, whose grid has exactly `count` palms. */
export function plot(count) {
  let rows = Math.floor(Math.sqrt(count));
  while (count % rows !== 0) rows -= 1;
  const boundary = polygonOf([box((count / rows) * SPACING_M, rows * SPACING_M)], { turn: 17 });
  return { boundary, palms: generateGrid(boundary, SPACING_M) };
}
