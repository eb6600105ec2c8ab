import { tmpdir } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium.js';
import { appUrl, ports } from './test/support/stack.js';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  // One folder a stack, since Playwright empties it as it starts.
  outputDir: path.join(tmpdir(), `sinwan-results-${ports.app}`),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { baseURL: appUrl, launchOptions, actionTimeout: 45_000, screenshot: 'only-on-failure' },
});
