import { isWithin, nearestOf } from '../../../../domain/geometry/measure.js';
import { rowThrough } from '../../../../domain/geometry/rows.js';
import { SPACING_M } from '../../../../domain/limits.js';
import { parsePalmId } from '../../../../domain/palms/ids.js';
import { standingPalms } from './shown.js';

/** The palms in the same row as the one at an index. */
export function rowOf(shown, index) {
  // A saved palm's number may have been changed, but its id still tells its place in the planting.
  const placeOf = (palm) =>
    palm.index < shown.saved.length ? parsePalmId(shown.idAt(palm.index)).index : palm.number;
  const palms = standingPalms(shown).map((palm) => ({
    ...palm,
    group: shown.groupAt(palm.index),
    place: placeOf(palm),
  }));
  const apartFrom = ({ group }) => palms.filter((palm) => palm.group !== group);
  const plantedWith = ({ group }) =>
    palms.filter((palm) => palm.group === group).sort((a, b) => a.place - b.place);
  const rowAround = (palm) => rowThrough(palm, plantedWith(palm), apartFrom(palm));

  // A palm that was planted in a gap belongs to the row around it.
  const palm = palms.find((other) => other.index === index);
  const neighbour = nearestOf(apartFrom(palm).filter(isWithin(SPACING_M.max, palm)), palm);
  const older = neighbour
    ? rowThrough(palm, plantedWith(neighbour), apartFrom(neighbour), neighbour)
    : [];
  const own = rowAround(palm);
  return older.includes(palm) && plantedWith(palm).length < older.length ? older : own;
}
