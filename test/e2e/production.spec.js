import { crewOnFarm } from '../support/crew.js';
import { harvestsOn } from '../support/harvests.js';
import { rowWith, saveForm } from './support/books.js';
import { expect, setAirplaneMode, test } from './support/fixtures.js';
import { openPalm } from './support/palms.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

async function atNewHarvest(openPhone, options) {
  const { desk, farmId } = await deskWithFarm();
  const user = await atFarmHome(openPhone, desk, options);
  await user.text('production.title').tap();
  await user.tap('production.log');
  const uploaded = (field) => desk.sync().then(() => harvestsOn(desk, farmId).byPalm(field));
  return { user, uploaded };
}

test('check 2: a harvest logged offline shows as pending, and clears once online', async ({
  openPhone,
}) => {
  const { user, uploaded } = await atNewHarvest(openPhone);
  await setAirplaneMode(user.page, true);
  await saveForm(user, { 'selector.numbers': '7', 'production.weight': '20' });
  const row = rowWith(user, '20 kg', 'Grade A');
  await expect(row).toContainText('Pending');

  await setAirplaneMode(user.page, false);
  await expect(row).not.toContainText('Pending', { timeout: 30_000 });
  expect(await uploaded()).toEqual({ 7: [20] });
});

test('a harvest saved while the server never answers survives a restart', async ({ openPhone }) => {
  const { user, uploaded } = await atNewHarvest(openPhone);
  await user.page.route('**/applyOutbox', () => {});
  await saveForm(user, { 'selector.numbers': '7', 'production.weight': '20' });
  const row = rowWith(user, '20 kg', 'Grade A');
  await expect(row).toContainText('Pending');

  await setAirplaneMode(user.page, true);
  await user.page.reload();
  await user.page.unroute('**/applyOutbox');
  await user.shows('North Grove').tap();
  await user.text('production.title').tap();
  await expect(row).toContainText('Pending');
  await setAirplaneMode(user.page, false);
  await user.untilSynced();
  expect(await uploaded()).toEqual({ 7: [20] });
});

test('a doubtful weight is queried, and one in Arabic digits survives being saved again', async ({
  openPhone,
}) => {
  const { user, uploaded } = await atNewHarvest(openPhone, { language: 'ar' });
  await saveForm(user, { 'selector.numbers': '١٢', 'production.weight': '1,500' });
  await user.sees('problems.numberAmbiguous', { small: '1.5', large: '1500' });
  await saveForm(user, { 'production.weight': '1,2,3' });
  await user.sees('problems.numberUnreadable');
  for (const typed of [{ 'production.weight': '٢٠٫٥' }, { 'production.weight': '۲۰.۵' }, {}]) {
    await saveForm(user, typed);
    await rowWith(user, '20.5', user.t('production.grades.A')).tap();
    await expect(user.field('production.weight')).toHaveValue('20.5');
  }
  await expect.poll(uploaded).toEqual({ 12: [20.5] });
});

test("an edit or deletion on a palm's page changes that palm only", async ({ openPhone }) => {
  const { user, uploaded } = await atNewHarvest(openPhone);
  await saveForm(user, { 'selector.numbers': '1-3', 'production.weight': '100' });
  await user.sees('production.lastLogged');
  await user.back();
  await openPalm(user, 1);
  await rowWith(user, '33.34 kg').tap();
  await user.sees('production.thisPalmOnly', { number: '1' });
  await saveForm(user, { 'production.weight': '40' });
  await user.tap('palms.next');
  await rowWith(user, '33.33 kg').tap();
  await user.tap('common.delete');
  await user.sees('production.noneOnPalm');
  await user.tap('common.undo');
  await user.back();
  await user.tap('common.clear');

  await rowWith(user, 'Production', '106.66 kg').tap();
  await user.radio('production.pages.records').tap();
  await rowWith(user, '66.66 kg').tap();
  await saveForm(user, { 'selector.numbers': '1-3', 'production.weight': '50' });
  await user.sees('problems.hasOwnRecord');
  await saveForm(user, { 'selector.numbers': '2-3' });
  await rowWith(user, '50 kg', /2–\W3/).tap();
  await user.tap('common.delete');
  await user.untilSynced();
  expect(await uploaded()).toEqual({ 1: [40] });
});

test('a supervisor logs harvests, corrects only their own, and gets neither sales nor finance', async ({
  openPhone,
}) => {
  const { owner, supervisor, farmId } = await crewOnFarm();
  await harvestsOn(owner, farmId).log(1, 77);
  await owner.sync();
  const user = await atFarmHome(openPhone, supervisor);
  await user.sees('production.title');
  await expect(user.text('finance.title')).toBeHidden();
  await user.text('production.title').tap();
  await user.radio('production.pages.records').tap();
  await expect(user.radio('production.pages.sales')).toBeHidden();

  await user.tap('production.log');
  await user.radio('selector.by.all').tap();
  await user.radio('production.per.each').tap();
  await saveForm(user, { 'production.weight': '12.5' });
  await expect(rowWith(user, '125 kg')).toBeVisible();
  await expect(user.page.getByText('77 kg').last()).toBeVisible();
  await expect(rowWith(user, '77 kg')).toBeHidden();
  await user.untilSynced();
});

test('any year can be chosen from the chart, and the forecast shows its working', async ({
  openPhone,
}) => {
  const { desk, farmId } = await deskWithFarm();
  for (let year = 2015; year <= 2021; year += 1) {
    await harvestsOn(desk, farmId).log('1-10', 100 * (year - 2014), { date: `${year}-09-01` });
  }
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  await user.text('production.title').tap();
  await user.tap('production.earlier');
  await user.radio('production.kgInYear', { kg: 100, year: '2015' }).tap();
  await user.sees('production.byVariety', { year: '2015' });

  await user.radio('production.pages.forecast').tap();
  await expect(user.page.getByText('600 × 20 ÷ 10')).toBeVisible();
  await expect(user.shows('1,200 kg')).toBeVisible();
});

test('a second grade takes the same palms, and their page adds up the year', async ({
  openPhone,
}) => {
  const { user } = await atNewHarvest(openPhone);
  await user.field('selector.numbers').fill('7');
  await user.field('production.weight').fill('4500');
  await user.sees('production.doubtful', { kg: 400 });
  await saveForm(user, { 'production.weight': '45' });
  await user.sees('production.lastLogged');
  await user.tap('production.log');
  await user.text('production.samePalms').tap();
  await user.picker('production.grade').selectOption('B');
  await saveForm(user, { 'production.weight': '20' });
  await user.sees('production.lastLogged');
  await user.back();

  await openPalm(user, 7);
  await expect(user.shows('65 kg')).toBeVisible();
  await rowWith(user, '20 kg', 'Grade B').tap();
  await user.sees('production.thisPalmOnly', { number: '7' });
  await expect(user.field('selector.numbers')).toBeHidden();
});

test("an earlier day's slips keep their day, and Save names it", async ({ openPhone }) => {
  const { user, uploaded } = await atNewHarvest(openPhone);
  await user.field('common.date').fill('2025-08-20');
  for (const number of ['1', '2']) {
    await user.field('selector.numbers').fill(number);
    await user.field('production.weight').fill('45');
    await user.tap('production.saveFor', { day: '20 Aug 2025' });
    await user.tap('production.log');
  }
  await expect.poll(() => uploaded('date')).toEqual({ 1: ['2025-08-20'], 2: ['2025-08-20'] });
});

test('palms dropped by a slip can be put back, but only once', async ({ openPhone }) => {
  const { user, uploaded } = await atNewHarvest(openPhone);
  await saveForm(user, { 'selector.numbers': '1-4', 'production.weight': '100' });
  await user.radio('production.pages.records').tap();
  for (const numbers of ['1-2', '1-4', '1-4']) {
    await rowWith(user, 'Grade', /Palms \W1/).tap();
    await saveForm(user, { 'selector.numbers': numbers, 'production.weight': '100' });
  }
  await user.sees('problems.hasOwnRecord');
  await expect.poll(uploaded).toEqual({ 1: [25], 2: [25], 3: [25], 4: [25] });
});
