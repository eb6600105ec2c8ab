import { rowWith, saveForm } from '../support/books.js';
import { setAirplaneMode } from '../support/fixtures.js';
import { inspect } from '../support/inspect.js';
import { freshSample } from '../support/sample.js';
import { tour } from '../support/tour.js';
import { atFarmHome, deskWithFarm } from '../support/user.js';

/** Gives `look(name, control)`, which taps the control and inspects what then shows. */
const lookerFor = (user) => async (name, control) => {
  await control.tap();
  await inspect(user.page, name);
};

tour('production and finance', async ({ openPhone, language }) => {
  const user = await atFarmHome(openPhone, (await freshSample()).owner, { language });
  const look = lookerFor(user);
  const row = (key) => rowWith(user, user.t(key));
  async function scrollTo(name, part) {
    await part.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await inspect(user.page, name);
  }
  await user.untilSynced();
  await look('production', user.text('production.title'));
  await scrollTo('production-shares', user.text('production.grades.reject'));
  for (const name of ['forecast', 'records', 'sales'])
    await look(`production-${name}`, user.radio(`production.pages.${name}`));
  await look('sale-editor', rowWith(user, '×'));
  await user.back();
  await user.back();

  await look('finance', user.text('finance.title'));
  await look('finance-last-year', user.radio('common.periods.lastYear'));
  await scrollTo('finance-chart', user.button('finance.chart.month'));
  await look('finance-months', user.button('finance.chart.month'));
  await look('entries', user.page.getByRole('dialog').getByRole('button').nth(10));
  await user.back();
  await scrollTo('finance-holdings', row('finance.palmValue'));
  await look('recurring-costs', row('finance.recurring.title'));
  await look('recurring-editor', row('finance.categories.energy'));
  await scrollTo('recurring-stop', user.text('finance.recurring.stop'));
  await look('recurring-delete', user.button('common.delete'));
  await user.tap('common.cancel');
  await look('recurring-warning', user.radio('finance.asset'));
  await user.radio('finance.expense').tap();
  await look('price-editor', user.button('finance.recurring.newPrice'));
  for (let depth = 3; depth > 0; depth -= 1) await user.back();
  await look('profit-report', row('finance.report.title'));
  await look('report-farms', user.button('finance.report.farms', { chosen: 2, total: 2 }));
});

tour('a first harvest and empty books, offline', async ({ openPhone, language }) => {
  const user = await atFarmHome(openPhone, (await deskWithFarm()).desk, { language });
  const look = lookerFor(user);
  await setAirplaneMode(user.page, true);
  await look('finance-empty', user.text('finance.title'));
  await user.tap('finance.addExpense');
  await look('expense-editor', user.button('common.save'));
  await user.back();
  await user.back();

  await look('production-empty', user.text('production.title'));
  await look('forecast-empty', user.radio('production.pages.forecast'));
  await look('harvest-editor', user.button('production.log'));
  await saveForm(user, { 'selector.numbers': '1-3', 'production.weight': '1,500' });
  await inspect(user.page, 'harvest-queried');
  await saveForm(user, { 'production.weight': '100' });
  await user.tap('production.log');
  await user.field('common.date').fill('2025-09-20');
  await inspect(user.page, 'harvest-backdated');
  await user.back();
  await user.tap('common.discard');
  await look('production-first', user.radio('production.pages.seasons'));
  await user.back();
  await user.field('home.search').fill('1');
  await look('palm-harvests', user.text('palms.numbered', { number: '1' }));
  await look('share-editor', rowWith(user, '33.34'));
});
