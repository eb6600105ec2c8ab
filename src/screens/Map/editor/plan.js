// A plan is what the editor would save: an outline, a grid of new palms, and palms moved by hand.
// Moves are kept apart from the palms, so a step of history costs the same on any size of farm.
import { toPolygon, toRings } from '../../../../domain/geometry/rings.js';
import { generateGrid } from '../../../../domain/grid.js';
import { listPalms, nextPalmNumber } from '../../../../domain/palms/grove.js';

export const planOf = (farm) => ({
  rings: farm.boundary ? toRings(farm.boundary) : [[]],
  isRedrawn: false,
  grid: null,
  /** Positions by palm number. */
  gridMoves: {},
  /** Positions by palm id. */
  savedMoves: {},
});

export const hasChanges = ({ isRedrawn, grid, savedMoves }) =>
  isRedrawn || grid !== null || Object.keys(savedMoves).length > 0;

export const withGrid = (plan, grid) => ({ ...plan, grid, gridMoves: {} });

/** A grid belongs to the outline that it was laid in, and goes when that changes. */
export const withRings = (plan, rings) => ({ ...withGrid(plan, null), rings, isRedrawn: true });

export const withPalmAt = (plan, { id, number }, position) =>
  id
    ? { ...plan, savedMoves: { ...plan.savedMoves, [id]: position } }
    : { ...plan, gridMoves: { ...plan.gridMoves, [number]: position } };

/** A grid also goes once other palms are saved, as they have taken its numbers. */
export const onGrove = (plan, grove) =>
  plan.grid && plan.grid.firstNumber !== nextPalmNumber(grove) ? withGrid(plan, null) : plan;

export const savedPositions = (grove, savedMoves) =>
  listPalms(grove).map((palm) => savedMoves[palm.id] ?? palm);

/** The grid that fills a plan's outline around the saved palms. Throws what `generateGrid` does. */
export function layGrid({ rings, savedMoves }, grove, spacingM) {
  const firstNumber = nextPalmNumber(grove);
  const saved = savedPositions(grove, savedMoves);
  const palms = generateGrid(toPolygon(rings), spacingM, { saved, firstNumber });
  return { spacingM, firstNumber, savedMoves, palms };
}
