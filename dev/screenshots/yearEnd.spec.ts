import { test } from './fixtures';

test('year-end and reopening', async ({ app }) => {
  const { t } = app;
  const submitLabel = t('yearEnd.submit', { year: 2027 });
  const fieldLabel = t('yearEnd.typeYear', { year: 2027 });
  await app.launch('/?demo');
  await app.press(t('customerList.openYear', { year: 2027 }));
  await app.capture('year-end-not-over');
  await app.press(t('reopenYear.title', { year: 2026 }));
  await app.capture('year-end-reopen');
  await app.pressBack();

  await app.fillField(fieldLabel, '2026');
  await app.press(submitLabel);
  await app.capture('year-end-wrong-year');
  await app.fillField(fieldLabel, '2027');
  await app.setFault({ mode: 'delay', pattern: 'INSERT INTO year_closings' });
  await app.press(submitLabel);
  await app.capture('year-end-running');
  await app.setFault({ mode: 'reject', pattern: 'INSERT INTO year_closings' });
  await app.capture('year-end-failed', t('yearEnd.failed'));
  await app.setFault(null);
  await app.press(submitLabel);
  await app.capture('year-end-result', t('common.goToCustomers'));
});
