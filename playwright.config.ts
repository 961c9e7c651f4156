import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/preview/findChromium';

const port = process.env.E2E_PORT ?? '8082';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  workers: 1,
  forbidOnly: true,
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'node dev/preview/startPreview.js',
    env: { PORT: port },
    url: baseURL,
    timeout: 120_000,
  },
});
