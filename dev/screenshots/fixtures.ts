import { test as baseTest } from '@playwright/test';
import {
  isRightToLeftLanguage,
  readPreferences,
  type Preferences,
} from '../../src/domain/preferences';
import { createI18n } from '../../src/i18n/createI18n';
import { AppDriver } from './AppDriver';
import { installServiceFaults } from './serviceFaults';

export interface Variant {
  preferences: Partial<Preferences>;
}

export const test = baseTest.extend<Variant & { app: AppDriver }>({
  preferences: [{}, { option: true }],
  app: async ({ page, locale, preferences }, provideFixture, { project }) => {
    const { language } = readPreferences(
      () => undefined,
      [locale?.slice(0, 2) ?? 'en'],
    );
    const storedValues = {
      layoutDirection: isRightToLeftLanguage(language) ? 'rtl' : 'ltr',
      ...Object.fromEntries(
        Object.entries(preferences).map(([name, value]) => [
          `preferences/${name}`,
          String(value),
        ]),
      ),
    };
    await page.addInitScript(values => {
      for (const [name, value] of Object.entries(values)) {
        ['main', 'demo'].forEach(namespace =>
          localStorage.setItem(`${namespace}/${name}`, value),
        );
      }
    }, storedValues);
    await page.addInitScript(installServiceFaults);
    await page.clock.setSystemTime(new Date(2027, 5, 14, 12));
    await provideFixture(
      new AppDriver(page, createI18n(language).t, project.name),
    );
  },
});
