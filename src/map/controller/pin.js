import { MAP_COLOR } from '../../constants/mapTheme.js';
import { RADIUS, SHADOW } from '../../constants/theme.js';

// How far above the palm its number sits: a thumb covers more than a marker does.
const RISE = { marked: 38, held: 68 };

function part(style) {
  const element = document.createElement('div');
  Object.assign(element.style, {
    position: 'absolute',
    transform: 'translate(-50%, -50%)',
    boxSizing: 'border-box',
    pointerEvents: 'none',
    borderRadius: `${RADIUS.round}px`,
    ...style,
  });
  return element;
}

const disc = (size, background, edgeColor) =>
  part({ width: `${size}px`, height: `${size}px`, background, border: `2px solid ${edgeColor}` });

/** The one palm that is a view of its own, the marked or dragged one: a ring and its number. */
export function createPin(gl, map) {
  const badge = part({
    padding: '4px 12px',
    font: 'bold 16px/22px sans-serif',
    background: MAP_COLOR.badge,
    color: MAP_COLOR.badgeText,
    transition: 'top 120ms',
    ...SHADOW.floating,
  });
  const element = document.createElement('div');
  element.append(
    disc(40, MAP_COLOR.halo, MAP_COLOR.haloEdge),
    disc(16, MAP_COLOR.palm, MAP_COLOR.edge),
    badge,
  );
  const marker = new gl.Marker({ element });

  return {
    show({ number, lat, lng }, pose = 'marked') {
      badge.textContent = number;
      badge.style.top = `${-RISE[pose]}px`;
      element.setAttribute('aria-label', number);
      marker.setLngLat([lng, lat]);
      if (!element.isConnected) marker.addTo(map);
    },
    hide: () => marker.remove(),
  };
}
