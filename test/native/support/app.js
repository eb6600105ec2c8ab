import { setImmediate } from 'node:timers/promises';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import App from '../../../App.js';
import ar from '../../../src/i18n/ar/index.js';
import { createWords } from '../../../src/i18n/createWords.js';
import en from '../../../src/i18n/en/index.js';
import { chooseLanguage } from '../../../src/i18n/languageChoice.js';
import ur from '../../../src/i18n/ur/index.js';
import ScreenGuard from '../../../src/navigation/ScreenGuard';
import { createServices } from '../../../src/services/createServices.js';
import { openDisk } from '../../../src/store/disk.js';
import { toPlainText } from '../../../domain/text.js';
import { newId } from '../../support/headlessPhone.js';
import { memoryStorage } from '../../support/memory/storage.js';

export const wordsIn = (language) => createWords(language, { en, ar, ur }[language]);

export const { t, format } = wordsIn('en');

/** Runs an action, and lets all that it sets off come to rest. */
export const settle = (action) =>
  act(async () => {
    await action?.();
    await setImmediate();
  });

/** The real app on a new phone, signed in to an `account` if one is given. */
export async function openApp(server, account, { language = 'en', ...handedIn } = {}) {
  const services = createServices({
    backend: { call: async () => {}, ...server.backend },
    clock: server.clock,
    storage: memoryStorage(),
    newId,
    MapCanvas: () => null,
    ...handedIn,
  });
  if (account) await openDisk(services.storage, 'phone').save('session', account);
  chooseLanguage(language);
  render(<App services={services} />);
  await settle();
  await settle();
}

const topScreen = () => screen.UNSAFE_getAllByType(ScreenGuard).at(-1).props;

export const currentRoute = () => topScreen().route.name;

export const goTo = (name, params) => settle(() => topScreen().navigation.navigate(name, params));

export const goBack = () => settle(() => topScreen().navigation.goBack());

/** Android's text carries direction marks, which nobody sees. */
export const shows = (text) =>
  screen.queryAllByText(toPlainText(text), { normalizer: toPlainText }).length > 0;

export const fire = (element, event, ...details) =>
  settle(() => fireEvent(element, event, ...details));

export const tap = (label) => fire(screen.getAllByLabelText(label).at(-1), 'press');

export const type = (label, text) => fire(screen.getByLabelText(label), 'changeText', text);

export const openSheets = () => screen.UNSAFE_queryAllByType(Modal);

/** As on Android, where an open sheet takes the press and the app behind it hears nothing. */
export const pressAndroidBack = () =>
  settle(() => {
    const sheet = openSheets().at(-1);
    if (sheet) sheet.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
