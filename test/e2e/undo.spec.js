import { harvestsOn } from '../support/harvests.js';
import { rowWith, saveForm } from './support/books.js';
import { expect, fillStorage, test } from './support/fixtures.js';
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

test('an Undo that finds no room is offered again, and works once there is', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  const user = await atFarmHome(openPhone, desk);
  await user.text('bulk.title').tap();
  for (const key of ['selector.by.all', 'palms.healths.dead']) await user.radio(key).tap();
  await user.tap('bulk.setOn', { count: 20, field: 'health' });

  const makeRoom = await fillStorage(user.page);
  await user.tap('common.undo');
  await user.sees('problems.storageFull');
  await makeRoom();
  await user.tap('common.undo');
  await user.untilSynced();
  await desk.sync();
  expect(desk.palms(farmId).filter(({ health }) => health === 'healthy')).toHaveLength(20);
});

test("reopening a record ends its correction's Undo, which would change it under the form", async ({
  openPhone,
}) => {
  const user = await atHarvestOf60Kg(openPhone);
  await saveForm(user, { 'production.weight': '75' });
  await user.sees('production.corrected');
  await rowWith(user, '75 kg', 'Grade').tap();
  await expect(user.field('production.weight')).toHaveValue('75');
  await expect(user.button('common.undo')).toBeHidden({ timeout: 3000 });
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
