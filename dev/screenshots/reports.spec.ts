import { test } from './fixtures';

test('analysis @main', async ({ app, page }) => {
  const { t } = app;
  await app.launch('/?demo');
  await app.setFault({ mode: 'delay', pattern: 'FROM transactions' });
  await app.press(t('tabs.analysis'), 'tab');
  await app.capture('analysis-loading');
  await app.setFault(null);
  await app.press(t('analysis.period.1Y'), 'radio');
  await app.capture('analysis');
  await page.getByRole('slider').click({ position: { x: 150, y: 80 } });
  await app.capture('analysis-touched-point');
  await app.scrollDown(2000);
  await app.capture('analysis-others');
  await app.press(t('ledger.payables'), 'radio');
  await app.capture('analysis-payables');
  await app.press(t('analysis.saveAsPdf'));
  await page.locator('canvas').first().waitFor();
  await app.capture('export-analysis-preview');
});

test('a negative, flat series with a large amount', async ({ app }) => {
  const { t } = app;
  await app.launch('/');
  await app.fillField(t('company.name'), 'Atlas Wholesale');
  await app.press(t('setup.submit'));
  await app.press(t('customerList.add'));
  await app.fillField(t('customerForm.name'), 'Nordmühle GmbH');
  await app.fillField(t('ledger.transactionType.openingBalance'), '12480000');
  await app.press(t('ledger.direction.weOwe'), 'radio');
  await app.press(t('common.save'));
  await app.pressBack();
  await app.waitForToastToHide();
  await app.capture('customers-large-amount');
  await app.press(t('tabs.analysis'), 'tab');
  await app.capture('analysis-flat-negative', t('analysis.topCustomers'));
  await app.press(t('tabs.reports'), 'tab');
  await app.scrollDown(240);
  await app.capture('reports-large-amount', t('reports.generalStatus'));
});

test('reports @main', async ({ app }) => {
  await app.launch('/?demo');
  await app.press(app.t('tabs.reports'), 'tab');
  await app.capture('reports', app.t('reports.generalStatus'));
  await app.scrollDown(560);
  await app.capture('reports-scrolled');
});

test('statement exports', async ({ app, page }) => {
  const { t } = app;
  await app.launch('/?demo');
  await app.openCustomer('Harbor Café');
  await app.press(t('customerDetail.exportExcel'));
  await app.capture('export-workbook-ready', t('documentExport.readyTitle'));
  await app.pressBack();

  await app.setFault({ mode: 'delay', pattern: 'renderPdf' });
  await app.press(t('customerDetail.exportPdf'));
  await app.capture('export-preparing');
  await app.setFault({ mode: 'reject', pattern: 'renderPdf' });
  await app.capture('export-failed', t('documentExport.failedTitle'));
  await app.setFault(null);
  await app.press(t('common.tryAgain'));
  await page.locator('canvas').first().waitFor();
  await app.capture('export-statement-preview');
});
