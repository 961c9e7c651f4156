import { screen } from '@testing-library/react-native';
import {
  getTotals,
  openMapping,
  showImportPreview,
} from '../../../test/importActions';
import {
  createCsvFile,
  TWO_CUSTOMER_FILE,
  createWorkbookFile,
} from '../../../test/importFiles';
import { pressButton, selectOption } from '../../../test/userActions';

test('takes a column that the user chooses', async () => {
  await openMapping(createCsvFile('Orsa Deli,5.50', 'Luna Bistro,-2.00'));

  await pressButton(/^Balance/);
  await selectOption(/^Column B/);
  await showImportPreview();

  expect(getTotals()).toEqual(['Receivables: €5.50', 'Payables: €2.00']);
});

test('takes a sheet that the user chooses', async () => {
  await openMapping(
    createWorkbookFile({
      Customers: [['Name'], ['Orsa Deli']],
      Suppliers: [['Name'], ['Nordmühle']],
    }),
  );

  await pressButton('Sheet, Customers');
  await selectOption('Suppliers');
  await showImportPreview();

  expect(screen.getByText('Nordmühle')).toBeVisible();
});

test('takes a header row that the user chooses', async () => {
  await openMapping(createCsvFile('Klant', 'Orsa Deli'));

  await pressButton(/^Column headings/);
  await selectOption(/^Row 1/);
  await showImportPreview();

  expect(screen.getByText('Import 1 customer')).toBeVisible();
});

test('inverts the sign on request', async () => {
  await openMapping(TWO_CUSTOMER_FILE);

  await selectOption('Negative (−)');
  await showImportPreview();

  expect(getTotals()).toEqual(['Receivables: €140.00', 'Payables: €1,200.50']);
});

test.each([
  [/^Decimal comma/, 'Receivables: €9,000.00'],
  [/^Decimal point/, 'Receivables: €9.00'],
])('asks how to read 9.000, and %s gives %s', async (option, receivables) => {
  await openMapping(createCsvFile('Name;Balance', 'Orsa Deli;9.000'));

  await pressButton('Show preview');
  await selectOption(option);
  await showImportPreview();

  expect(getTotals()).toContain(receivables);
});

test('requires a name column', async () => {
  await openMapping(createCsvFile('Phone,Balance', '030555,5'));

  expect(screen.getByRole('button', { name: 'Show preview' })).toBeDisabled();
});

test('asks before discarding corrections', async () => {
  await openMapping(TWO_CUSTOMER_FILE);

  await selectOption('Negative (−)');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('keeps corrections after going back from the preview', async () => {
  await openMapping(TWO_CUSTOMER_FILE);
  await selectOption('Negative (−)');
  await showImportPreview();

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Negative (−)' })).toBeChecked();
});
