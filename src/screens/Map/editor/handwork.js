// What becomes of edits made by hand when the grid under them is laid again.
import { cellOf } from '../../../../domain/geometry/layout.js';
import { palmId, parsePalmId } from '../../../../domain/palms/ids.js';
import { palmSetHas } from '../../../../domain/palms/palmSet.js';
import { expandRanges } from '../../../../domain/ranges.js';
import { ADDED, isOnLand, withoutPalms } from './plan.js';
import { palmsOfGrid } from './roster.js';

const isKept = (plan, id) => !palmSetHas(plan.removed, parsePalmId(id));

const movedIn = (plan, gridId) =>
  Object.keys(plan.moves).filter((id) => parsePalmId(id).plantingId === gridId);

const addedPalms = (plan) =>
  plan.added
    .map((palm, index) => ({
      ...palm,
      id: palmId(ADDED, index),
      ...plan.moves[palmId(ADDED, index)],
    }))
    .filter(({ id }) => isKept(plan, id));

const withoutAdded = (plan, isDropped) =>
  withoutPalms(
    plan,
    addedPalms(plan)
      .filter(isDropped)
      .map(({ id }) => id),
  );

export const hasHandwork = (plan, gridId) =>
  gridId in plan.removed ||
  movedIn(plan, gridId).length > 0 ||
  addedPalms(plan).some((palm) => palm.gridId === gridId);

function withGridUntouched(plan, gridId) {
  const { [gridId]: _, ...removed } = plan.removed;
  const gapsOffGrid = { ...plan.gapsOffGrid, [gridId]: [] };
  const moves = { ...plan.moves };
  for (const id of movedIn(plan, gridId)) delete moves[id];
  return { ...plan, moves, removed, gapsOffGrid };
}

export const withoutHandwork = (plan, gridId) =>
  withoutAdded(withGridUntouched(plan, gridId), (palm) => palm.gridId === gridId);

export const withoutAddedOffLand = (plan) => withoutAdded(plan, (palm) => !isOnLand(plan, palm));

/**
 * Swaps a grid for its new version. Handwork was matched to real crowns, so it stays on the ground:
 * a moved palm keeps its spot, and the new point nearest each emptied one stays empty.
 */
export function withGridReplaced(plan, old, grid) {
  const grids = plan.grids.map((other) => (other === old ? grid : other));
  const moved = movedIn(plan, old.id);
  const indexes = [
    ...expandRanges(plan.removed[old.id] ?? []),
    ...moved.map((id) => parsePalmId(id).index),
  ];
  const offGrid = plan.gapsOffGrid?.[old.id] ?? [];
  if (indexes.length + offGrid.length === 0) return { ...plan, grids };

  const homes = palmsOfGrid(old);
  const vacated = [...offGrid, ...indexes.map((index) => homes[index])];
  const emptied = new Map(
    vacated.map(({ lat, lng }) => [cellOf(old.layout, { lat, lng }), { lat, lng }]),
  );
  const cells = palmsOfGrid(grid).map((palm) => cellOf(old.layout, palm));
  const gaps = cells.flatMap((cell, index) => (emptied.has(cell) ? [palmId(grid.id, index)] : []));
  for (const cell of cells) emptied.delete(cell);
  const gapsOffGrid = { ...plan.gapsOffGrid, [grid.id]: [...emptied.values()] };
  const placed = moved
    .filter((id) => isKept(plan, id))
    .map((id) => ({ ...plan.moves[id], gridId: grid.id }));
  return withoutPalms(
    { ...withGridUntouched(plan, old.id), grids, gapsOffGrid, added: [...plan.added, ...placed] },
    gaps,
  );
}
