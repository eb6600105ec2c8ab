import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const SCRIPTS = '\\.[jt]sx?$';

/** Packages that are published as Flow, TypeScript or ES modules only. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@rapideditor',
  'standard-navigation',
  'country-to-currency',
  'nanoid',
  'p-',
  'yocto-queue',
];

function projectFor({ watchPlugins, ...preset }) {
  const [transformer, babel] = preset.transform[SCRIPTS];
  const compile = [transformer, { ...babel, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    ...preset,
    roots: ['<rootDir>/test/native'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
    transform: {
      ...preset.transform,
      [SCRIPTS]: compile,
      '\\.mjs$': compile,
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  };
}

export default { projects: [ios, android].map(projectFor), testTimeout: 120_000 };
