import { harvestsOn } from '../support/harvests.js';
import { logOn, workLogOf } from '../support/work.js';
import { rowWith, saveForm } from './support/books.js';
import { expect, fillStorage, test } from './support/fixtures.js';
import { openPalm } from './support/palms.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

async function atHarvestOf60Kg(openPhone) {
  const { desk, farmId } = await deskWithFarm();
  await harvestsOn(desk, farmId).log(1, 60);
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  await user.text('production.title').tap();
  await rowWith(user, '60 kg', 'Grade').tap();
  return user;
}

async function markAllDead(user) {
  await user.text('bulk.title').tap();
  for (const key of ['selector.by.all', 'palms.healths.dead']) await user.radio(key).tap();
  await user.tap('bulk.setOn', { count: 20, field: 'health' });
}

async function undoEarlier({ page, t }, hasText) {
  await page.getByRole('button', { name: t('common.earlierChanges') }).tap();
  await page.getByRole('status').filter({ hasText }).getByRole('button').tap();
}

const healthyPalms = (desk, farmId) =>
  desk.palms(farmId).filter(({ health }) => health === 'healthy');

test('an Undo that finds no room is offered again, and works once there is', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  const user = await atFarmHome(openPhone, desk);
  await markAllDead(user);

  const makeRoom = await fillStorage(user.page);
  await user.tap('common.undo');
  await user.sees('problems.storageFull');
  await makeRoom();
  await user.tap('common.undo');
  await user.untilSynced();
  await desk.sync();
  expect(healthyPalms(desk, farmId)).toHaveLength(20);
});

test('an Undo waits while a form is open, so that it cannot change the record under it', async ({
  openPhone,
}) => {
  const user = await atHarvestOf60Kg(openPhone);
  await saveForm(user, { 'production.weight': '75' });
  await user.sees('production.corrected');
  await rowWith(user, '75 kg', 'Grade').tap();
  await expect(user.field('production.weight')).toHaveValue('75');
  await expect(user.button('common.undo')).toBeHidden();
  await user.back();
  await user.tap('common.undo');
  await expect(rowWith(user, '60 kg', 'Grade')).toBeVisible();
});

test('a bulk update can still be undone after a deletion, which stays', async ({ openPhone }) => {
  const { desk, farmId } = await deskWithFarm();
  await logOn(desk, farmId, '1-5');
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  await markAllDead(user);
  await user.text('work.title').tap();
  await rowWith(user, 'Pruning').tap();
  await user.tap('work.delete.allPalms', { count: 5 });

  await undoEarlier(user, '20 palms updated');
  await user.untilSynced();
  await desk.sync();
  expect(healthyPalms(desk, farmId)).toHaveLength(20);
  expect(workLogOf(desk, farmId)).toEqual({});
});

test("a palm's share comes back even after the harvest's last palm was deleted", async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  const harvests = harvestsOn(desk, farmId);
  await harvests.log('1-2', 80);
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  await openPalm(user, 1);
  for (let palms = 2; palms > 0; palms -= 1) {
    await rowWith(user, '40 kg', 'Grade').tap();
    await user.tap('common.delete');
    await user.tap('palms.next');
  }
  await undoEarlier(user, /Palm \W1/);
  await user.untilSynced();
  await desk.sync();
  expect(harvests.byPalm()).toEqual({ 1: [40] });
});

test("a failed Delete's message gives way to the next, and its toast names the record", async ({
  openPhone,
}) => {
  const user = await atHarvestOf60Kg(openPhone);
  const makeRoom = await fillStorage(user.page);
  await user.tap('common.delete');
  await user.sees('problems.storageFull');
  await expect(user.button('common.delete')).toBeInViewport({ ratio: 1 });
  await makeRoom();
  await saveForm(user, { 'production.weight': '' });
  await user.sees('problems.checkFields');

  await user.tap('common.delete');
  await expect(user.page.getByRole('status')).toContainText(/Deleted.+60 kg/);
});
