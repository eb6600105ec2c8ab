import { nearestTo, REACH } from './nearest.js';

/** Below this gap between palms, in points, a thumb cannot mean one of them. */
const PICKABLE_GAP = 14;
const DOT_REACH = 12;

/**
 * What a touch does, for each tool that a screen can choose. A tool only reports: the screen
 * answers a drop with whether it took it, and then sends the new state to draw.
 */
export function createTools(map, scene, report) {
  const cornerAt = (point) => nearestTo(map, point, scene.outline.corners());
  const palmAt = (point) => nearestTo(map, point, scene.palmLayer().palms);
  const canPickPalms = () => scene.palmLayer().gap() >= PICKABLE_GAP;

  function tapGround(point) {
    const { lat, lng } = map.unproject(point);
    if (!cornerAt(point)) report('groundTap', { lat, lng });
  }

  function tapPalms(point) {
    const around = [-REACH, REACH].map((by) => [point[0] + by, point[1] + by]);
    const hit = palmAt(point);
    if (scene.palmLayer().hasClusterIn(around) || (hit && !canPickPalms())) {
      map.easeTo({ center: map.unproject(point), zoom: map.getZoom() + 2 });
    } else {
      report('palmTap', hit ? hit.place.index : null);
    }
  }

  function grabCorner(point) {
    const hit = cornerAt(point);
    if (!hit) return null;
    const corner = { ring: hit.place.ring, index: hit.place.index };
    const carry = (position) => scene.outline.preview(corner, position);
    return {
      origin: hit.origin,
      needsHold: false,
      lift: () => carry(hit.place),
      carry,
      drop: (position) => report('cornerDrop', { corner, position }),
      cancel: scene.outline.endPreview,
    };
  }

  function grabPalm(point) {
    const hit = canPickPalms() && palmAt(point);
    if (!hit) return null;
    const { index, number } = hit.place;
    return {
      origin: hit.origin,
      // Palms cover the whole farm, so a swipe must still pan: only the dot itself drags at once.
      needsHold:
        !scene.isMarked(index) && hit.distance > Math.min(DOT_REACH, scene.palmLayer().gap() / 5),
      lift: () => scene.liftPalm(hit.place),
      carry: (position) => scene.carryPalm({ number, ...position }),
      async drop(position) {
        const isTaken = await report('palmDrop', { index, position });
        if (!isTaken) scene.returnPalm();
      },
      cancel: scene.returnPalm,
    };
  }

  return {
    view: { onTap: tapPalms, grabAt: () => null },
    boundary: { onTap: tapGround, grabAt: grabCorner },
    palms: { onTap: tapPalms, grabAt: grabPalm },
  };
}
