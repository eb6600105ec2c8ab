import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { memoryStorage } from '../support/memory/storage.js';
import { currentRoute, fire, goTo, openApp, settle, shows, t, tap, type } from './support/app.js';
import { sampleFarms } from './support/sample.js';

let sample;

beforeEach(async () => {
  sample = await sampleFarms();
});

/** Renames the farm on a phone whose storage answers only when the function that this gives is called. */
async function startSlowSave() {
  const storage = memoryStorage();
  await openApp(sample.server, sample.owner.account, { storage });
  await goTo('FarmHome', { farmId: sample.north.id });
  await goTo('FarmEditor', { farmId: sample.north.id });
  await type(t('farms.name'), 'Old Grove');

  let answer;
  const { setItem } = storage;
  jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce((...item) =>
      new Promise((resolve) => (answer = resolve)).then(() => setItem(...item)),
    );
  await settle(() => void fireEvent.press(screen.getByLabelText(t('common.save'))));
  return () => settle(answer);
}

test('a slow save shows that it is busy, and the covered screen returns up to date', async () => {
  const finishSave = await startSlowSave();
  await waitFor(() => expect(screen.getByLabelText(t('common.save'))).toBeBusy());
  await finishSave();
  expect(currentRoute()).toBe('FarmHome');
  expect(shows('Old Grove')).toBe(true);
});

test('a save that ends after its form was left closes no other screen', async () => {
  const finishSave = await startSlowSave();
  await tap(t('common.back'));
  await tap(t('common.discard'));
  await finishSave();
  expect(currentRoute()).toBe('FarmHome');
});

test('a touch that only scrolls opens no palm, and the next tap opens its own', async () => {
  await openApp(sample.server, sample.owner.account);
  await goTo('PalmList', { farmId: sample.north.id });
  const title = (number) => new RegExp(`${t('palms.numbered', { number })}$`);
  await fire(screen.getByText(title(2)), 'touchStart');
  expect(shows(t('palms.onMap'))).toBe(false);

  await fire(screen.getByText(title(3)), 'press');
  expect(screen.getByRole('heading', { name: title(3) })).toBeOnTheScreen();
  await tap(t('palms.next'));
  expect(screen.getByRole('heading', { name: title(4) })).toBeOnTheScreen();
});
