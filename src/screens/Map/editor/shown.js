import { contains, isWithin } from '../../../../domain/geometry/measure.js';
import { toPolygon } from '../../../../domain/geometry/rings.js';
import { memoize } from '../../../../domain/memoize.js';
import { parsePalmId } from '../../../../domain/palms/ids.js';
import { numberPlan } from './numbering.js';
import { rosterOf } from './roster.js';

const CLOSEST_TRUNKS_M = 1.5;

/** A plan's palms as they now stand: its roster, the `spots` of those placed by hand, and `numbers`. */
export function showPlan(plan, grove, roster = rosterOf(grove, plan.grids)) {
  const { palms, indexOf, idAt } = roster;
  const spots = Object.fromEntries(
    [
      ...plan.added.map((position, at) => [palms.length + at, position]),
      ...Object.entries(plan.moves).map(([id, position]) => [indexOf(id), position]),
    ].filter(([index]) => index !== undefined),
  );
  const numbered = numberPlan(plan, grove, roster, spots);
  return {
    ...roster,
    ...numbered,
    spots,
    stands: (index) => numbered.numbers[index] > 0,
    palmAt(index) {
      const { lat, lng } = spots[index] ?? palms[index];
      return { index, number: numbered.numbers[index], lat, lng };
    },
    /** The planting that a palm was saved in, or the grid that it will be saved with. */
    groupAt: (index) =>
      plan.added[index - palms.length]?.gridId ?? parsePalmId(idAt(index)).plantingId,
  };
}

export const standingPalms = ({ numbers, stands, palmAt }) =>
  [...numbers.keys()].filter(stands).map(palmAt);

export const newPalms = (shown) =>
  standingPalms(shown).filter(({ index }) => index >= shown.saved.length);

function indexesWhere(palms, passes) {
  const indexes = [];
  palms.forEach((palm, index) => passes(palm) && indexes.push(index));
  return indexes;
}

const placedByHand = ({ spots, stands }) => Object.keys(spots).map(Number).filter(stands);
const standsAtHome =
  ({ spots, stands }) =>
  (index) =>
    stands(index) && !(index in spots);

// The two searches below are remembered, so that a drag does not repeat them over the whole farm.

const homesOutside = memoize((saved) =>
  memoize((rings) => {
    const land = toPolygon(rings);
    return indexesWhere(saved, (palm) => !contains(land, palm));
  }),
);

/** The indexes of palms that an outline leaves out. */
export const leftOutside = (shown, rings) => [
  ...homesOutside(shown.saved)(rings).filter(standsAtHome(shown)),
  ...placedByHand(shown).filter((index) => !contains(toPolygon(rings), shown.spots[index])),
];

const homesNear = memoize((palms) =>
  memoize((spot) => indexesWhere(palms, isWithin(CLOSEST_TRUNKS_M, spot))),
);

/** The indexes of palms that were placed on top of another, and of those others. */
export function crowded(shown, spacingM) {
  const { palms, spots } = shown;
  const placed = placedByHand(shown);
  const pairs = placed.flatMap((index) => {
    const isOnTop = isWithin(Math.min(CLOSEST_TRUNKS_M, spacingM / 3), spots[index]);
    return [...homesNear(palms)(spots[index]).filter(standsAtHome(shown)), ...placed]
      .filter((other) => other !== index && isOnTop(spots[other] ?? palms[other]))
      .flatMap((other) => [index, other]);
  });
  return [...new Set(pairs)];
}
