import path from 'node:path';
import { COLOR } from './src/constants/theme.js';

// Whole paths, because the dev entry reuses this from another folder.
const file = (name) => path.join(import.meta.dirname, name);

const APP_ID = 'app.sinwan';

export default {
  name: 'Sinwan',
  slug: 'sinwan',
  version: '1.0.0',
  orientation: 'portrait',
  icon: file('assets/icon.png'),
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // A restored backup would repeat an install's sequence numbers, and the server would skip them.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: file('assets/mark.png'), backgroundColor: COLOR.forest },
  },
  web: { favicon: file('assets/favicon.png'), themeColor: COLOR.forest },
  plugins: [
    [
      'expo-splash-screen',
      { image: file('assets/mark.png'), imageWidth: 240, backgroundColor: COLOR.forest },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ar', 'ur'] }],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Sinwan shows where you stand on your farm.' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Sinwan takes photos of palms, dates, receipts and documents.',
        photosPermission: 'Sinwan attaches the photos that you choose.',
      },
    ],
    [file('plugins/withStorageSize.cjs'), 200],
  ],
};
