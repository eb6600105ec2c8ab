import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TOOLING = ['**/dev/**', '**/test/**', '**/bench/**', 'maplibre-gl'];
const REACT = ['react', 'react-*', 'expo', 'expo-*', '**/components/**', '**/screens/**'];
const FIREBASE = ['firebase', 'firebase-*'];

// Node and browsers have these, so no test would miss them.
const NOT_IN_HERMES = [
  'toSorted',
  'formatToParts',
  'formatRange',
  'Array.fromAsync',
  'Map.groupBy',
  'Object.groupBy',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
].map((name) => {
  const [property, object] = name.split('.').reverse();
  return { ...(object && { object }), property, message: "A phone's engine, Hermes, lacks it." };
});

const forbidImports = (files, ...groups) => ({
  files,
  rules: {
    'no-console': 'error',
    'no-restricted-imports': ['error', { patterns: [TOOLING, ...groups].flat() }],
  },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'android/', 'ios/']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'prefer-const': 'error' },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },

  // Imports point one way: screens → store → domain, sync → store, functions → domain.
  forbidImports(['src/**', 'App.js', 'index.js'], ['../**/functions/**']),
  forbidImports(['src/{screens,components,hooks}/**'], FIREBASE, [
    '**/services/**',
    '**/sync/*.js',
  ]),
  forbidImports(['src/store/**'], REACT, FIREBASE, ['**/services/**', '**/sync/**']),
  forbidImports(['src/sync/**'], REACT, FIREBASE),
  forbidImports(['domain/**'], REACT, FIREBASE, ['**/src/**', '**/functions/**']),
  forbidImports(['functions/**'], REACT, ['**/src/**']),

  {
    files: ['src/**', 'domain/**'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['src/**'],
    ignores: ['src/constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in src/constants/theme.js.',
        },
      ],
    },
  },
]);
