import { newMember } from '../../dev/sample/records.js';
import { addExpense, addSale } from '../../domain/changes/booksChanges.js';
import { deleteFarm, updateFarm } from '../../domain/changes/farmChanges.js';
import { dayOf } from '../../domain/days.js';
import { yearOf } from '../../domain/periods.js';
import { newId } from '../support/headlessPhone.js';
import { atFinance, rowWith, saveForm } from './support/books.js';
import { expect, setAirplaneMode, test } from './support/fixtures.js';
import { givePhoto } from './support/photos.js';

const today = dayOf(Date.now());
const lastYear = yearOf(today) - 1;

const water = (farmId) =>
  addExpense(farmId, { id: newId(), category: 'water', amount: 100.5, date: today });

test('check 9: farms in two currencies have two totals, and each opens its records', async ({
  openPhone,
}) => {
  const user = await atFinance(openPhone, async (_, desk) => {
    const wafraId = await desk.addFarm(4, { name: 'Wafra', currency: 'KWD' });
    return addSale(wafraId, { id: newId(), date: today, kg: 12.5, unitPrice: 1.235 });
  });
  await setAirplaneMode(user.page, true);
  await user.tap('finance.addSale');
  await saveForm(user, { 'production.weight': '0,5', 'finance.unitPrice': '2.01' });
  await expect(rowWith(user, 'Income')).toContainText('SAR 1.01');

  await user.text('finance.report.title').tap();
  const totals = user.page.getByRole('button', { name: 'Total net profit' });
  await expect(totals).toContainText(['SAR 1.01', 'KWD 15.438']);
  await expect(totals).toHaveCount(2);
  await totals.last().tap();
  await expect(rowWith(user, '12.5 kg × 1.235')).toContainText('KWD 15.438');
  await expect(rowWith(user, 'SAR')).toBeHidden();
  await user.back();

  await user.tap('finance.report.farms', { chosen: 2, total: 2 });
  await user.page.getByRole('checkbox', { name: 'Wafra' }).tap();
  await user.tap('finance.report.show');
  await expect(totals).toHaveText([/SAR\s1\.01/]);
});

test('a receipt attached while editing opens after a restart', async ({ openPhone }) => {
  const user = await atFinance(openPhone, water);
  async function openExpense() {
    await rowWith(user, 'Expenses', '100.50').tap();
    await rowWith(user, 'Water').tap();
  }
  await setAirplaneMode(user.page, true);
  await openExpense();
  await givePhoto(user, 'photo.gallery');
  await expect(user.button('photo.enlarge')).toBeVisible();
  await user.tap('common.save');
  await expect(rowWith(user, 'Water')).toContainText('Receipt');

  await user.page.reload();
  await user.shows('North Grove').tap();
  await user.text('finance.title').tap();
  await openExpense();
  await user.tap('photo.enlarge');
  await expect(user.heading('finance.receipt')).toBeVisible();
});

test('an unposted month leads to its payroll, and an asset stays out of net profit', async ({
  openPhone,
}) => {
  const user = await atFinance(openPhone, (farmId) =>
    newMember(newId(), { name: 'Climber', farmIds: [farmId] }),
  );
  await user.text('finance.unposted').tap();
  await user.tap('pay.post', { count: 1 });
  await user.back();
  await expect(user.text('finance.unposted')).toBeHidden();

  await user.tap('finance.addExpense');
  await user.radio('finance.asset').tap();
  await user.picker('finance.category').selectOption('equipment');
  await saveForm(user, { 'common.amount': '60000' });
  await expect(rowWith(user, 'Net profit')).toContainText('−1,500');
  await expect(rowWith(user, 'After assets')).toContainText('−61,500');
  await rowWith(user, 'Payroll', 'SAR').tap();
  await rowWith(user, 'Climber').tap();
  await expect(user.button('pay.add')).toBeVisible();
});

test('a farm is asked for its currency, and changing it converts nothing', async ({
  openPhone,
}) => {
  const user = await atFinance(openPhone, (farmId) => [
    ...water(farmId),
    ...updateFarm(farmId, { currency: null }),
  ]);
  await user.tap('finance.chooseCurrency');
  await user.picker('farms.currency').selectOption('SAR');
  await saveForm(user, { 'farms.palmValue': '800' });
  await expect(rowWith(user, 'Expenses')).toContainText('SAR 100.50');

  await rowWith(user, 'Palm value', 'SAR 16,000').tap();
  await user.picker('farms.currency').selectOption('KWD');
  await user.tap('farms.currencyConfirm');
  await user.tap('common.save');
  await expect(rowWith(user, 'Expenses')).toContainText('KWD 100.500');
});

test('a farm deleted elsewhere leaves an open report, and Back returns to Farms', async ({
  openPhone,
}) => {
  const user = await atFinance(openPhone, water);
  await user.text('finance.report.title').tap();
  await user.desk.write(deleteFarm(user.farmId));
  await user.desk.sync();
  await user.syncNow();
  await user.sees('finance.report.noFarms');
  await user.back();
  await user.sees('farms.emptyTitle');
});

test('a sale outside the period says so, and the arrows reach its year', async ({ openPhone }) => {
  const user = await atFinance(openPhone);
  await user.tap('finance.addSale');
  await saveForm(user, {
    'production.weight': '10',
    'finance.unitPrice': '5',
    'common.date': `${lastYear - 1}-12-20`,
  });
  await user.sees('finance.savedOutside', { day: `20 Dec ${lastYear - 1}` });
  await user.tap('finance.earlier');
  await user.tap('finance.earlier');
  await expect(rowWith(user, 'Income')).toContainText('SAR 50');
});

test('every refused save brings its first error into view', async ({ openPhone }) => {
  const user = await atFinance(openPhone);
  await user.tap('finance.addExpense');
  for (const note of ['first try', 'second try']) {
    await user.field('common.note').scrollIntoViewIfNeeded();
    await expect(user.picker('finance.category')).not.toBeInViewport({ ratio: 1 });
    await saveForm(user, { 'common.note': note });
    await expect(user.picker('finance.category')).toBeInViewport({ ratio: 1 });
  }
});
