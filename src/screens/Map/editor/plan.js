// A plan is what the editor would save, as plain data. Grids are layouts rather than palms, and
// edits by hand are kept apart from them, so a step of history or a draft is small on any farm.
import { contains } from '../../../../domain/geometry/measure.js';
import { toPolygon, toRings } from '../../../../domain/geometry/rings.js';
import { parseBlockId } from '../../../../domain/palms/ids.js';
import { palmSetOf, unitePalmSets } from '../../../../domain/palms/palmSet.js';

/** Until it is saved, a palm's id is its index in its grid, or in this list of single palms. */
export const ADDED = 'added';

export const plantingsOf = (grove) => [
  ...new Set([...grove.keys()].map((id) => parseBlockId(id).plantingId)),
];

export const planOf = ({ farm, grove }) => ({
  rings: farm.boundary ? toRings(farm.boundary) : [[]],
  isRedrawn: false,
  /** Whether the boundary was deleted, to be traced afresh. */
  isRetraced: false,
  /** Why the outline cannot be saved as it is: `{ code, details }`. */
  flaw: farm.boundary ? null : { code: 'no-area' },
  /** `{ id, area, spacingM, startCorner, fit, layout }`. One with no area fills what others leave. */
  grids: [],
  /** `{ lat, lng, gridId }`, with the grid in whose rows the palm is numbered, if any. */
  added: [],
  /** Positions by palm id. */
  moves: {},
  /** A set of palms. */
  removed: {},
  /** By grid id, the positions of emptied points that have left the grid, and may come back. */
  gapsOffGrid: {},
  /** A shape being traced: `{ purpose, rings }`, for a 'hole', a 'block' or a 'removal'. */
  sketch: null,
  /** The saved plantings that the plan has made room for. */
  plantings: plantingsOf(grove),
  /** The step that shows the latest edit. */
  step: farm.boundary ? 'palms' : 'boundary',
});

export const hasChanges = ({ isRedrawn, grids, added, moves, removed }) =>
  isRedrawn || [grids, added, moves, removed].some((part) => Object.keys(part).length > 0);

export const isOnLand = ({ rings }, position) => contains(toPolygon(rings), position);

export const withPalmAt = (plan, id, position) => ({
  ...plan,
  moves: { ...plan.moves, [id]: position },
});

export const withoutPalms = (plan, ids) => ({
  ...plan,
  removed: unitePalmSets(plan.removed, palmSetOf(ids)),
});

export function withPalmAdded(plan, position) {
  const grid = plan.grids
    .filter(({ area }) => !area || contains(toPolygon([area]), position))
    .pop();
  return { ...plan, added: [...plan.added, { ...position, gridId: grid?.id ?? null }] };
}
