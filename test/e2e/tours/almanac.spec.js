import { createFarm } from '../../../domain/changes/farmChanges.js';
import { newId } from '../../support/headlessPhone.js';
import { inspect } from '../support/inspect.js';
import { MAPPING_PHONE, standInForOtherApps } from '../support/otherApps.js';
import { freshSample } from '../support/sample.js';
import { tour } from '../support/tour.js';
import { atFarmHome } from '../support/user.js';

tour('water and tools', async ({ openPhone, language }) => {
  const { owner } = await freshSample();
  await owner.write(createFarm(newId(), { name: 'Ziz Valley', region: 'MA' }));
  const user = await atFarmHome(openPhone, owner, { language });
  const { page } = user;
  await user.text('tools.title').scrollIntoViewIfNeeded();
  await inspect(page, 'tiles');
  await user.text('water.title').tap();
  await user.tap('common.more');
  await inspect(page, 'water');
  await user.text('water.gaps.note').scrollIntoViewIfNeeded();
  await inspect(page, 'water-table');
  await user.tap('common.save');
  await user.text('tools.title').tap();
  await inspect(page, 'tools');
  await user.text('tools.correction.title').tap();
  await inspect(page, 'request');

  await standInForOtherApps(page, { mappingPhone: MAPPING_PHONE, missing: true });
  await user.shows('Ziz Valley').tap();
  await user.text('water.title').tap();
  await inspect(page, 'water-empty');
  await user.back();
  await user.text('tools.title').tap();
  await user.text('tools.mapping.title').tap();
  await user.field('map.place.coordinates').fill('31.43, -4.23');
  await user.tap('tools.chat');
  await inspect(page, 'request-failed');
});

tour('a supervisor’s water and the calendars', async ({ openPhone, language }) => {
  const user = await atFarmHome(openPhone, (await freshSample()).supervisor, { language });
  const { page } = user;
  await user.text('water.title').tap();
  await inspect(page, 'water-supervisor');
  await user.back();
  await user.text('calendar.title').tap();
  await inspect(page, 'calendar');
  await user.tap('calendar.wholeYear');
  await inspect(page, 'calendar-year');
  await user.text('common.now').tap();
  await inspect(page, 'calendar-period');
  await user.tap('common.close');
  await user.back();
  await user.radio('calendar.pages.regional').tap();
  const monthsToJuly = (18 - new Date().getMonth()) % 12;
  for (let step = 0; step < monthsToJuly; step++) await user.tap('common.nextMonth');
  await inspect(page, 'calendar-regional');
  await user.heading('calendar.standings.practice').scrollIntoViewIfNeeded();
  await inspect(page, 'calendar-practice');
});
