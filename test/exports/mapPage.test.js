// On a phone the map is a page of its own, compiled differently from the web app and read from a
// file. This opens that page in Chromium, with a stand-in for the web view's bridge.
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { chromium, expect } from '@playwright/test';

import { inProject } from '../../dev/stack/paths.js';
import { generateGrid } from '../../domain/grid.js';
import { MAP_COLOR } from '../../src/constants/mapTheme.js';
import { packPalms } from '../../src/map/palmMessages.js';
import { viewAt } from '../../src/map/views.js';
import { ZOOM } from '../../src/map/zoom.js';
import { colourAt, stroke } from '../e2e/support/touch.js';
import { launchOptions, newPhoneProfile } from '../support/chromium.js';
import { exportApp } from '../support/exportApp.js';
import { box, polygonOf } from '../support/land.js';

const eventually = (read) => expect.poll(read, { timeout: 30_000 });

/** Of the export's two pages, the one that needs no Mapbox account. */
async function findSamplePage(folder) {
  const read = (name) => readFile(path.join(folder, name), 'utf8');
  for (const name of (await readdir(folder)).filter((file) => file.endsWith('.html'))) {
    const [stylesheet] = (await read(name)).match(/\w+\.css/);
    if ((await read(stylesheet)).includes('maplibregl'))
      return pathToFileURL(path.join(folder, name));
  }
  throw new Error(`No sample map page in ${folder}`);
}

function installBridge(props) {
  const initialProps = { names: ['onEvent'], props };
  window.events = [];
  window.ReactNativeWebView = {
    injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps }),
    postMessage: (message) => window.events.push(JSON.parse(message).data?.args),
  };
}

test('the map page of a phone export draws palms, and reports a drag and a link', async (context) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'sinwan-map-page-'));
  context.after(() => rm(folder, { recursive: true }));
  await exportApp(inProject('dev'), folder, ['--platform', 'android', '--no-bytecode']);
  const browser = await chromium.launch(launchOptions);
  context.after(() => browser.close());

  const palms = generateGrid(polygonOf([box(80, 48)]), 8);
  const page = await (await newPhoneProfile(browser)).newPage();
  const { width, height } = page.viewportSize();
  const centre = [width / 2, height / 2];
  const events = () => page.evaluate(() => window.events);

  await page.addInitScript(installBridge, { view: viewAt(palms[24], ZOOM.palm), label: 'Map' });
  await page.goto((await findSamplePage(path.join(folder, 'www.bundle'))).href);
  await eventually(events).toContainEqual(['ready', null]);

  const drawing = { packed: packPalms(palms), spacingM: 8 };
  await page.evaluate((detail) => window._domRefProxy.run('showPalms', detail), drawing);
  await eventually(() => colourAt(page, centre)).toBe(MAP_COLOR.palm);

  await page.evaluate(() => window._domRefProxy.run('chooseTool', 'palms'));
  await stroke(page, [[centre, centre.map((at) => at + 20)]]);
  await eventually(events).toContainEqual(['palmDrop', expect.objectContaining({ index: 24 })]);

  // The sample imagery's credit has no link, where Mapbox's has several.
  const link = 'about:blank#credits';
  const wasFollowed = await page.evaluate((href) => {
    const credit = Object.assign(document.createElement('a'), { href });
    document.querySelector('[class*=gl-ctrl-bottom]').append(credit);
    return credit.dispatchEvent(new MouseEvent('click', { bubbles: true, cancelable: true }));
  }, link);
  expect(wasFollowed).toBe(false);
  await eventually(events).toContainEqual(['link', link]);
});
