import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import baseConfig from '../../playwright.config';
import type { Variant } from './fixtures';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const LARGEST_FONTS = { tableFontSize: 22, companyFontSize: 32 };
const NARROW_VIEWPORT = { width: 320, height: 640 };

const NARROW_LOCALES = ['en-GB', 'ar-SA', 'de-DE', 'ru-RU', 'ja-JP'];

export default defineConfig<Variant>({
  ...baseConfig,
  testDir: __dirname,
  outputDir: join(PROJECT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  workers: 3,
  use: {
    ...baseConfig.use,
    locale: 'en-GB',
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: {
    ...baseConfig.webServer,
    command: 'npm run dev',
    cwd: PROJECT_DIRECTORY,
    reuseExistingServer: true,
  },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'salmon',
      grep: /@main/,
      use: { colorScheme: 'dark', preferences: { accent: 'salmon' } },
    },
    { name: 'green', grep: /@main/, use: { preferences: { accent: 'green' } } },
    { name: 'arabic', grep: /@main/, use: { locale: 'ar-SA' } },
    ...NARROW_LOCALES.map(locale => ({
      name: `narrow-${locale}`,
      use: { locale, viewport: NARROW_VIEWPORT, preferences: LARGEST_FONTS },
    })),
  ],
});
