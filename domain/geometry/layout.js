// A layout is a grid as a little plain data: the `centre` of its plane, its `axes` there, its
// `spacingM`, and the `runs` of points `{ row, first, last }` that hold a palm.
import { memoize } from '../memoize.js';
import { frameOf } from './frame.js';
import { planeAt } from './localPlane.js';
import { minus, sum } from './planar.js';
import { lineAt } from './scanline.js';

const lengthOf = ({ first, last }) => last - first + 1;

export const countPoints = ({ runs }) => sum(runs.map(lengthOf));

const geometryOf = memoize(({ centre, axes, spacingM }) => {
  const [plane, frame] = [planeAt(centre), frameOf(axes)];
  return {
    plane,
    pointAt: (column, row) => frame.toPlane(lineAt(column, spacingM), lineAt(row, spacingM)),
    placeOf({ lat, lng }) {
      const [u, v] = frame.fromPlane(plane.toMetres(lng, lat));
      return { u, column: Math.floor(u / spacingM), row: Math.floor(v / spacingM) };
    },
    stepsFrom(corner) {
      const backwards = frame.headsFor(corner);
      return { columnStep: backwards.u ? -1 : 1, rowStep: backwards.v ? -1 : 1 };
    },
  };
});

/** A name for the grid point nearest a position. */
export function cellOf(layout, position) {
  const { row, column } = geometryOf(layout).placeOf(position);
  return `${row},${column}`;
}

/** The `fit` that lays a grid on the same lines again. */
export function fitOf(layout) {
  const { plane, pointAt } = geometryOf(layout);
  const [x, y] = layout.axes.along;
  return { anchor: plane.toDegrees(...pointAt(0, 0)), angle: Math.atan2(y, x) };
}

/** Compares positions as they are numbered: by their nearest row, and then along it. */
export function rowOrder(layout, startCorner) {
  const { placeOf, stepsFrom } = geometryOf(layout);
  const { columnStep, rowStep } = stepsFrom(startCorner);
  return (one, other) => {
    const [a, b] = [placeOf(one), placeOf(other)];
    return (a.row - b.row) * rowStep || (a.u - b.u) * columnStep;
  };
}

// The only work done for each palm. It stays small and free of closures, for the engine to inline.
function fillRun(palms, plane, { start, count, firstNumber, rowOrigin, stride, from, columnStep }) {
  for (let step = 0; step < count; step++) {
    const column = from + step * columnStep;
    const x = rowOrigin[0] + column * stride[0];
    const rise = plane.riseAt(x, rowOrigin[1] + column * stride[1]);
    const number = firstNumber + start + step;
    palms[start + step] = { number, lat: plane.latAt(rise), lng: plane.lngAt(x, rise) };
  }
}

/** A layout's palms, numbered row by row from a corner, each row the same way. */
export function numberPalms(layout, { firstNumber = 1, startCorner = 'northWest' }) {
  const { plane, pointAt, stepsFrom } = geometryOf(layout);
  const { columnStep, rowStep } = stepsFrom(startCorner);
  const inOrder = [...layout.runs].sort(
    (a, b) => (a.row - b.row) * rowStep || (a.first - b.first) * columnStep,
  );
  const stride = minus(pointAt(1, 0), pointAt(0, 0));
  const palms = new Array(countPoints(layout));
  let start = 0;

  for (const run of inOrder) {
    const count = lengthOf(run);
    const from = columnStep < 0 ? run.last : run.first;
    const rowOrigin = pointAt(0, run.row);
    fillRun(palms, plane, { start, count, firstNumber, rowOrigin, stride, from, columnStep });
    start += count;
  }
  return palms;
}
