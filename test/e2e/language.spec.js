import { expect, test } from './support/fixtures.js';
import { deskWithFarm, signedInUser, userOf } from './support/user.js';

const isOnTheRight = async (locator) => (await locator.boundingBox()).x > 180;

test('check 7: Arabic mirrors the layout, and the numbers stay readable', async ({ openPhone }) => {
  const { desk } = await deskWithFarm(1200);
  let user = await signedInUser(openPhone, { address: desk.account.address });
  const { page } = user;

  for (const [language, name, mirrored] of [
    ['ar', 'العربية', true],
    ['ur', 'اردو', true],
    ['en', 'English', false],
    ['ur', 'اردو', true],
  ]) {
    await user.tap('account.title');
    await page.getByRole('radio', { name }).tap();
    user = userOf(page, language);
    await expect(user.heading('account.title')).toBeVisible();
    expect(await isOnTheRight(user.button('common.back'))).toBe(mirrored);
    await expect(user.button('common.back').locator('div')).toHaveCSS(
      'transform',
      mirrored ? 'matrix(-1, 0, 0, 1, 0, 0)' : 'none',
    );

    await user.back();
    await user.shows('North Grove').tap();
    const palmCount = page.getByRole('button', {
      name: `1,200 ${user.t('home.palms')}`,
      exact: true,
    });
    expect(await isOnTheRight(palmCount)).toBe(mirrored);
    await user.back();
  }

  await page.reload();
  await expect(user.heading('farms.title')).toBeVisible();
});
