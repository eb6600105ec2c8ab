import { between } from '../../../domain/geometry/planar.js';
import { positionOf } from '../../../domain/geometry/rings.js';
import { MAP_COLOR } from '../../constants/mapTheme.js';
import { SHADOW } from '../../constants/theme.js';
import { createMarker, disc, part } from './elements.js';
import { createLoupe, LOUPE_SIZE } from './loupe.js';

// Over the palm's own small number, so that it hides no neighbour's.
const NUMBER_DROP = 25;
const ABOVE_THUMB = 80;
const SPRING_MS = 200;

/** The one palm that is a view of its own. While it is dragged it shows above the thumb, in a loupe. */
export function createPin(gl, map) {
  const badge = part({
    padding: '4px 12px',
    font: 'bold 16px/22px sans-serif',
    background: MAP_COLOR.badge,
    color: MAP_COLOR.badgeText,
    ...SHADOW.floating,
  });
  const dot = disc(14, MAP_COLOR.palm, MAP_COLOR.edge);
  const loupe = createLoupe(map);
  const raised = part({ top: `${-ABOVE_THUMB}px` });
  raised.append(loupe.element, dot);
  const marker = createMarker(gl, map, [disc(40, 'none', MAP_COLOR.haloEdge), raised, badge]);
  let frame;

  function place(palm, isHeld = false) {
    cancelAnimationFrame(frame);
    raised.hidden = !isHeld;
    badge.textContent = palm.number;
    badge.style.top = `${isHeld ? -(ABOVE_THUMB + LOUPE_SIZE / 2 + 8) : NUMBER_DROP}px`;
    marker.show(palm, palm.number);
  }

  function springBack(from, palm, onArrival, start = performance.now()) {
    const share = (performance.now() - start) / SPRING_MS;
    if (share >= 1) return onArrival();
    const eased = between([from.lng, from.lat], [palm.lng, palm.lat], 1 - (1 - share) ** 3);
    place({ ...palm, ...positionOf(eased) });
    frame = requestAnimationFrame(() => springBack(from, palm, onArrival, start));
  }

  map.on('remove', () => cancelAnimationFrame(frame));

  return {
    show: (palm) => place(palm),
    hide: marker.hide,
    springBack,
    lift(palm) {
      place(palm, true);
      loupe.open(palm);
    },
    carry(palm) {
      place(palm, true);
      loupe.lookAt(palm);
    },
  };
}
