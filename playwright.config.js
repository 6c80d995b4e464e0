import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/findChromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/exportPreview.js',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testIgnore: 'screenshots.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.spec.js', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    reducedMotion: 'reduce',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
