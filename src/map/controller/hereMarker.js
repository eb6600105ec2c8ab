import { MAP_COLOR } from '../../constants/mapTheme.js';
import { SHADOW } from '../../constants/theme.js';
import { metresPerPoint } from '../zoom.js';
import { createMarker, disc, part } from './elements.js';

const WIDEST_DOUBT = 1200;

/** Where the phone is, within a circle as wide as its doubt: a fix can be a palm or two out. */
export function createHereMarker(gl, map) {
  const doubt = part({ background: MAP_COLOR.here, opacity: 0.2 });
  const dot = disc(20, MAP_COLOR.here, MAP_COLOR.haloEdge);
  Object.assign(dot.style, SHADOW.floating);
  const marker = createMarker(gl, map, [doubt, dot]);
  let here = null;

  function draw() {
    if (!here) return marker.hide();
    const points = (2 * (here.accuracyM ?? 0)) / metresPerPoint(map.getZoom(), here.lat);
    const side = `${Math.min(points, WIDEST_DOUBT)}px`;
    Object.assign(doubt.style, { width: side, height: side });
    marker.show(here, here.label);
  }

  map.on('zoom', draw);
  return (next) => {
    here = next;
    draw();
  };
}
