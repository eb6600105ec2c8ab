import { minus, sum } from './planar.js';
import { lineAt } from './scanline.js';

const lengthOf = ({ first, last }) => last - first + 1;

// The only work done for each palm. It stays small and free of closures, for the engine to inline.
function fillRun(palms, plane, { start, count, firstNumber, rowOrigin, stride, from, columnStep }) {
  const [x, y] = rowOrigin;
  const [strideX, strideY] = stride;
  for (let step = 0; step < count; step++) {
    const column = from + step * columnStep;
    const { lat, lng } = plane.toDegrees(x + column * strideX, y + column * strideY);
    palms[start + step] = { number: firstNumber + start + step, lat, lng };
  }
}

/** The palms on runs of grid points, numbered row by row from a corner, each row the same way. */
export function numberPalms(runs, { plane, frame, spacingM, firstNumber, startCorner }) {
  const backwards = frame.headsFor(startCorner);
  const [columnStep, rowStep] = [backwards.u ? -1 : 1, backwards.v ? -1 : 1];
  const inOrder = [...runs].sort(
    (a, b) => (a.row - b.row) * rowStep || (a.first - b.first) * columnStep,
  );
  const pointAt = (column, row) => frame.toPlane(lineAt(column, spacingM), lineAt(row, spacingM));
  const stride = minus(pointAt(1, 0), pointAt(0, 0));
  const palms = new Array(sum(runs.map(lengthOf)));
  let start = 0;

  for (const run of inOrder) {
    const count = lengthOf(run);
    const from = backwards.u ? run.last : run.first;
    const rowOrigin = pointAt(0, run.row);
    fillRun(palms, plane, { start, count, firstNumber, rowOrigin, stride, from, columnStep });
    start += count;
  }
  return palms;
}
