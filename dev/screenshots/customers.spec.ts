import { test } from './fixtures';

test.beforeEach(({ app }) => app.launch('/?demo'));

test('customer list @main', async ({ app }) => {
  const { t } = app;
  await app.capture('customers', t('ledger.net'));
  await app.press(t('customerList.sortTitle'));
  await app.capture('customers-sort-sheet');
  await app.press(t('customerList.sort.longestUnpaid'), 'radio');
  await app.press(t('ledger.receivables'));
  await app.capture('customers-filtered');
  await app.press(t('customerList.filter.customerOwes'));
  await app.fillField(t('customerList.search'), 'Marlow Florist');
  await app.capture('customers-no-match');
  await app.relaunchAt(new Date(2028, 0, 3, 12));
  await app.capture(
    'customers-year-ended-backup-due',
    t('customerList.backupDue'),
  );
  await app.openCustomer('Harbor Café');
  await app.press(t('customerDetail.addTransaction'));
  await app.capture('transaction-outside-open-year');
});

test('customer form', async ({ app }) => {
  const { t } = app;
  await app.press(t('customerList.add'));
  await app.capture('customer-form-new');
  await app.fillField(t('customerForm.email'), 'harbor.example');
  await app.press(t('common.save'));
  await app.capture('customer-form-field-errors');
  await app.fillField(t('customerForm.email'), '');
  await app.fillField(t('customerForm.name'), 'harbor café');
  await app.fillField(t('customerForm.phone'), '+49 30 5550 0177');
  await app.fillField(t('ledger.transactionType.openingBalance'), '350');
  await app.press(t('common.save'));
  await app.capture('customer-form-duplicate');
  await app.press(t('common.close'));
  await app.capture('customer-form-discard');
  await app.press(t('discard.cancel'));

  await app.fillField(
    t('customerForm.name'),
    'Northern Lights Hospitality and Catering Cooperative',
  );
  await app.fillField(t('ledger.transactionType.openingBalance'), '12480000');
  await app.press(t('common.save'));
  await app.capture('detail-large-amount', t('customerForm.saved'));
  await app.press(t('customerDetail.delete'));
  await app.capture('detail-delete-permanently');
  await app.closeSheet();
  await app.scrollDown(600);
  await app.waitForToastToHide();
  await app.capture('detail-large-amount-table');
  await app.press(t('ledger.transactionType.openingBalance'));
  await app.press(t('common.edit'));
  await app.capture('transaction-edit-opening-balance');
  await app.press(t('common.close'));
  await app.press(t('ledger.transactionType.openingBalance'));
  await app.press(t('common.delete'));
  await app.capture('detail-delete-transaction');
  await app.press(t('transactionDetail.deleteConfirm'));
  await app.waitForToastToHide();
  await app.capture('detail-empty-year', t('customerDetail.emptyYearTitle'));
  await app.press(t('dateRange.all'));
  await app.press(t('dateRange.lastMonth'));
  await app.capture('detail-empty-range', t('customerDetail.emptyRangeTitle'));
});

test('customer detail @main', async ({ app }) => {
  const { t } = app;
  await app.openCustomer('Harbor Café');
  await app.capture('detail');
  await app.scrollDown(700);
  await app.capture('detail-scrolled');
  await app.press(t('ledger.transactionType.invoiceIssued'));
  await app.capture('detail-row-sheet');
  await app.closeSheet();
  await app.press(t('customerDetail.details'));
  await app.capture('detail-contact-sheet');
  await app.closeSheet();
  await app.press(t('dateRange.all'));
  await app.capture('detail-range-sheet');
  await app.closeSheet();
  await app.press(t('customerList.openYear', { year: 2027 }));
  await app.capture('detail-year-sheet');
  await app.press('2026', 'radio');
  await app.capture('detail-closed-year');
  await app.press(t('ledger.transactionType.invoiceIssued'));
  await app.capture('detail-row-sheet-read-only');
  await app.closeSheet();
  await app.press(t('customerDetail.remind'));
  await app.capture('reminder');
  await app.press(t('common.close'));
  await app.press(t('customerDetail.edit'));
  await app.capture('customer-form-edit');
});

test('deleted customer', async ({ app }) => {
  const { t } = app;
  await app.openCustomer('Harbor Café');
  await app.press(t('customerDetail.delete'));
  await app.capture('detail-delete-keeping-records');
  await app.press(t('customerDeletion.confirmKeepingRecords'));
  await app.press(t('customerList.addNamed', { name: 'Harbor Café' }));
  await app.press(t('common.save'));
  await app.waitForToastToHide();
  await app.capture('customer-form-deleted-duplicate');
  await app.press(t('common.close'));
  await app.press(t('tabs.settings'), 'tab');
  await app.press(t('deletedCustomers.title'));
  await app.capture('settings-deleted-customers');
});

test('transaction form @main', async ({ app }) => {
  const { t } = app;
  await app.openCustomer('Harbor Café');
  await app.press(t('customerDetail.payment'));
  await app.press(t('common.save'));
  await app.capture('transaction-field-error', t('errors.amountRequired'));
  await app.fillField(t('ledger.amount'), '2000');
  await app.capture('transaction-new');
  await app.setFault({ mode: 'reject', pattern: 'INSERT INTO transactions' });
  await app.press(t('common.save'));
  await app.capture('transaction-save-failed', t('errors.writeFailed'));
  await app.setFault(null);
  await app.press(t('common.save'));
  await app.capture('transaction-saved', t('transactionForm.saved'));
  await app.press(t('ledger.transactionType.invoiceIssued'));
  await app.press(t('common.edit'));
  await app.waitForToastToHide();
  await app.capture('transaction-edit');
});
