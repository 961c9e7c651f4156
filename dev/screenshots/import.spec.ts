import { test } from './fixtures';

const CSV_LINES = [
  'Name;Phone;Balance',
  'Marlow Florist;030 5550 0101;9.000',
  'Kestrel Cycles;030 5550 0102;-415,20',
  'Harbor Café;;120,00',
  'Old Mill Pantry;;n/a',
  ';;75,00',
  'Total;;8.779,80',
];

test('customer import', async ({ app }) => {
  const { t } = app;
  const anotherFileLabel = t('common.pickAnotherFile');
  await app.launch('/?demo');
  await app.press(t('tabs.settings'), 'tab');
  await app.press(t('settings.importCustomers'));
  await app.capture('import-start');
  await app.pickFile(
    t('customerImport.pickFile'),
    'customers.csv',
    Buffer.from('Name\nCafé', 'latin1'),
  );
  await app.capture('import-refused', t('customerImport.refusalTitle'));

  await app.pickFile(
    anotherFileLabel,
    'customers.csv',
    Buffer.from('Name;Balance\nMarlow Florist;9.000'),
  );
  await app.press(t('customerImport.showPreview'));
  await app.capture('import-separator-question');
  await app.closeSheet();
  await app.press(anotherFileLabel);

  await app.pickFile(
    t('customerImport.pickFile'),
    'customers.csv',
    Buffer.from(CSV_LINES.join('\n')),
  );
  await app.capture('import-mapping', t('customerImport.mappingTitle'));
  await app.scrollDown(2000);
  await app.capture('import-mapping-scrolled');
  await app.press(t('customerImport.showPreview'));
  await app.capture('import-preview', t('customerImport.previewTitle'));
  await app.scrollDown(2000);
  await app.capture('import-skipped-rows');
  await app.setFault({ mode: 'delay', pattern: 'INSERT INTO customers' });
  await app.press(t('customerImport.submit', { count: 2, formattedCount: 2 }));
  await app.capture('import-progress');
  await app.setFault(null);
  await app.capture('import-result', t('common.goToCustomers'));
});
