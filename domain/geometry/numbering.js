import { sum } from './planar.js';
import { lineAt } from './scanline.js';

// Over this length a straight row is a parabola in degrees to within a hundredth of a millimetre.
const STRETCH_M = 800;

/**
 * Fills `palms` with `count` evenly spaced ones from `start` on. Only three points of the stretch
 * are projected; the palms follow the parabola through them, which is several times as fast.
 */
function fillStretch(palms, { start, count, firstNumber, positionAt }) {
  const [near, middle, far] = [0, count / 2, count].map(positionAt);
  const bend = (axis) => (2 * (near[axis] - 2 * middle[axis] + far[axis])) / count ** 2;
  const slope = (axis) => (far[axis] - near[axis]) / count - bend(axis) * count;
  const [lat, latSlope, latBend] = [near.lat, slope('lat'), bend('lat')];
  const [lng, lngSlope, lngBend] = [near.lng, slope('lng'), bend('lng')];

  for (let step = 0; step < count; step++) {
    palms[start + step] = {
      number: firstNumber + start + step,
      lat: lat + step * (latSlope + step * latBend),
      lng: lng + step * (lngSlope + step * lngBend),
    };
  }
}

/** The palms on runs of grid points, numbered row by row from a corner, each row the same way. */
export function numberPalms(runs, { plane, frame, spacingM, firstNumber, startCorner }) {
  const backwards = frame.headsFor(startCorner);
  const [columnStep, rowStep] = [backwards.u ? -1 : 1, backwards.v ? -1 : 1];
  const inOrder = [...runs].sort(
    (a, b) => (a.row - b.row) * rowStep || (a.first - b.first) * columnStep,
  );
  const lengthOf = ({ first, last }) => last - first + 1;
  const stretch = Math.floor(STRETCH_M / spacingM);
  const palms = new Array(sum(runs.map(lengthOf)));
  let start = 0;

  for (const run of inOrder) {
    const v = lineAt(run.row, spacingM);
    for (let done = 0; done < lengthOf(run); done += stretch) {
      const column = (backwards.u ? run.last : run.first) + done * columnStep;
      const positionAt = (step) =>
        plane.toDegrees(...frame.toPlane(lineAt(column + step * columnStep, spacingM), v));
      const count = Math.min(stretch, lengthOf(run) - done);
      fillStretch(palms, { start, count, firstNumber, positionAt });
      start += count;
    }
  }
  return palms;
}
