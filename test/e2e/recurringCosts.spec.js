import { addExpense } from '../../domain/changes/booksChanges.js';
import { newId } from '../support/headlessPhone.js';
import { lapse } from '../support/lapse.js';
import { atFinance, rowWith, saveForm } from './support/books.js';
import { expect, test } from './support/fixtures.js';

const lastYear = new Date().getFullYear() - 1;

const lastYearsRent = (farmId) =>
  addExpense(farmId, {
    id: newId(),
    category: 'rent',
    amount: 500,
    recurring: 'monthly',
    date: `${lastYear}-01-31`,
    endsOn: `${lastYear}-12-31`,
  });

test('a recurring cost takes a new price, is stopped, and is deleted with Undo', async ({
  openPhone,
}) => {
  const user = await atFinance(openPhone);
  await user.radio('common.periods.lastYear').tap();
  await user.tap('finance.addExpense');
  await user.picker('finance.category').selectOption('rent');
  await user.radio('finance.recurrences.monthly').tap();
  await saveForm(user, {
    'common.amount': '500',
    'finance.recurring.firstDay': `${lastYear}-01-31`,
  });
  await rowWith(user, 'Rent and fees', 'SAR 6,000').tap();

  await rowWith(user, '31 Dec').tap();
  await user.tap('finance.recurring.newPrice');
  await saveForm(user, { 'common.from': `${lastYear}-03-01`, 'common.amount': '600' });
  await user.text('finance.recurring.stop').tap();
  await saveForm(user, { 'finance.recurring.lastDay': `${lastYear}-04-15` });
  await rowWith(user, '31 Mar', 'SAR 600').tap();
  await user.tap('common.delete');
  await expect(user.page.getByRole('dialog')).toContainText(/every payment.+SAR\s1,600/);
  await user.tap('common.delete');
  await user.sees('finance.emptyTitle');
  await user.tap('common.undo');
  await user.back();
  await expect(rowWith(user, 'Net profit')).toContainText('−1,600');
});

async function atRent(openPhone) {
  const user = await atFinance(openPhone, lastYearsRent);
  await user.radio('common.periods.lastYear').tap();
  await user.text('finance.recurring.title').tap();
  await rowWith(user, 'Rent and fees', 'Monthly').tap();
  return user;
}

test('an edit that rewrites past payments shows both sums first', async ({ openPhone }) => {
  const user = await atRent(openPhone);
  const warning = user.page.getByText('paid so far');
  await user.radio('finance.recurrences.none').tap();
  await expect(warning).toContainText(/SAR\s6,000.+SAR\s500/);
  await user.radio('finance.recurrences.monthly').tap();
  await expect(warning).toBeHidden();
  await user.radio('finance.asset').tap();
  await expect(warning).toContainText(/SAR\s6,000.+to assets/);
  await user.page.setViewportSize({ width: 360, height: 450 });
  await user.field('common.amount').fill('600');
  await expect(warning).toBeInViewport({ ratio: 1 });
  await expect(warning).toContainText(/SAR\s6,000.+SAR\s7,200/);

  await user.tap('finance.recurring.newPrice');
  await user.field('common.from').fill(`${lastYear}-07-01`);
  await user.field('common.amount').fill('1000');
  await expect(warning.last()).toContainText(/SAR\s6,000.+SAR\s9,000/);
  await user.tap('common.save');
  await user.tap('finance.recurring.newPrice');
  await saveForm(user, { 'common.from': `${lastYear}-07-01`, 'common.amount': '5' });
  await user.sees('problems.priceDayTaken');
});

test('an amount typed before New price becomes that price, whose deletion shows both sums', async ({
  openPhone,
}) => {
  const user = await atRent(openPhone);
  await user.field('common.amount').fill('1000');
  await user.tap('finance.recurring.newPrice');
  await user.heading('finance.recurring.newPrice').waitFor();
  await user.back();
  await user.tap('finance.recurring.newPrice');
  await saveForm(user, { 'common.from': `${lastYear}-07-01` });
  await rowWith(user, '1 Jul', 'SAR 1,000').tap();
  await user.heading('finance.recurring.newPrice').waitFor();
  await user.tap('common.delete');
  await expect(user.page.getByRole('dialog')).toContainText(/SAR\s9,000.+SAR\s6,000/);
  await user.tap('common.cancel');
  await user.back();
  await expect(user.field('common.amount')).toHaveValue('500');
  await user.tap('common.save');
  await user.heading('finance.recurring.title').waitFor();
  await user.back();
  await expect(rowWith(user, 'Net profit')).toContainText('−9,000');
});

test('after a lapse a recurring cost and the water plan can only be read', async ({
  openPhone,
}) => {
  const user = await atFinance(openPhone, lastYearsRent);
  await lapse(user.desk);
  await user.syncNow();
  await user.text('finance.recurring.title').tap();
  await rowWith(user, 'Rent and fees').tap();
  await expect(user.field('common.amount')).toHaveValue('500');
  await expect(user.button('finance.recurring.newPrice')).toBeHidden();
  const stop = user.page.getByRole('checkbox');
  await stop.tap({ force: true });
  await expect(stop).toBeChecked();

  await user.page.reload();
  await user.shows('North Grove').tap();
  await user.text('water.title').tap();
  await user.sees('water.estimate');
  await expect(user.picker('water.soil')).toBeHidden();
});

test('a cost saved as paid once forgets the day that it stopped', async ({ openPhone }) => {
  const user = await atFinance(openPhone, lastYearsRent);
  await user.radio('common.periods.lastYear').tap();
  await rowWith(user, 'Rent and fees').tap();
  await rowWith(user, 'Jan').tap();
  await user.radio('finance.recurrences.none').tap();
  await user.tap('common.save');
  await rowWith(user, 'Jan').tap();
  await user.radio('finance.recurrences.monthly').tap();
  await user.sees('finance.recurring.hint');
  await expect(user.field('finance.recurring.lastDay')).toBeHidden();
});
