import { MAP_COLOR } from '../../constants/mapTheme.js';
import { SHADOW } from '../../constants/theme.js';
import { createMarker, disc, part } from './elements.js';
import { isInView, positionUnder, screenPointOf } from './nearest.js';

/** How far from the pivot, in points, the knob is. */
export const ARM = 96;
const KNOB = 34;
const QUARTERS = [0, Math.PI, Math.PI / 2, -Math.PI / 2];

/** The handle that turns a grid. It lies along a row, or whichever way keeps its knob on screen. */
export function createLever(gl, map) {
  const knob = disc(KNOB, MAP_COLOR.corner, MAP_COLOR.edge);
  Object.assign(knob.style, SHADOW.floating, {
    left: `${ARM}px`,
    font: 'bold 20px/29px sans-serif',
    textAlign: 'center',
    color: MAP_COLOR.edge,
  });
  knob.textContent = '↻';
  const arm = part({
    width: `${ARM}px`,
    outline: `1.5px solid ${MAP_COLOR.corner}`,
    transformOrigin: '0 0',
  });
  arm.append(knob);
  const marker = createMarker(gl, map, [arm, disc(18, MAP_COLOR.edge, MAP_COLOR.corner)]);
  let quarter = 0;

  function knobOf({ anchor, angle }, turn = quarter) {
    const [x, y] = screenPointOf(map, anchor);
    return [x + ARM * Math.cos(angle + turn), y - ARM * Math.sin(angle + turn)];
  }

  const turnTo = (angle) => (arm.style.transform = `rotate(${-angle - quarter}rad)`);

  return {
    knobOf,
    turnTo,
    hide: marker.hide,
    show(pivot, label) {
      const isInReach = (turn) => isInView(map, -KNOB / 2)(positionUnder(map, knobOf(pivot, turn)));
      quarter = QUARTERS.find(isInReach) ?? 0;
      turnTo(pivot.angle);
      marker.show(pivot.anchor, label);
    },
    /** The angle of the rows once the knob is dragged to a position. */
    angleAt({ anchor }, position) {
      const [from, to] = [anchor, position].map((place) => screenPointOf(map, place));
      return Math.atan2(from[1] - to[1], to[0] - from[0]) - quarter;
    },
  };
}
