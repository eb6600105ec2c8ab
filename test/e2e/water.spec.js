import { BASE_LITRES } from '../../domain/irrigation.js';
import { expect, setAirplaneMode, test } from './support/fixtures.js';
import { freshSample } from './support/sample.js';
import { stroke } from './support/touch.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

const matureCells = (page) => page.getByRole('row').locator('[role=cell]:nth-child(2)');
const SAND_AND_A_TENTH = [170.5, 286, 418, 434.5, 308, 165];

test('check 3: sand with a 10% top-up is 1.1 times the base, and is saved offline', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm(20);
  const owner = await atFarmHome(openPhone, desk);
  const { page } = owner;
  const season = Math.floor(new Date().getMonth() / 2);
  await owner.untilSynced();
  await setAirplaneMode(page, true);

  await owner.text('water.title').tap();
  await owner.picker('water.soil').selectOption('sand');
  await expect(matureCells(page)).toHaveText(BASE_LITRES.sand.mature.map(String));
  for (let percent = 0; percent < 10; percent++) await owner.tap('common.more');
  await expect(matureCells(page)).toHaveText(SAND_AND_A_TENTH.map(String));
  await expect(page.getByRole('rowheader').nth(season)).toContainText('Now');
  await owner.sees('water.estimate');
  await expect(owner.text('water.morocco')).toBeHidden();

  await owner.tap('common.save');
  await owner.sees('water.aDay', { litres: 20 * SAND_AND_A_TENTH[season] });
  await setAirplaneMode(page, false);
  await owner.untilSynced();
  await desk.sync();
  expect(desk.farm(farmId)).toMatchObject({ soilType: 'sand', topUpPct: 10 });
});

for (const [language, rightEnd, leftEnd] of [
  ['en', '100', '0'],
  ['ar', '0', '100'],
]) {
  test(`the slider follows the finger in ${language}`, async ({ openPhone }) => {
    const owner = await atFarmHome(openPhone, (await deskWithFarm()).desk, { language });
    await owner.text('water.title').tap();
    const slider = owner.page.getByRole('slider');
    await slider.tap({ trial: true });
    const { x, y, width, height } = await slider.boundingBox();
    const at = (share) => [x + width * share, y + height / 2];
    const dragTo = (share) => stroke(owner.page, [[at(0.5), at(share)]]);

    await dragTo(0.25);
    const thumb = await slider.locator('> *').nth(1).boundingBox();
    expect(Math.abs(thumb.x + thumb.width / 2 - at(0.25)[0])).toBeLessThan(3);
    await dragTo(1);
    await expect(slider).toHaveAttribute('aria-valuenow', rightEnd);
    await dragTo(0);
    await expect(slider).toHaveAttribute('aria-valuenow', leftEnd);
  });
}

test('scrolling the page from the slider leaves the top-up alone', async ({ openPhone }) => {
  const owner = await atFarmHome(openPhone, (await deskWithFarm()).desk);
  await owner.text('water.title').tap();
  const slider = owner.page.getByRole('slider');
  await slider.tap({ trial: true });
  const { x, y, width, height } = await slider.boundingBox();
  const at = (rise) => [x + width * 0.7, y + height / 2 - rise];
  await stroke(owner.page, [[at(0), at(150)]]);
  expect((await slider.boundingBox()).y).toBeLessThan(y);
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
});

test('a supervisor sees the table, and nothing to change it with', async ({ openPhone }) => {
  const supervisor = await atFarmHome(openPhone, (await freshSample()).supervisor);
  await supervisor.text('water.title').tap();
  await expect(matureCells(supervisor.page)).toHaveText(BASE_LITRES.sandyLoam.mature.map(String));
  await expect(supervisor.page.getByRole('slider')).toBeHidden();
  await expect(supervisor.picker('water.soil')).toBeHidden();
});

test('a farm in Morocco is told that trials there used much less', async ({ openPhone }) => {
  const owner = await atFarmHome(openPhone, (await deskWithFarm(20, { region: 'MA' })).desk);
  await owner.text('water.title').tap();
  await owner.sees('water.morocco');
});
