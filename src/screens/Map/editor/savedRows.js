import { gridBehind, SAME_STRIDE_M } from '../../../../domain/geometry/rows.js';
import { memoize } from '../../../../domain/memoize.js';
import { parsePalmId } from '../../../../domain/palms/ids.js';

const savedGrids = memoize((saved) => {
  const plantings = {};
  for (const palm of saved) {
    const { plantingId, index } = parsePalmId(palm.id);
    (plantings[plantingId] ??= [])[index] = palm;
  }
  return Object.values(plantings)
    .map((palms) => palms.filter(Boolean))
    .sort((a, b) => b.length - a.length)
    .flatMap((palms) => gridBehind(palms) ?? []);
});

const isSpaced = (grid, spacingM) => Math.abs(grid.spacingM - spacingM) < SAME_STRIDE_M;

/** The `fit` that carries on the rows of the largest saved planting at this spacing, if there is one. */
export const fitOfSavedRows = (saved, spacingM) =>
  savedGrids(saved).find((grid) => isSpaced(grid, spacingM))?.fit ?? null;

/** Only the farm's own spacing is stored, so those of its blocks are read from their palms. */
export const savedSpacings = (saved, farm) => [
  farm.spacingM,
  ...savedGrids(saved)
    .filter((grid) => !isSpaced(grid, farm.spacingM))
    .map(({ spacingM }) => Math.round(spacingM * 10) / 10),
];
