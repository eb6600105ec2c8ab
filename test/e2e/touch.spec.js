import { expect, test } from './support/fixtures.js';
import { stroke, touchSender } from './support/touch.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

const ON_A_ROW = [180, 600];

async function atPalmList(openPhone) {
  const user = await atFarmHome(openPhone, (await deskWithFarm(200)).desk);
  await user.text('palms.title').tap();
  await user.text('palms.numbered', { number: 3 }).tap({ trial: true });
  return user;
}

test('a finger that slides or scrolls presses nothing', async ({ openPhone }) => {
  const user = await atPalmList(openPhone);
  await stroke(user.page, [[ON_A_ROW, [300, 600]]]);
  await stroke(user.page, [[ON_A_ROW, [180, 560]]]);
  await expect(user.heading('palms.title')).toBeVisible();
});

test('a touch that lands during a scroll is left to the browser, and a later one presses', async ({
  openPhone,
}) => {
  const user = await atPalmList(openPhone);
  const { page } = user;
  // Whether the browser goes on to click depends on the machine's speed, so no click gets through.
  await page.evaluate(() => addEventListener('click', (event) => event.stopPropagation(), true));

  const duringScroll = Date.now();
  await stroke(page, [[ON_A_ROW, [180, 300]]]);
  const { x, y } = await user.text('palms.numbered', { number: 7 }).boundingBox();
  const send = await touchSender(page);
  await send('touchStart', [[x, y]], duringScroll);
  await send('touchEnd', [], duringScroll);
  await expect(user.heading('palms.title')).toBeVisible();

  await user.text('palms.numbered', { number: 8 }).tap();
  await expect(user.heading('palms.numbered', { number: 8 })).toBeVisible();
});

test('a finger, a mouse and a key each press a button once', async ({ openPhone }) => {
  const user = await atPalmList(openPhone);
  await user.text('palms.numbered', { number: 1 }).tap();
  const next = user.button('palms.next');
  await next.tap();
  await next.click();
  await next.press('Enter');
  await expect(user.heading('palms.numbered', { number: 4 })).toBeVisible();
});
