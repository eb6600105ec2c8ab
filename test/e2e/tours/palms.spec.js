import { setOnPalms } from '../../../domain/changes/palmChanges.js';
import { logOn, palmsNumbered } from '../../support/work.js';
import { expect, setAirplaneMode } from '../support/fixtures.js';
import { inspect } from '../support/inspect.js';
import { openPalm } from '../support/palms.js';
import { tour } from '../support/tour.js';
import { atFarmHome, deskWithFarm } from '../support/user.js';

tour('palms and work', async ({ openPhone, language }) => {
  const { desk, farmId } = await deskWithFarm(84);
  const set = (numbers, fields) =>
    desk.write(
      setOnPalms(farmId, desk.grove(farmId), palmsNumbered(desk, farmId, numbers), fields).changes,
    );
  await set('1-60', { variety: 'khalas', plantedOn: '2014-03-01' });
  await set('3, 17, 40', { health: 'watch' });
  await set('4', { health: 'dead' });
  await logOn(desk, farmId, '1-84', { type: 'weevilInspection', date: '2025-11-20' });
  await logOn(desk, farmId, '1-5, 12-14', { loggedAt: 1 });
  await desk.sync();

  const user = await atFarmHome(openPhone, desk, { language });
  const { page } = user;
  await setAirplaneMode(page, true);
  await user.text('palms.title').tap();
  await inspect(page, 'palm-list');
  await user.tap('bulk.title');
  await user.field('selector.numbers').fill('1-20, 80-90');
  await user.radio('bulk.subjects.health').tap();
  await user.tap('bulk.setOn', { count: 25, field: user.t('bulk.fields.health') });
  await expect(page.getByRole('alert').first()).toBeInViewport();
  await inspect(page, 'bulk-update');
  await user.back();
  await user.tap('common.discard');
  await user.back();
  await user.field('home.search').fill('999');
  await inspect(page, 'search-empty');

  await openPalm(user, 2);
  await user.tap('common.edit');
  await inspect(page, 'palm-editor');
  await user.back();
  await user.tap('work.log');
  await user.picker('work.type').selectOption('bunchTying');
  await inspect(page, 'work-editor');
  await user.tap('common.save');
  await user.sees('common.undo');
  await inspect(page, 'palm');
  await user.text('work.types.pruning').tap();
  await inspect(page, 'work-delete');
  await user.tap('work.delete.thisPalm', { number: 2 });
  await user.button('common.undo').tap({ trial: true });
  await inspect(page, 'work-deleted');
  await user.back();
  await user.tap('common.clear');
  await user.text('work.title').tap();
  await user.radio('common.periods.custom').tap();
  await inspect(page, 'work-log');
  await user.radio('common.periods.allTime').tap();
  await page.getByRole('button', { name: user.t('work.types.pruning') }).tap();
  await user.tap('work.correct');
  await user.field('selector.numbers').fill('1-3');
  await inspect(page, 'work-correct');
});
