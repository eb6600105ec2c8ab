import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { launch } from '../../dev/stack/command.js';
import { inProject } from '../../dev/stack/paths.js';
import { LANGUAGES } from '../../src/i18n/languages.js';
import { words } from '../support/words.js';

const IOS_PURPOSES = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const copy = mkdtempSync(path.join(tmpdir(), 'sinwan-prebuild-'));
const read = (file) => readFileSync(path.resolve(copy, file), 'utf8');
const pairsIn = (text, pattern) =>
  Object.fromEntries([...text.matchAll(pattern)].map(([, key, value]) => [key, value]));
const inCopy = (program, args) =>
  launch(program, args, { cwd: copy, stdout: 'pipe', stderr: 'pipe' });

before(async () => {
  for (const name of ['package.json', 'app.config.js', 'assets', 'plugins', 'src'])
    cpSync(inProject(name), path.join(copy, name), { recursive: true });
  symlinkSync(inProject('node_modules'), path.join(copy, 'node_modules'));
  await inCopy('expo', ['prebuild', '--no-install']);
});

after(() => rmSync(copy, { recursive: true }));

/** The app's manifest and those of its native modules, which Gradle merges. */
async function androidManifests() {
  const { stdout } = await inCopy('expo-modules-autolinking', [
    'search',
    '-p',
    'android',
    '--json',
  ]);
  const modules = Object.values(JSON.parse(stdout))
    .map((module) => path.join(module.path, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return ['android/app/src/main/AndroidManifest.xml', ...modules].map(read).join();
}

test('Android asks only for the permissions that the app uses', async () => {
  const tags = (await androidManifests()).match(/<uses-permission [^>]+>/g);
  const nameOf = (tag) => tag.match(/permission\.(\w+)/)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name));

  assert.deepEqual(asked.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android can mirror, finds a speech recogniser, and makes no backup', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:supportsRtl="true"/);
  assert.match(manifest, /android\.speech\.RecognitionService/);
  assert.match(manifest, /android:allowBackup="false"/);
});

test("Android's storage holds 200 MB", () => {
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
});

test("a phone's dark mode leaves the pickers light", () => {
  assert.match(read('android/app/src/main/res/values/strings.xml'), /interface_style"[^>]*>light</);
  assert.match(read('ios/Sinwan/Info.plist'), /UIUserInterfaceStyle<\/key>\s*<string>Light</);
});

const iosTextsIn = (language) =>
  pairsIn(read(`ios/Sinwan/Supporting/${language}.lproj/InfoPlist.strings`), /(\w+) = "([^"]+)";/g);

test('iOS names only these purposes, in our words and not the stock ones', () => {
  const purposes = pairsIn(
    read('ios/Sinwan/Info.plist'),
    /<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)</g,
  );
  const { CFBundleDisplayName, ...english } = iosTextsIn('en');
  assert.deepEqual(Object.keys(purposes).sort(), IOS_PURPOSES);
  assert.deepEqual(purposes, english);
});

for (const language of Object.keys(LANGUAGES)) {
  test(`the app's name and every purpose are there in ${language}`, () => {
    const name = words(language)('common.appName');
    const { CFBundleDisplayName, ...purposes } = iosTextsIn(language);

    assert.equal(CFBundleDisplayName, name);
    assert.ok(read(`android/app/src/main/res/values-b+${language}/strings.xml`).includes(name));
    assert.deepEqual(Object.keys(purposes).sort(), IOS_PURPOSES);
    for (const text of Object.values(purposes)) assert.ok(text.includes(name), text);
  });
}
