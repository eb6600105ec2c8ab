import { metresApart } from '../../../domain/geometry/measure.js';
import { positionOf } from '../../../domain/geometry/rings.js';
import { MAP_COLOR } from '../../constants/mapTheme.js';
import { createMarker, part } from './elements.js';

/** Writes each edge's length above its middle. They are elements, as GL cannot join Urdu letters. */
export function createEdgeLabels(gl, map) {
  const labels = [];

  function createLabel() {
    const text = part({
      top: '-19px',
      padding: '0 6px',
      font: 'bold 12px/20px sans-serif',
      background: MAP_COLOR.badge,
      color: MAP_COLOR.number,
    });
    text.dir = 'auto';
    return { text, ...createMarker(gl, map, [text]) };
  }

  return function label(sides, unit) {
    sides.forEach(({ ends, ...middle }, at) => {
      const { text, show } = (labels[at] ??= createLabel());
      const metres = metresApart(...ends.map(positionOf));
      text.textContent = `${Number(metres.toFixed(metres < 100 ? 1 : 0))} ${unit}`;
      show(middle, text.textContent);
    });
    labels.slice(sides.length).forEach(({ hide }) => hide());
  };
}
