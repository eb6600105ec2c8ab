import { format } from 'node:util';
import { NativeModules } from 'react-native';

// Each library's own stand-in for its native side.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
])
  NativeModules[name] = { open: jest.fn() };

// The server in memory is handed in, so Firebase need not be compiled.
jest.mock('../../../src/services/backend.js', () => ({ createBackend() {} }));

// Hermes has none of these, so a library that leans on one must fail here too.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
])
  delete Intl[name];

let complaints;

beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
});

afterEach(() => expect([...new Set(complaints)]).toEqual([]));
