import { screen } from '@testing-library/react-native';
import ar from '../../src/i18n/locales/ar.json';
import { createFakeServices } from '../fakes/createFakeServices';
import { restartApp } from '../renderApp';
import { renderLedger } from '../renderLedger';
import { pressButton, selectOption, selectTab } from '../userActions';

async function chooseLanguage(languageName: string) {
  const { services } = await renderLedger();
  await selectTab('Settings');
  await pressButton('Language, English');
  await selectOption(languageName);
  return services;
}

test('choosing Arabic translates the texts at once', async () => {
  await chooseLanguage('العربية');

  await pressButton(ar.restart.cancel);

  expect(screen.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
});

test('the restart prompt closes the database and restarts the app', async () => {
  const { databaseDriver, layoutDirection } = await chooseLanguage('العربية');

  await pressButton(ar.restart.confirm);

  expect(databaseDriver.getOpenConnectionCount()).toBe(0);
  expect(layoutDirection.restartCount).toBe(1);
});

test('after the restart, the layout is right-to-left in the Arabic font', async () => {
  const services = await chooseLanguage('العربية');

  await restartApp(services);

  expect(services.layoutDirection.isRightToLeft).toBe(true);
  expect(screen.getByText(ar.customerList.emptyTitle)).toHaveStyle({
    writingDirection: 'rtl',
    fontFamily: 'IBMPlexSansArabic-Bold',
  });
});

test('a language of the same direction needs no restart', async () => {
  await chooseLanguage('Deutsch');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  expect(screen.queryByText(/neu starten/i)).toBeNull();
});

test('choosing English on an Arabic phone restores the left-to-right layout', async () => {
  const services = createFakeServices({
    isRightToLeft: true,
    deviceLocale: { languageCodes: ['ar'], regionCode: 'SA' },
  });
  await renderLedger({ services });
  await selectTab('الإعدادات');
  await pressButton(/العربية$/);
  await selectOption('English');

  await restartApp(services);

  expect(screen.getByText('No customers yet')).toHaveStyle({
    writingDirection: 'ltr',
  });
});
