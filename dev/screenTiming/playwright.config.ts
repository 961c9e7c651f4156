import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import baseConfig from '../../playwright.config';

const PROJECT_DIRECTORY = join(__dirname, '../..');

export default defineConfig({
  ...baseConfig,
  testDir: __dirname,
  outputDir: join(PROJECT_DIRECTORY, 'test-results'),
  webServer: {
    ...baseConfig.webServer,
    command: 'npm run dev -- --no-dev',
    cwd: PROJECT_DIRECTORY,
  },
});
