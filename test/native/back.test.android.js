import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  currentRoute,
  goTo,
  openApp,
  openSheets,
  pressAndroidBack,
  shows,
  t,
  tap,
  type,
} from './support/app.js';
import { sampleFarms } from './support/sample.js';

let sample;

beforeAll(async () => {
  sample = await sampleFarms();
});

async function openOnFarm(name) {
  await openApp(sample.server, sample.owner.account);
  await goTo(name, { farmId: sample.north.id });
}

test('Back asks about an unsaved form, and Back again closes only the question', async () => {
  await openOnFarm('TaskEditor');
  await type(t('tasks.description'), 'Mend the gate');

  await pressAndroidBack();
  expect(shows(t('common.unsavedTitle'))).toBe(true);

  await pressAndroidBack();
  expect(openSheets()).toHaveLength(0);
  expect(screen.getByDisplayValue('Mend the gate')).toBeOnTheScreen();

  await pressAndroidBack();
  await tap(t('common.discard'));
  expect(currentRoute()).toBe('Farms');
});

test('Back returns to a search, then clears it, then leaves the farm, and then the app', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp');
  await openOnFarm('FarmHome');
  await type(t('home.search'), '63');
  await goTo('PalmList', { farmId: sample.north.id });

  await pressAndroidBack();
  expect(screen.getByLabelText(t('home.search'))).toHaveDisplayValue('63');
  await pressAndroidBack();
  expect(screen.getByLabelText(t('home.search'))).toHaveDisplayValue('');
  await pressAndroidBack();
  expect(currentRoute()).toBe('Farms');
  expect(exit).not.toHaveBeenCalled();
  await pressAndroidBack();
  expect(exit).toHaveBeenCalled();
});

test('Back goes from the sign-in code to the address', async () => {
  await openApp(sample.server, null, { backend: { requestCode: async () => {} } });
  await type(t('signIn.address'), 'owner@example.com');
  await tap(t('signIn.send'));
  expect(shows(t('signIn.enterCode'))).toBe(true);

  await pressAndroidBack();
  expect(screen.getByLabelText(t('signIn.address'))).toHaveDisplayValue('owner@example.com');
});
