import { RADIUS } from '../../constants/theme.js';

/** A rounded box, centred on its marker's position. */
export function part(style, tag = 'div') {
  const element = document.createElement(tag);
  Object.assign(element.style, {
    position: 'absolute',
    transform: 'translate(-50%, -50%)',
    boxSizing: 'border-box',
    pointerEvents: 'none',
    whiteSpace: 'nowrap',
    borderRadius: `${RADIUS.round}px`,
    ...style,
  });
  return element;
}

export const disc = (size, background, edgeColor, tag) =>
  part(
    { width: `${size}px`, height: `${size}px`, background, border: `2px solid ${edgeColor}` },
    tag,
  );

/** Parts that keep to a position on the map. They take no touches: the tools do. */
export function createMarker(gl, map, parts) {
  const element = document.createElement('div');
  element.setAttribute('role', 'img');
  element.append(...parts);
  const marker = new gl.Marker({ element });
  return {
    show({ lat, lng }, label) {
      element.setAttribute('aria-label', label);
      marker.setLngLat([lng, lat]);
      if (!element.isConnected) marker.addTo(map);
    },
    hide: () => marker.remove(),
  };
}
