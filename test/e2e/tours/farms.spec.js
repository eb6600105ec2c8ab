import { emulatorPhone } from '../../support/emulatorPhone.js';
import { latestCode, newAddress, setAirplaneMode } from '../support/fixtures.js';
import { inspect } from '../support/inspect.js';
import { tour } from '../support/tour.js';
import { userOf } from '../support/user.js';

tour('sign-in, farms and sync', async ({ openPhone, language }) => {
  const page = await openPhone({ language });
  const user = userOf(page, language);
  const address = newAddress();
  await user.sees('signIn.welcome');
  await inspect(page, 'sign-in');
  await user.field('signIn.address').fill(address);
  await user.tap('signIn.send');
  await user.tap('signIn.verify');
  await inspect(page, 'sign-in-code');
  await user.field('signIn.code').fill(await latestCode(address));
  await user.sees('farms.emptyTitle');
  await inspect(page, 'farms-empty');

  const desk = await emulatorPhone(address);
  await desk.addFarm(84);
  await desk.addFarm(4000, { name: 'مزرعة الواحة الكبرى على طريق العقير القديم', currency: 'EGP' });
  await desk.sync();
  await user.syncNow();
  await setAirplaneMode(page, true);
  await user.tap('farms.create');
  await user.tap('farms.next');
  await user.sees('problems.required');
  await inspect(page, 'farm-new');
  await user.field('farms.name').fill('Wadi');
  await user.tap('farms.next');
  await user.button('farms.next').waitFor({ state: 'detached' });
  await page.reload();
  await user.shows('Wadi').tap();
  await inspect(page, 'farm-home-unmapped');
  await user.back();
  await inspect(page, 'farms');
  await user.badge('sync.pendingCount', { count: 1 }).tap();
  await inspect(page, 'sync');
  await user.tap('common.close');

  await user.shows('North Grove').tap();
  await inspect(page, 'farm-home');
  await user.text('farms.details').tap();
  await inspect(page, 'farm-details');
  await user.tap('farms.delete');
  await inspect(page, 'farm-delete');
});
