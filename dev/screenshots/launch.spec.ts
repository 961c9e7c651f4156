import { test } from './fixtures';

test('setup and the empty tabs', async ({ app }) => {
  const { t } = app;
  await app.launch('/');
  await app.capture('setup');
  await app.press(t('setup.submit'));
  await app.capture('setup-field-error', t('errors.nameRequired'));
  await app.press(t('settings.language'));
  await app.capture('setup-languages');
  await app.pressBack();
  await app.press(t('currency.label'));
  await app.capture('setup-currencies');
  await app.fillField(t('currency.search'), 'qqq');
  await app.capture('setup-currencies-no-match');
  await app.closeSheet();
  await app.press(t('setup.fiscalYear'));
  await app.capture('setup-years');
  await app.closeSheet();

  await app.fillField(t('company.name'), 'Atlas Wholesale');
  await app.setFault({ mode: 'delay', pattern: 'keyStore.set' });
  await app.press(t('setup.submit'));
  await app.capture('setup-creating');
  await app.setFault({ mode: 'reject', pattern: 'keyStore.set' });
  await app.capture('setup-failed', t('errors.writeFailed'));
  await app.setFault(null);
  await app.press(t('setup.submit'));

  await app.capture('customers-empty', t('customerList.emptyTitle'));
  await app.press(t('tabs.analysis'), 'tab');
  await app.capture('analysis-empty');
  await app.press(t('tabs.reports'), 'tab');
  await app.capture('reports-empty');
  await app.press(t('tabs.settings'), 'tab');
  await app.press(t('deletedCustomers.title'));
  await app.capture('settings-deleted-customers-empty');
});

test('launch states', async ({ app, page }) => {
  const { t } = app;
  await app.launch('/?demo');
  await app.setFault({ mode: 'delay', pattern: 'keyStore.get' });
  await page.reload();
  await app.capture('launch-opening', t('launch.opening'));
  await app.setFault({ mode: 'reject', pattern: 'keyStore.get' });
  await app.capture('launch-locked', t('recovery.title'));
  await app.press(t('common.tryAgain'));
  await app.capture('launch-still-locked', t('recovery.stillLocked'));
  await app.press(t('recovery.startFresh'));
  await app.capture('launch-start-fresh');

  await app.setFault({ mode: 'reject', pattern: 'prepareDirectories' });
  await page.reload();
  await app.capture('launch-failed', t('launch.failedTitle'));

  await app.setFault({ mode: 'delay', pattern: 'AS searchText' });
  await page.reload();
  await app.capture('customers-loading', 'Atlas Wholesale');
  await app.setFault({ mode: 'reject', pattern: 'AS searchText' });
  await app.capture('customers-load-failed', t('common.loadFailedTitle'));

  await app.setFault({
    mode: 'substitute',
    pattern: '^PRAGMA user_version$',
    result: [{ user_version: 99 }],
  });
  await page.reload();
  await app.capture('launch-newer-version', t('launch.newerVersionTitle'));
});
