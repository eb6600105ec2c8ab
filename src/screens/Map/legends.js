// A legend gives each palm of a grove a mark, and lists the marks in use: `{ markOf, entries }`.
import { sum } from '../../../domain/geometry/planar.js';
import { memoize } from '../../../domain/memoize.js';
import { countByHealth, countByVariety, varietiesOf } from '../../../domain/palms/grove.js';
import { varietyKey } from '../../../domain/varieties.js';
import { HEALTH_MARKS } from '../../constants/mapTheme.js';

const VARIETY_MARKS = ['lime', 'blue', 'amber', 'violet', 'red'];
const [RARE_MARK, UNKNOWN_MARK] = ['teal', 'grey'];

const byHealth = (grove) => ({
  markOf: (palm) => HEALTH_MARKS[palm.health],
  entries: Object.entries(HEALTH_MARKS).map(([health, mark]) => ({
    mark,
    health,
    total: countByHealth(grove).get(health) ?? 0,
  })),
});

/** The commonest varieties get a mark each, and the rest share one. */
function byVariety(grove) {
  const named = varietiesOf(grove).filter(({ variety }) => variety);
  const keys = named.map(({ variety }) => varietyKey(variety));
  const markFor = (variety) =>
    variety ? (VARIETY_MARKS[keys.indexOf(varietyKey(variety))] ?? RARE_MARK) : UNKNOWN_MARK;
  const marks = new Map(
    [...countByVariety(grove).keys()].map((spelling) => [spelling, markFor(spelling)]),
  );

  const entries = [...VARIETY_MARKS, RARE_MARK, UNKNOWN_MARK].flatMap((mark) => {
    const rows = varietiesOf(grove).filter(({ variety }) => markFor(variety) === mark);
    const total = sum(rows.map((row) => row.total));
    return rows.length > 0 ? [{ ...rows[0], mark, total, isMixed: rows.length > 1 }] : [];
  });
  return { markOf: (palm) => marks.get(palm.variety), entries };
}

export const LEGENDS = { health: memoize(byHealth), variety: memoize(byVariety) };
