import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { inProject } from '../../dev/stack/paths.js';
import { exportApp } from '../support/exportApp.js';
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
