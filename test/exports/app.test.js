import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { chromium } from '@playwright/test';
import serveFiles from 'serve-handler';
import { urlOf } from '../../dev/stack/addresses.js';
import { listen } from '../../dev/stack/command.js';
import { inProject } from '../../dev/stack/paths.js';
import { launchOptions, newPhoneProfile } from '../support/chromium.js';
import { exportApp } from '../support/exportApp.js';
import { words } from '../support/words.js';
import { isTooling, readBundles } from './bundles.js';

const folder = mkdtempSync(path.join(tmpdir(), 'sinwan-export-'));
let bundles;

before(async () => {
  // The Hermes compiler has no build for Linux on Arm, and bytecode adds no sources.
  await exportApp(inProject(), folder, ['--platform', 'all', '--source-maps', '--no-bytecode']);
  bundles = readBundles(folder);
});

after(() => rmSync(folder, { recursive: true }));

const sourcesUnder = (prefix) =>
  bundles.filter(({ file }) => file.startsWith(prefix)).flatMap(({ sources }) => sources);

for (const platform of ['android', 'ios', 'web']) {
  test(`the production entry exports for ${platform}`, () => {
    const sources = sourcesUnder(`_expo/static/js/${platform}/`);
    assert.ok(sources.includes('/index.js'));
    assert.ok(sources.includes('/App.js'));
  });
}

test('the map that phones show in a web view is Mapbox', () => {
  assert.ok(sourcesUnder('www.bundle/').some((source) => source.includes('/mapbox-gl/')));
});

test('no export holds a dev, test or bench file, or MapLibre', () => {
  assert.deepEqual(sourcesUnder('').filter(isTooling), []);
});

test('built with no settings, the app shows one screen that names them', async (t) => {
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: folder }),
  );
  await listen(server, 0);
  t.after(() => server.close());
  const browser = await chromium.launch(launchOptions);
  t.after(() => browser.close());

  const page = await (await newPhoneProfile(browser)).newPage();
  await page.goto(urlOf(server.address().port));
  await page.getByText(words('en')('start.settingsTitle')).waitFor();
  assert.match(await page.locator('body').innerText(), /EXPO_PUBLIC_FIREBASE_API_KEY/);
});
