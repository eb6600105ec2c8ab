import { updateFarm } from '../../domain/changes/farmChanges.js';
import { expect, test } from './support/fixtures.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

test('a farm is corrected without undoing what another phone did meanwhile', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  const user = await atFarmHome(openPhone, desk);
  await user.text('farms.details').tap();
  await desk.write(updateFarm(farmId, { name: 'Renamed at the desk' }));
  await desk.sync();

  await user.field('farms.palmValue').fill('1,500');
  await user.tap('common.save');
  await user.sees('problems.numberAmbiguous', { large: '1500', small: '1.5' });
  await user.field('farms.palmValue').fill('١٠٠٫٥');
  await user.picker('farms.currency').selectOption('KWD');
  await user.sees('farms.currencyMessage', { from: 'SAR', to: 'KWD' });
  await user.tap('farms.currencyConfirm');
  await user.sees('farms.suggested', { name: 'Saudi riyal · SAR' });
  await user.tap('common.save');
  await user.untilSynced();

  await desk.sync();
  expect(desk.farm(farmId)).toMatchObject({
    name: 'Renamed at the desk',
    palmValue: 100.5,
    currency: 'KWD',
  });
});

test('Back asks before typing is lost', async ({ openPhone }) => {
  const user = await atFarmHome(openPhone, (await deskWithFarm()).desk);
  await user.text('farms.details').tap();
  await user.field('farms.name').fill('Half a na');
  await user.back();
  await user.tap('common.keepEditing');
  await expect(user.field('farms.name')).toHaveValue('Half a na');
  await user.back();
  await user.tap('common.discard');
  await expect(user.shows('North Grove')).toBeVisible();
});

test('a farm deleted on one phone closes on another, which says why', async ({ openPhone }) => {
  const { desk } = await deskWithFarm();
  const first = await atFarmHome(openPhone, desk);
  const second = await atFarmHome(openPhone, desk);
  await first.text('farms.details').tap();
  await first.field('farms.name').fill('Unsaved');
  await first.tap('farms.delete');
  await first.sees('farms.deleteMessage', { palms: '20 palms' });
  await first.tap('farms.delete');
  await first.sees('farms.deleted');
  await first.sees('farms.emptyTitle');
  await first.untilSynced();

  await expect(second.text('farms.gone')).toBeVisible({ timeout: 30_000 });
  await second.sees('farms.emptyTitle');
});
