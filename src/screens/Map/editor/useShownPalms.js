import { useMemo } from 'react';

import { memoize } from '../../../../domain/memoize.js';
import { listPalms } from '../../../../domain/palms/grove.js';

const indexesById = memoize((palms) => new Map(palms.map(({ id }, index) => [id, index])));

// A palm that was moved here may since have been removed on another phone.
const rekey = (moves, indexOf) =>
  Object.fromEntries(
    Object.entries(moves)
      .map(([key, position]) => [indexOf(key), position])
      .filter(([index]) => index !== undefined),
  );

/** A plan's palms as the map takes them: saved ones, then new ones, and moves by index in that. */
export function useShownPalms({ grid, gridMoves, savedMoves }, grove) {
  const saved = listPalms(grove);
  const palms = useMemo(() => saved.concat(grid?.palms ?? []), [saved, grid]);
  const moves = useMemo(
    () => ({
      ...rekey(savedMoves, (id) => indexesById(saved).get(id)),
      ...rekey(gridMoves, (number) => saved.length + (number - grid.firstNumber)),
    }),
    [saved, grid, gridMoves, savedMoves],
  );
  return { palms, moves, firstNewIndex: grid ? saved.length : 0 };
}
