import { readFile } from 'node:fs/promises';
import { test } from './fixtures';

const PASSWORD = 'correct horse';

test.beforeEach(async ({ app }) => {
  await app.launch('/?demo');
  await app.press(app.t('tabs.settings'), 'tab');
});

test('settings @main', async ({ app, locale }) => {
  const { t } = app;
  await app.capture('settings');
  await app.scrollDown(480);
  await app.capture('settings-scrolled');
  await app.press(`${t('settings.company')}, `);
  await app.capture('settings-company-name');
  await app.press(t('common.close'));
  await app.press(t('currency.label'));
  await app.fillField(t('currency.search'), 'USD');
  await app.press('USD', 'radio');
  await app.capture('settings-currency-confirmation');
  await app.closeSheet();
  await app.press(t('about.title'));
  await app.capture('settings-about');
  await app.press(t('about.licenses'));
  await app.capture('settings-licenses');
  await app.press('SQLCipher');
  await app.capture('settings-license-text');
  await app.closeSheet();
  await app.pressBack();
  await app.pressBack();
  await app.press(t('settings.language'));
  await app.press(locale?.startsWith('ar') ? 'English' : 'العربية', 'radio');
  await app.capture('settings-restart-prompt');
});

test('backup and restore', async ({ app, page }) => {
  const { t } = app;
  await app.press(t('backupExport.title'));
  await app.capture('backup-password');
  await app.fillField(t('backupExport.password'), PASSWORD);
  await app.fillField(t('backupExport.passwordRepeat'), PASSWORD);
  await app.setFault({ mode: 'delay', pattern: 'appendBytes' });
  await app.press(t('backupExport.submit'));
  await app.capture('backup-progress');
  await app.setFault(null);
  await app.capture('backup-ready', t('backupExport.readyTitle'));
  await app.setFault({
    mode: 'substitute',
    pattern: 'shareFile',
    result: 'unknown',
  });
  await app.press(t('common.share'));
  await app.capture('backup-share-question');
  await app.closeSheet();
  const download = page.waitForEvent('download');
  await app.press(t('common.saveToFiles'));
  const backupBytes = await readFile(await (await download).path());
  await app.capture('backup-done', t('backupExport.savedTitle'));
  await app.press(t('common.done'));

  await app.press(t('backupRestore.title'));
  await app.capture('restore-start');
  await app.pickFile(
    t('backupRestore.pickFile'),
    'backup.saldora',
    backupBytes.subarray(0, 5000),
  );
  await app.capture('restore-damaged-file', t('errors.backupDamaged'));
  await app.pickFile(
    t('backupRestore.pickFile'),
    'backup_2027-06-14.saldora',
    backupBytes,
  );
  await app.fillField(t('backupExport.password'), 'incorrect horse');
  await app.press(t('backupRestore.unlock'));
  await app.capture('restore-wrong-password', t('errors.wrongPassword'));
  await app.fillField(t('backupExport.password'), PASSWORD);
  await app.press(t('backupRestore.unlock'));
  await app.capture('restore-comparison', t('backupRestore.replaceWarning'));
  await app.setFault({ mode: 'delay', pattern: 'keyStore.set' });
  await app.press(t('backupRestore.replace'));
  await app.capture('restore-progress');
  await app.setFault(null);
  await app.capture('restore-done', t('backupRestore.restored'));
});
