import { fillBox, pick } from './canvas.js';
import { CROWN_BOX_M } from './crowns.js';

const SOILS = ['#a8916a', '#9f8a62', '#b09970', '#998a5e'];
const SHADE = 'rgba(38, 30, 18, 0.4)';
const YARD_M = 16;

const LAYOUTS = [
  { spacingM: 8, columns: 10, rows: 10, turn: 0 },
  { spacingM: 8, columns: 11, rows: 10, turn: 0 },
  { spacingM: 8, columns: 9, rows: 11, turn: 0 },
  { spacingM: 8, columns: 11, rows: 11, turn: 0 },
  { spacingM: 8, columns: 9, rows: 8, turn: 0.35 },
  { spacingM: 6, columns: 14, rows: 14, turn: 0 },
  { spacingM: 6, columns: 12, rows: 11, turn: -0.25 },
];

function drawHouse(context) {
  fillBox(context, '#cdbb95', 0, 0, YARD_M, YARD_M);
  fillBox(context, SHADE, 3.7, 3.5, 11, 9);
  fillBox(context, '#f1ebdc', 2.5, 2.5, 11, 9);
  fillBox(context, '#e0d7c2', 3, 3, 10, 8);
  fillBox(context, SHADE, 9.9, 4.3, 2.6, 2.6);
  fillBox(context, '#f8f4ea', 9.4, 3.8, 2.6, 2.6);
}

function drawPond(context) {
  fillBox(context, '#d8cfba', 2, 2, 12, 12);
  fillBox(context, '#27585c', 2.7, 2.7, 10.6, 10.6);
  fillBox(context, '#3c7f80', 3.4, 3.3, 9.9, 10);
}

function drawFodder(context, random) {
  for (let x = -42; x < 42; x += 12) {
    fillBox(context, pick(random, ['#6d8747', '#7b9150', '#5f7c42', '#a39364']), x, -42, 11, 84);
  }
}

function drawGrove(context, random, crowns) {
  const { spacingM, columns, rows, turn } = pick(random, LAYOUTS);
  const drawYard = pick(random, [drawHouse, drawPond, null]);
  const [width, height] = [columns * spacingM, rows * spacingM];
  context.rotate(turn);
  context.translate(-width / 2, -height / 2);
  if (!crowns) return fillBox(context, spacingM < 8 ? '#55633a' : '#73744a', 0, 0, width, height);

  fillBox(context, '#85714d', -0.4, -0.4, width + 0.8, height + 0.8);
  fillBox(context, pick(random, SOILS), 0, 0, width, height);
  for (let y = spacingM / 2; y < height; y += spacingM) {
    fillBox(context, 'rgba(70, 52, 28, 0.2)', 0, y - 0.25, width, 0.5);
  }
  drawYard?.(context);

  for (let y = spacingM / 2; y < height; y += spacingM) {
    for (let x = spacingM / 2; x < width; x += spacingM) {
      const isGap = random() < 0.015 || (drawYard && x < YARD_M && y < YARD_M);
      if (isGap) continue;
      // A few palms stand well off their row, and so are worth dragging a marker to.
      const strayM = random() < 0.05 ? 3 : 0.5;
      const size = CROWN_BOX_M * (0.85 + random() * 0.25);
      const [left, top] = [x, y].map((at) => at + (random() - 0.5) * strayM - size / 2);
      context.drawImage(pick(random, crowns), left, top, size, size);
    }
  }
}

/** Draws one plot around the origin, in metres. Without `crowns` a grove is a flat patch. */
export function drawPlot(context, random, crowns) {
  if (random() < 0.1) drawFodder(context, random);
  else drawGrove(context, random, crowns);
}
