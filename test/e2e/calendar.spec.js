import { dateOf } from '../../domain/days.js';
import { expect, setAirplaneMode, test } from './support/fixtures.js';
import { standInForOtherApps } from './support/otherApps.js';
import { atFarmHome, deskWithFarm } from './support/user.js';

async function offlineCalendar(openPhone, day, region = 'SA') {
  const user = await atFarmHome(openPhone, (await deskWithFarm(20, { region })).desk);
  await user.untilSynced();
  await setAirplaneMode(user.page, true);
  await user.page.clock.setFixedTime(dateOf(day));
  const handedOver = await standInForOtherApps(user.page);
  await user.shows('North Grove').tap();
  await user.text('calendar.title').tap();
  return { ...user, handedOver };
}

test('on New Year’s Eve the period runs into January, and the whole year is a tap away', async ({
  openPhone,
}) => {
  const user = await offlineCalendar(openPhone, '2027-12-31');
  await expect(user.shows('7 Dec – 14 Jan')).toBeVisible();
  await user.sees('common.daysLeft', { count: 15 });
  await user.sees('calendar.next', { name: 'Al-Shabat' });
  await expect(user.shows('Watch for the first male spathes')).toBeVisible();

  await user.tap('calendar.wholeYear');
  await user.page.getByRole('button', { name: /Al-‘Aqarib.*40 days/ }).tap();
  await expect(user.shows('Pollinate as the spathes open')).toBeVisible();
});

test('the regional calendar opens on the farm’s country, and keeps campaigns apart from rules', async ({
  openPhone,
}) => {
  const user = await offlineCalendar(openPhone, '2027-08-10', 'IQ');
  const under = (standing) => user.heading(`calendar.standings.${standing}`).locator('../..');
  await user.radio('calendar.pages.regional').tap();
  await expect(user.picker('calendar.country')).toHaveValue('IQ');
  await user.sees('calendar.nothingOfficial');
  await expect(under('oneYear')).toContainText(/In 2021.*Plant Protection Directorate/);

  await user.tap('common.nextMonth');
  await expect(under('official')).toContainText(/export season.*Ministry.*reported by the press/);
  await user.tap('calendar.openSource', { name: 'Ministry of Agriculture' });
  expect(await user.handedOver()).toEqual([{ link: expect.stringMatching(/\/a\/2978529$/) }]);

  await user.picker('calendar.country').selectOption('MA');
  await expect(under('practice')).toContainText('not issued advice');
});
