import { between } from '../../../domain/geometry/planar.js';

const STEPS = 8;
// A finger that lifts while moving starts a fling, and Chromium swallows the tap that ends one.
// The map glides on after any movement in the last 160 ms.
const REST_MS = 250;

/** Gives `send(type, points, time)`, which plays one raw touch event on the page. */
export async function touchSender(page) {
  const session = await page.context().newCDPSession(page);
  return (type, points, time) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
      timestamp: time && time / 1000,
    });
}

/** Moves fingers together, each along a `[from, to]` of screen points, once `holdUntil` is over. */
export async function stroke(page, fingers, { holdUntil, beforeLift } = {}) {
  const send = await touchSender(page);
  const partWay = (share) => fingers.map(([from, to]) => between(from, to, share));

  await send('touchStart', partWay(0));
  await holdUntil?.();
  for (let step = 1; step <= STEPS; step++) await send('touchMove', partWay(step / STEPS));
  await page.waitForTimeout(REST_MS);
  await beforeLift?.();
  await send('touchEnd', []);
}

/** The colours of the pixels in a box of the screen, as #rrggbb. */
export async function coloursIn(page, clip) {
  const png = await page.screenshot({ clip });
  const channels = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      return [...context.getImageData(0, 0, image.width, image.height).data];
    },
    [...png],
  );
  const pixels = Buffer.from(channels).toString('hex').match(/.{8}/g);
  return pixels.map((rgba) => `#${rgba.slice(0, 6)}`);
}

export const colourAt = async (page, [x, y]) =>
  (await coloursIn(page, { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 }))[0];
