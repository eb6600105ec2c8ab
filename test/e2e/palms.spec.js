import { deleteFarm } from '../../domain/changes/farmChanges.js';
import { setOnPalms } from '../../domain/changes/palmChanges.js';
import { logOn, palmsNumbered } from '../support/work.js';
import { expect, test } from './support/fixtures.js';
import { openPalm } from './support/palms.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

test('check 4: Undo reverts a bulk update of 300 palms of one variety', async ({ openPhone }) => {
  const { desk, farmId } = await deskWithFarm(320);
  await desk.write(
    setOnPalms(farmId, desk.grove(farmId), palmsNumbered(desk, farmId, 7), { health: 'sick' })
      .changes,
  );
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  const chip = (name) => user.page.getByRole('radio', { name: new RegExp(name) });

  await user.text('bulk.title').tap();
  await user.field('selector.numbers').fill('١-٣٠٠، 400');
  await user.sees('selector.missing', { numbers: '\u2066400\u2069' });
  await user.radio('bulk.subjects.variety').tap();
  await expect(user.button('bulk.clearOn', { count: 300, field: 'variety' })).toBeVisible();
  await user.picker('palms.variety').selectOption({ label: 'Type a name…' });
  await user.field('palms.varietyName').fill('سُكَّري');
  await user.sees('palms.countsAs', { name: 'Sukkari' });
  await user.tap('bulk.setOn', { count: 300, field: user.t('bulk.fields.variety') });

  await user.text('home.unnamed', { count: 20 }).tap();
  await user.radio('selector.by.variety').tap();
  await user.picker('selector.variety').selectOption({ label: 'Sukkari' });
  await user.radio('bulk.subjects.health').tap();
  await user.radio('palms.healths.watch').tap();
  await user.tap('bulk.setOn', { count: 300, field: user.t('bulk.fields.health') });
  await user.text('palms.title').tap();
  await expect(chip('Watch.*300')).toBeVisible();
  await user.tap('common.undo');
  await expect(chip('Healthy.*319')).toBeVisible();

  await user.back();
  await user.untilSynced();
  await desk.sync();
  const ailing = desk.palms(farmId).filter((palm) => palm.health !== 'healthy');
  expect(ailing).toMatchObject([{ number: 7, health: 'sick', variety: 'sukkari' }]);
});

test('a palm is found in any digits, edited, renumbered and stepped from', async ({
  openPhone,
}) => {
  const user = await atFarmHome(openPhone, (await deskWithFarm()).desk);
  await openPalm(user, 12, '١٢');
  await user.tap('common.edit');
  await user.radio('palms.healths.sick').tap();
  await user.picker('palms.variety').selectOption({ label: 'Khalas' });
  await user.field('palms.age').fill('4.5');
  await user.field('palms.notes').fill('<b>Leaning</b> east');
  await user.tap('common.save');
  await user.sees('problems.notWhole');
  await user.field('palms.age').fill('۴');
  await user.field('palms.number').fill('13');
  await user.tap('palms.swap');

  await expect(user.heading('palms.numbered', { number: 13 })).toBeVisible();
  await user.sees('palms.years', { count: 4 });
  await expect(user.page.getByText('<b>Leaning</b> east')).toBeVisible();
  await user.tap('palms.previous');
  await expect(user.heading('palms.numbered', { number: 12 })).toBeVisible();
  await user.sees('palms.unknown');
  await user.back();
  await openPalm(user, 13, 'khalas sick');
});

test("a palm's page that was drawn ahead gives way to the palm tapped, and goes with its farm", async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  await logOn(desk, farmId, 1);
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  const workOnFirstPalm = user.page.getByText(user.t('work.types.pruning'));
  await user.text('palms.title').tap();
  await expect(workOnFirstPalm).toBeAttached();
  await expect(workOnFirstPalm).toBeHidden();

  await user.text('palms.numbered', { number: 3 }).tap();
  await expect(user.heading('palms.numbered', { number: 3 })).toBeVisible();
  await user.sees('work.noneOnPalm');

  await user.back();
  await expect(workOnFirstPalm).toBeAttached();
  await desk.write(deleteFarm(farmId));
  await desk.sync();
  await expect(user.text('farms.gone')).toBeVisible({ timeout: 30_000 });
  await user.sees('farms.emptyTitle');
  await expect(workOnFirstPalm).not.toBeAttached();
});

test('the next palm opens at the top of its page, where its health is', async ({ openPhone }) => {
  const user = await atFarmHome(openPhone, (await deskWithFarm()).desk);
  await openPalm(user, 3);
  await user.page.setViewportSize({ width: 360, height: 400 });
  await user.text('production.noneOnPalm').scrollIntoViewIfNeeded();
  const health = user.page.getByText('Healthy', { exact: true }).last();
  await expect(health).not.toBeInViewport();
  await user.tap('palms.next');
  await expect(health).toBeInViewport();
});
