const SCROLL_ENDED_MS = 150;

let scrolledAt = -Infinity;
let isPlainTap = false;

const watch = (type, listener) =>
  addEventListener(type, listener, { capture: true, passive: true });

watch('scroll', ({ timeStamp }) => (scrolledAt = timeStamp));
watch('touchstart', ({ touches, timeStamp }) => {
  isPlainTap = touches.length === 1 && timeStamp - scrolledAt > SCROLL_ENDED_MS;
});
watch('touchmove', () => (isPlainTap = false));

/**
 * An `onPressOut` that presses as a phone does: at once, with no mouse events played first. A touch
 * that moved, or stopped a scroll, is left for the browser to judge.
 */
export const pressOnLift = (onPress) => (event) => {
  if (!onPress || !isPlainTap || event.nativeEvent?.type !== 'touchend') return;
  event.preventDefault();
  onPress(event);
};
