import { createContext, fillDisc, pick, randomFor, TURN } from './canvas.js';

/** The side of the square that holds a crown, its basin and its shadow. */
export const CROWN_BOX_M = 10;

const VARIANTS = 8;
const TIERS = [
  { fronds: 17, lengthM: 3.1, colors: ['#2c4a2a', '#33552f', '#294426'] },
  { fronds: 13, lengthM: 2.4, colors: ['#42683a', '#4a7140', '#3c6136'] },
  { fronds: 8, lengthM: 1.4, colors: ['#668a4c', '#719455'] },
];

function frondsOf(random) {
  return TIERS.flatMap(({ fronds, lengthM, colors }) =>
    Array.from({ length: fronds }, (_, index) => ({
      angle: ((index + random() * 0.7) / fronds) * TURN,
      length: lengthM * (0.82 + random() * 0.26),
      sway: (random() - 0.5) * 0.7,
      color: pick(random, colors),
    })),
  );
}

function drawFrond(context, { angle, length, sway, color }, [x, y]) {
  context.save();
  context.translate(x, y);
  context.rotate(angle);
  context.fillStyle = color;
  context.beginPath();
  context.moveTo(0, 0);
  context.quadraticCurveTo(length * 0.6, -length * 0.19, length, sway);
  context.quadraticCurveTo(length * 0.6, length * 0.19, 0, 0);
  context.fill();
  context.restore();
}

function drawCrown(size, variant) {
  const context = createContext(size);
  const fronds = frondsOf(randomFor(variant));
  context.translate(size / 2, size / 2);
  context.scale(size / CROWN_BOX_M, size / CROWN_BOX_M);

  fillDisc(context, 'rgba(84, 62, 34, 0.16)', 0, 0, 2.7);
  for (const frond of fronds) {
    drawFrond(context, { ...frond, color: 'rgba(38, 30, 18, 0.26)' }, [1.2, 1]);
  }
  for (const frond of fronds) drawFrond(context, frond, [0, 0]);
  fillDisc(context, '#a3a861', 0, 0, 0.22);
  return context.canvas.transferToImageBitmap();
}

const crownsBySize = new Map();

/** A few different crowns, drawn once for each scale. */
export function crownsAt(pixelsPerMetre) {
  const size = Math.ceil(CROWN_BOX_M * pixelsPerMetre * 1.5);
  if (!crownsBySize.has(size)) {
    crownsBySize.set(
      size,
      Array.from({ length: VARIANTS }, (_, variant) => drawCrown(size, variant)),
    );
  }
  return crownsBySize.get(size);
}
