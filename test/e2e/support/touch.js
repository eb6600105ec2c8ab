import { between } from '../../../domain/geometry/planar.js';

const STEPS = 8;

/** Moves fingers together, each along a `[from, to]` of screen points, once `holdUntil` is over. */
export async function stroke(page, fingers, { holdUntil, beforeLift } = {}) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
  const partWay = (share) => fingers.map(([from, to]) => between(from, to, share));

  await send('touchStart', partWay(0));
  await holdUntil?.();
  for (let step = 1; step <= STEPS; step++) await send('touchMove', partWay(step / STEPS));
  await beforeLift?.();
  await send('touchEnd', []);
  await session.detach();
}

/** The colour on the screen at a point, as #rrggbb. */
export async function colourAt(page, [x, y]) {
  const png = await page.screenshot({
    clip: { x: Math.floor(x), y: Math.floor(y), width: 1, height: 1 },
  });
  const channels = await page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    [...png],
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}
