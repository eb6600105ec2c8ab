import { expect, test } from './support/fixtures.js';
import { stroke } from './support/touch.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

async function atPalmList(openPhone) {
  const user = await atFarmHome(openPhone, (await deskWithFarm(200)).desk);
  await user.text('palms.title').tap();
  await user.text('palms.numbered', { number: 3 }).tap({ trial: true });
  return user;
}

test('a finger that slides, scrolls or stops a scroll presses nothing', async ({ openPhone }) => {
  const user = await atPalmList(openPhone);
  const start = [180, 600];
  await stroke(user.page, [[start, [300, 600]]]);
  await stroke(user.page, [[start, [180, 560]]]);

  const session = await user.page.context().newCDPSession(user.page);
  const touch = (type, ...heights) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: heights.map((y) => ({ x: 180, y })),
    });
  await touch('touchStart', 700);
  for (let y = 600; y >= 100; y -= 100) await touch('touchMove', y);
  await touch('touchEnd');
  await touch('touchStart', 400);
  await touch('touchEnd');
  await expect(user.heading('palms.title')).toBeVisible();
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
