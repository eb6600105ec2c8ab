import { metresPerPoint } from '../../../src/map/zoom.js';
import { createContext, fillBox, pick, randomFor } from './canvas.js';
import { crownsAt } from './crowns.js';
import { drawPlot } from './plots.js';

export const TILES = { tileSize: 256, minzoom: 13, maxzoom: 21 };

const PIXELS = 512;

// Each tile of this zoom is a district with one scale, which is true to about a part in a thousand.
const DISTRICT_ZOOM = 11;
const DISTRICT_TURN = -0.2;
const PLOT_M = 100;
const TRACK_M = 6;
const LEAST_PIXELS_PER_METRE_FOR_CROWNS = 0.6;
const SANDS = ['#c4ac7e', '#c6ae81', '#c2aa7b'];

const latitudeOf = (y, zoom) =>
  (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** zoom))) * 180) / Math.PI;

function plotsUnder(context) {
  const toMetres = context.getTransform().inverse();
  const corners = [0, PIXELS].flatMap((x) =>
    [0, PIXELS].map((y) => toMetres.transformPoint({ x, y })),
  );
  const [columns, rows] = ['x', 'y'].map((axis) => {
    const indexes = corners.map((corner) => Math.floor(corner[axis] / PLOT_M));
    const first = Math.min(...indexes);
    return Array.from({ length: Math.max(...indexes) - first + 1 }, (_, step) => first + step);
  });
  return columns.flatMap((column) => rows.map((row) => ({ column, row })));
}

function drawGround(context, random, { column, row }) {
  fillBox(context, pick(random, SANDS), 0, 0, PLOT_M, PLOT_M);
  const bands = [
    ['#dbc9a2', 0, TRACK_M],
    ['#cfbb91', 1.7, 0.6],
    ['#cfbb91', 3.7, 0.6],
  ];
  for (const [color, offset, width] of bands) {
    if (column % 2 === 0) fillBox(context, color, offset, 0, width, PLOT_M);
    if (row % 3 === 0) fillBox(context, color, 0, offset, PLOT_M, width);
  }
}

function addGrain(context, random) {
  context.resetTransform();
  for (const color of ['rgba(255, 246, 220, 0.07)', 'rgba(50, 36, 14, 0.06)']) {
    context.fillStyle = color;
    for (let speck = 0; speck < 2500; speck++) {
      context.fillRect(Math.floor(random() * PIXELS), Math.floor(random() * PIXELS), 2, 2);
    }
  }
}

/** One tile of an endless oasis, true to scale wherever on earth it lies. */
export function drawTile(zoom, x, y) {
  const tilesPerDistrict = 2 ** (zoom - DISTRICT_ZOOM);
  const lat = latitudeOf(Math.floor(y / tilesPerDistrict) + 0.5, DISTRICT_ZOOM);
  const pixelsPerMetre = 1 / metresPerPoint(zoom, lat);
  const crowns = pixelsPerMetre >= LEAST_PIXELS_PER_METRE_FOR_CROWNS && crownsAt(pixelsPerMetre);

  const context = createContext(PIXELS);
  fillBox(context, SANDS[0], 0, 0, PIXELS, PIXELS);
  context.translate(-(x % tilesPerDistrict) * PIXELS, -(y % tilesPerDistrict) * PIXELS);
  context.scale(pixelsPerMetre, pixelsPerMetre);
  context.rotate(DISTRICT_TURN);

  for (const plot of plotsUnder(context)) {
    const random = randomFor(plot.column, plot.row);
    context.save();
    context.translate(plot.column * PLOT_M, plot.row * PLOT_M);
    drawGround(context, random, plot);
    context.translate((PLOT_M + TRACK_M) / 2, (PLOT_M + TRACK_M) / 2);
    drawPlot(context, random, crowns);
    context.restore();
  }
  addGrain(context, randomFor(zoom, x, y));
  return context.canvas.transferToImageBitmap();
}
