import path from 'node:path';
import { COLOR } from './src/constants/theme.js';
import { LANGUAGES } from './src/i18n/languages.js';
import { APP_NAME, PURPOSES } from './src/i18n/systemTexts.js';

// Whole paths, because the dev entry reuses this from another folder.
const file = (name) => path.join(import.meta.dirname, name);

const APP_ID = 'app.sinwan';

// Expo's template and modules declare these. WRITE_EXTERNAL_STORAGE stays: up to Android 9, the
// camera needs it.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const languages = Object.keys(LANGUAGES);

const purposesIn = (language) =>
  Object.fromEntries(Object.entries(PURPOSES).map(([key, texts]) => [key, texts[language]]));

const textsIn = (language) => ({
  ios: { CFBundleDisplayName: APP_NAME[language], ...purposesIn(language) },
  android: { app_name: APP_NAME[language] },
});

export default {
  name: APP_NAME.en,
  slug: 'sinwan',
  version: '1.0.0',
  orientation: 'portrait',
  // The app has one look, made for the sun. A phone's dark mode must not darken its pickers.
  userInterfaceStyle: 'light',
  backgroundColor: COLOR.forest,
  locales: Object.fromEntries(languages.map((language) => [language, textsIn(language)])),
  icon: file('assets/icon.png'),
  ios: { bundleIdentifier: APP_ID, infoPlist: purposesIn('en') },
  android: {
    package: APP_ID,
    // A restored backup would repeat an install's sequence numbers, and the server would skip them.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: file('assets/mark.png'), backgroundColor: COLOR.forest },
  },
  web: { favicon: file('assets/favicon.png'), themeColor: COLOR.forest },
  experiments: { reactCompiler: true },
  plugins: [
    [
      'expo-splash-screen',
      { image: file('assets/mark.png'), imageWidth: 240, backgroundColor: COLOR.forest },
    ],
    ['expo-localization', { supportedLocales: languages }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    'expo-image-picker',
    'expo-speech-recognition',
    [file('plugins/withStorageSize.cjs'), 200],
  ],
};
