import { setOnPalms } from '../../domain/changes/palmChanges.js';
import { logHarvest } from '../../domain/changes/harvestChanges.js';
import { newId } from '../support/headlessPhone.js';
import { logOn, palmsNumbered } from '../support/work.js';
import { rowWith, saveForm } from './support/books.js';
import { expect, test } from './support/fixtures.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

test('"Need care" opens every palm that it counts, and hands them to a bulk update', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  for (const [health, numbers] of Object.entries({ watch: '1-3', sick: '8-9' })) {
    const palms = palmsNumbered(desk, farmId, numbers);
    await desk.write(setOnPalms(farmId, desk.grove(farmId), palms, { health }).changes);
  }
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  await user.text('home.needCare').tap();
  await user.sees('common.palmCount', { count: 5 });

  await user.tap('bulk.title');
  await expect(user.field('selector.numbers')).toHaveValue('1–3, 8–9');
  await user.radio('palms.healths.healthy').tap();
  await user.radio('bulk.subjects.age').tap();
  await expect(user.page.getByText(/leaves out.+Health/)).toBeInViewport();
});

test('a new search starts at its first palm', async ({ openPhone }) => {
  const user = await atFarmHome(openPhone, (await deskWithFarm()).desk);
  await user.field('home.search').fill('healthy');
  await user.text('palms.numbered', { number: 12 }).scrollIntoViewIfNeeded();
  await user.field('home.search').fill('unknown');
  await expect(user.text('palms.numbered', { number: 1 })).toBeInViewport();
});

test('the work log shows every type again once the chosen one has gone', async ({ openPhone }) => {
  const { desk, farmId } = await deskWithFarm();
  for (const type of ['pruning', 'bagging']) await logOn(desk, farmId, '1-5', { type });
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  await user.text('work.title').tap();
  await user.radio('work.types.bagging').tap();
  await rowWith(user, user.t('work.types.bagging')).tap();
  await user.tap('work.delete.allPalms', { count: 5 });
  await expect(rowWith(user, 'Pruning')).toBeVisible();
});

test('a filter on an earlier year does not hide a harvest just logged', async ({ openPhone }) => {
  const { desk, farmId } = await deskWithFarm();
  const harvest = { loggedAt: 0, palms: palmsNumbered(desk, farmId, 1), kg: 50, grade: 'A' };
  for (const date of ['2024-08-01', '2025-08-01'])
    await desk.write(logHarvest(farmId, { ...harvest, id: newId(), date }).changes);
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  await user.text('production.title').tap();
  await user.radio('production.pages.records').tap();
  await user.page.getByRole('radio', { name: '2024' }).tap();
  await user.tap('production.log');
  await saveForm(user, { 'selector.numbers': '7', 'production.weight': '20' });
  await expect(rowWith(user, '20 kg')).toBeVisible();
});
