import { distance, minus } from '../../../domain/geometry/planar.js';

/** A finger that strays farther than this, in points, is no longer tapping or holding. */
const SLOP = 8;
const HOLD_MS = 250;

/**
 * Tells taps and drags from the map's own panning and pinching.
 *
 * `grabAt(point)` gives what lies under a finger, if anything: `{ origin, needsHold, lift, carry,
 * drop, cancel }`. It keeps its offset from the finger, so that picking it up does not shift it.
 */
export function watchGestures(map, { onTap, grabAt }) {
  const surface = map.getCanvasContainer();
  const ownGestures = [map.dragPan, map.touchZoomRotate];
  let press = null;

  function pointOf(event) {
    const { left, top } = surface.getBoundingClientRect();
    return [event.clientX - left, event.clientY - top];
  }

  function carriedTo(event, { grab, start }) {
    const { lat, lng } = map.unproject(minus(pointOf(event), minus(start, grab.origin)));
    return { lat, lng };
  }

  function lift() {
    press.isLifted = true;
    ownGestures.forEach((gesture) => gesture.disable());
    press.grab.lift();
  }

  function endPress() {
    const ended = press;
    press = null;
    clearTimeout(ended.holdTimer);
    if (ended.isLifted) ownGestures.forEach((gesture) => gesture.enable());
    return ended;
  }

  function abandon() {
    if (!press) return;
    const { isLifted, grab } = endPress();
    if (isLifted) grab.cancel();
  }

  // The map takes a drag soon after a tap for a zoom, but here that tap has already had its effect.
  function forgetLastTap() {
    map.touchZoomRotate.disable();
    map.touchZoomRotate.enable();
  }

  surface.addEventListener('pointerdown', (event) => {
    abandon();
    if (!event.isPrimary || event.button !== 0) return;
    forgetLastTap();
    // A touch that only stops a gliding map means nothing more.
    if (map.isMoving()) return;

    surface.setPointerCapture(event.pointerId);
    const start = pointOf(event);
    press = { start, grab: grabAt(start) };
    if (press.grab?.needsHold) press.holdTimer = setTimeout(lift, HOLD_MS);
    else if (press.grab) lift();
  });

  surface.addEventListener('pointermove', (event) => {
    if (!press) return;
    press.hasStrayed ||= distance(pointOf(event), press.start) > (press.isLifted ? SLOP / 2 : SLOP);
    if (!press.hasStrayed) return;
    if (press.isLifted) press.grab.carry(carriedTo(event, press));
    else abandon();
  });

  surface.addEventListener('pointerup', (event) => {
    if (!press) return;
    if (press.hasStrayed) {
      const ended = endPress();
      ended.grab.drop(carriedTo(event, ended));
    } else {
      const { start } = press;
      abandon();
      onTap(start);
    }
  });

  surface.addEventListener('pointercancel', abandon);
  surface.addEventListener('contextmenu', (event) => event.preventDefault());
  map.on('remove', () => clearTimeout(press?.holdTimer));
}
