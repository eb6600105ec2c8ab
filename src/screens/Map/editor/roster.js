import { countPoints, numberPalms } from '../../../../domain/geometry/layout.js';
import { memoize } from '../../../../domain/memoize.js';
import { listPalms } from '../../../../domain/palms/grove.js';
import { palmId, parsePalmId } from '../../../../domain/palms/ids.js';
import { ADDED } from './plan.js';

const indexesById = memoize((palms) => new Map(palms.map(({ id }, index) => [id, index])));

export const palmsOfGrid = (grid) => (grid.layout ? numberPalms(grid.layout, grid) : []);

/**
 * The palms as they stood before any edit by hand, in the one list that the map is sent: the saved
 * ones, and then each grid's. Palms added singly take the indexes after it.
 */
export function rosterOf(grove, grids) {
  const saved = listPalms(grove);
  const spans = new Map();
  let first = saved.length;
  for (const { id, layout } of grids) {
    const count = layout ? countPoints(layout) : 0;
    spans.set(id, { first, last: first + count - 1 });
    first += count;
  }
  spans.set(ADDED, { first, last: Infinity });

  return {
    saved,
    palms: saved.concat(...grids.map(palmsOfGrid)),
    spans,
    /** Undefined for a palm that another phone has removed. */
    indexOf(id) {
      const { plantingId, index } = parsePalmId(id);
      return spans.has(plantingId)
        ? spans.get(plantingId).first + index
        : indexesById(saved).get(id);
    },
    idAt(index) {
      if (index < saved.length) return saved[index].id;
      const [id, span] = [...spans].find(([, { last }]) => index <= last);
      return palmId(id, index - span.first);
    },
  };
}
