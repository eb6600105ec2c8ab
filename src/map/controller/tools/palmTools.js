import { nearestTo, positionUnder, REACH } from '../nearest.js';

/** Below this gap between palms, in points, a thumb cannot mean one of them. */
const PICKABLE_GAP = 14;
const DOT_REACH = 12;

export function palmTools(map, scene, report) {
  const palmAt = (point) => nearestTo(map, point, scene.palmLayer().standing());
  const canPickPalms = () => scene.palmLayer().gap() >= PICKABLE_GAP;
  const zoomInOn = (point) => map.easeTo({ center: map.unproject(point), zoom: map.getZoom() + 2 });

  function tapPalms(point) {
    const around = [-REACH, REACH].map((by) => [point[0] + by, point[1] + by]);
    const hit = palmAt(point);
    if (scene.palmLayer().hasClusterIn(around) || (hit && !canPickPalms())) zoomInOn(point);
    else report('palmTap', hit ? hit.place.index : null);
  }

  function tapGround(point) {
    if (canPickPalms()) report('groundTap', positionUnder(map, point));
    else zoomInOn(point);
  }

  function grabPalm(point) {
    const hit = canPickPalms() && palmAt(point);
    if (!hit) return null;
    const palm = hit.place;
    const putBack = () => scene.returnPalm(palm);
    return {
      origin: hit.origin,
      // Palms cover the whole farm, so a swipe must still pan: only the dot itself drags at once.
      needsHold:
        !scene.isMarked(palm.index) &&
        hit.distance > Math.min(DOT_REACH, scene.palmLayer().gap() / 5),
      lift: () => scene.liftPalm(palm),
      carry: (position) => scene.pin.carry({ ...palm, ...position }),
      async drop(position) {
        const isTaken = await report('palmDrop', { index: palm.index, position });
        if (isTaken) return;
        scene.palmLayer().putDown(palm.index);
        scene.pin.springBack(position, palm, putBack);
      },
      cancel: putBack,
    };
  }

  return {
    view: { onTap: tapPalms, grabAt: () => null },
    palms: { onTap: tapPalms, grabAt: grabPalm },
    add: { onTap: tapGround, grabAt: grabPalm },
  };
}
