import DateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { AccessibilityInfo, NativeModules, Platform } from 'react-native';
import { dateOf } from '../../domain/days.js';
import { selectPerson } from '../../src/store/teamSelectors.js';
import { fire, format, goTo, openApp, openSheets, shows, t, tap } from './support/app.js';
import { testOn } from './support/platforms.js';
import { sampleFarms } from './support/sample.js';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => {
  const renderAsync = async () => ({ saveAsync: async () => ({ base64: 'c21hbGw=' }) });
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ resize: () => ({ renderAsync }) }) },
  };
});

let sample;

beforeAll(async () => {
  sample = await sampleFarms();
});

async function openForm(name, params, services) {
  await openApp(sample.server, sample.owner.account, services);
  await goTo(name, params);
}

const newDocument = (services) =>
  openForm('DocumentEditor', { memberId: sample.worker.memberId }, services);

async function tapDone() {
  await tap(t('common.done'));
  await fire(openSheets().at(-1), 'dismiss');
}

const turnCalendarTo = (day) =>
  fire(screen.UNSAFE_getByType(DateTimePicker).children[0], 'change', {
    nativeEvent: { timestamp: dateOf(day).getTime() },
  });

/** Sends what Android's dialog or iOS's wheel sends when it comes to rest on an option. */
function restOn(value) {
  const picker = screen.UNSAFE_getAllByType(Picker)[0];
  const index = picker.props.children.findIndex((item) => item.props.value === value);
  const native = picker.find(({ type, props }) => typeof type === 'string' && props.items);
  return Platform.OS === 'android'
    ? fire(native, 'select', { nativeEvent: { position: index } })
    : fire(native, 'change', { nativeEvent: { newValue: value, newIndex: index } });
}

test("the phone's date picker sets a day", async () => {
  await newDocument();
  const day = '2031-12-31';
  if (Platform.OS === 'android') {
    const timestamp = dateOf(day).getTime();
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    await tap(t('documents.expiresOn'));
  } else {
    await tap(t('documents.expiresOn'));
    await turnCalendarTo('2031-03-01');
    await turnCalendarTo(day);
    await tapDone();
  }
  expect(screen.getByLabelText(t('documents.expiresOn'))).toHaveAccessibilityValue({
    text: format.day(day),
  });

  await tap(t('common.save'));
  const phone = await sample.secondPhone();
  const { documents } = selectPerson(phone.state(), sample.worker.memberId);
  expect(documents.map(({ expiresOn }) => expiresOn)).toContain(day);
});

testOn('ios', 'today can be chosen, though the calendar reports no tap on it', async () => {
  await newDocument();
  await tap(t('documents.expiresOn'));
  await tapDone();
  expect(shows(format.shortDay(sample.day(0)))).toBe(true);
});

test('a picker asks about the currency that was chosen, not those passed on the way', async () => {
  await openForm('FarmEditor', { farmId: sample.north.id });
  if (Platform.OS === 'android') await restOn('MAD');
  else {
    await tap(t('farms.currency'));
    await restOn('EGP');
    await restOn('MAD');
    expect(openSheets()).toHaveLength(1);
    await tapDone();
  }
  expect(shows(t('farms.currencyTitle', { to: 'MAD' }))).toBe(true);

  await tap(t('farms.currencyConfirm'));
  expect(shows(`${t('currencies.MAD')} · MAD`)).toBe(true);
});

test('a denied camera offers the gallery', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///passport.heic', width: 4000, height: 3000 }],
  });
  await newDocument({ mediaStore: { save: async (uri) => uri, get: async (path) => path } });

  await tap(t('photo.camera'));
  expect(shows(t('problems.cameraDenied'))).toBe(true);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  await tap(t('photo.gallery'));
  expect(screen.getByLabelText(t('photo.enlarge'))).toBeOnTheScreen();
});

test('with no MediaStore a form offers no photo', async () => {
  await newDocument();
  expect(screen.queryByLabelText(t('photo.camera'))).toBeNull();
});

test('a screen reader hears why a form was not saved', async () => {
  await newDocument();
  await tap(t('common.save'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    t('problems.checkFields'),
  );
});
