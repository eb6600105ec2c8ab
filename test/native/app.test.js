import { screen } from '@testing-library/react-native';
import { Linking, StyleSheet } from 'react-native';
import { LANGUAGES } from '../../src/i18n/languages.js';
import {
  currentRoute,
  goTo,
  openApp,
  settle,
  shows,
  t,
  tap,
  type,
  wordsIn,
} from './support/app.js';
import { testOn } from './support/platforms.js';
import { sampleFarms } from './support/sample.js';

let sample;

beforeEach(async () => {
  sample = await sampleFarms();
});

const openAsOwner = (options) => openApp(sample.server, sample.owner.account, options);

const directionAt = ({ type: kind, props, parent }) =>
  (typeof kind === 'string' && StyleSheet.flatten(props.style)?.direction) || directionAt(parent);

test('the splash gives way to the first screen', async () => {
  const hideSplash = jest.fn();
  let letStart;
  const becomeSoleInstance = () => new Promise((resolve) => (letStart = resolve));
  await openAsOwner({ hideSplash, becomeSoleInstance });
  expect(hideSplash).not.toHaveBeenCalled();

  await settle(letStart);
  expect(hideSplash).toHaveBeenCalled();
});

test('the direction follows the language, with no restart', async () => {
  await openApp(sample.server, null);
  for (const language of ['ar', 'en', 'ur']) {
    await tap(LANGUAGES[language].name);
    const button = screen.getByLabelText(wordsIn(language).t('signIn.send'));
    expect(directionAt(button)).toBe(language === 'en' ? 'ltr' : 'rtl');
  }
});

test('in Arabic a sheet is mirrored too, and palm numbers are typed left to right', async () => {
  const arabic = wordsIn('ar').t;
  await openAsOwner({ language: 'ar' });
  await goTo('TaskEditor', { farmId: sample.north.id });
  await type(arabic('selector.numbers'), '1-20, 35');
  expect(directionAt(screen.getByLabelText(arabic('selector.numbers')))).toBe('ltr');

  await tap(arabic('common.back'));
  expect(directionAt(screen.getByLabelText(arabic('common.discard')))).toBe('rtl');
});

testOn('android', 'in Arabic a line that starts with a Latin name runs right to left', async () => {
  await openAsOwner({ language: 'ar' });
  expect(screen.getByText('\u200fNorth Grove')).toBeOnTheScreen();
});

test('denied notifications leave tasks and alerts in the app', async () => {
  const notifier = { schedule: jest.fn().mockRejectedValue(new Error('denied')) };
  await openApp(sample.server, sample.worker.account, { notifier });
  expect(notifier.schedule).toHaveBeenCalled();
  expect(shows('Cut the dry fronds')).toBe(true);

  await goTo('Alerts');
  expect(shows(t('alerts.kinds.overdue'))).toBe(true);
});

test('with no Billing the plans say so, and nothing can be bought', async () => {
  await openAsOwner();
  await goTo('Subscription');
  expect(shows(t('problems.billingUnavailable'))).toBe(true);
  expect(screen.queryByLabelText(t('subscription.restore'))).toBeNull();
});

test("a link among the map's credits opens outside the app", async () => {
  const MapCanvas = jest.fn(() => null);
  await openAsOwner({ MapCanvas });
  await goTo('FarmMap', { farmId: sample.north.id });

  const [{ onEvent }] = MapCanvas.mock.lastCall;
  await settle(() => onEvent('link', 'https://example.com/credits'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/credits');
});

test('a crash in one screen offers a way back, and loses neither a save nor typing', async () => {
  const { server, north } = sample;
  const sendBatch = jest.fn().mockRejectedValue(new Error('offline'));
  await openAsOwner({
    backend: { ...server.backend, call: async () => {}, sendBatch },
    MapCanvas() {
      throw new Error('The map broke');
    },
  });
  await goTo('FarmEditor', { farmId: north.id });
  await type(t('farms.name'), 'Old Grove');
  await tap(t('common.save'));
  await goTo('TaskEditor', { farmId: north.id });
  await type(t('tasks.description'), 'Mend the gate');

  // React reports what a boundary has caught.
  console.error.mockImplementationOnce(() => {});
  await goTo('FarmMap', { farmId: north.id });
  expect(shows(t('start.faultTitle'))).toBe(true);

  await tap(t('common.back'));
  expect(currentRoute()).toBe('TaskEditor');
  expect(screen.getByDisplayValue('Mend the gate')).toBeOnTheScreen();

  sendBatch.mockImplementation(server.backend.sendBatch);
  await settle(() => server.clock.advance(30_000));
  expect((await sample.secondPhone()).farm(north.id).name).toBe('Old Grove');
});
