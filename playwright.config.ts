import {defineConfig} from '@playwright/test';
import {findChromium} from './test/support/findChromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/buildClients.ts',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'ja-JP',
    // A zone far from Japan's exposes any use of local time.
    timezoneId: 'Pacific/Honolulu',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
});
