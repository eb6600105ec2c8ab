import { MAP_COLOR } from '../../constants/mapTheme.js';
import { SHADOW } from '../../constants/theme.js';
import { disc } from './elements.js';
import { screenPointOf } from './nearest.js';

export const LOUPE_SIZE = 84;
const MAGNIFICATION = 1.5;

/** A round window on the ground that a thumb covers. */
export function createLoupe(map) {
  const element = disc(LOUPE_SIZE, MAP_COLOR.ground, MAP_COLOR.haloEdge, 'canvas');
  const pixels = Math.round(LOUPE_SIZE * window.devicePixelRatio);
  Object.assign(element, { width: pixels, height: pixels });
  Object.assign(element.style, SHADOW.floating);
  const ground = document.createElement('canvas');
  let centre;

  function lookAt(position) {
    centre = position;
    const density = ground.width / map.getContainer().clientWidth;
    const side = (LOUPE_SIZE / MAGNIFICATION) * density;
    const corner = screenPointOf(map, centre).map((at) => at * density - side / 2);
    element.getContext('2d').drawImage(ground, ...corner, side, side, 0, 0, pixels, pixels);
  }

  // The map stands still during a drag, so one copy serves. WebGL can be read only as it draws.
  function copyGround() {
    const { width, height } = map.getCanvas();
    Object.assign(ground, { width, height }).getContext('2d').drawImage(map.getCanvas(), 0, 0);
    lookAt(centre);
  }

  return {
    element,
    lookAt,
    open(position) {
      centre = position;
      element.getContext('2d').clearRect(0, 0, pixels, pixels);
      map.once('render', copyGround);
      map.triggerRepaint();
    },
  };
}
