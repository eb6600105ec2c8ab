import { MAP_COLOR, PALM_MARKS, SHAPE_BOX, SHAPES } from '../../constants/mapTheme.js';

const DENSITY = 3;
const PIXELS = SHAPE_BOX * DENSITY;

/** Draws each palm mark for the map's symbol layers, from the same paths as the legend. */
export function addMarkImages(map) {
  const canvas = Object.assign(document.createElement('canvas'), { width: PIXELS, height: PIXELS });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.scale(DENSITY, DENSITY);
  Object.assign(context, { strokeStyle: MAP_COLOR.edge, lineWidth: 2, lineJoin: 'round' });

  for (const [name, { shape, color }] of Object.entries(PALM_MARKS)) {
    const path = new Path2D(SHAPES[shape]);
    context.clearRect(0, 0, SHAPE_BOX, SHAPE_BOX);
    context.fillStyle = color;
    context.fill(path);
    context.stroke(path);
    map.addImage(name, context.getImageData(0, 0, PIXELS, PIXELS), { pixelRatio: DENSITY });
  }
}
