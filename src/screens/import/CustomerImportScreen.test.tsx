import { screen } from '@testing-library/react-native';
import { insertTestCustomer } from '../../../test/createTestDatabase';
import {
  confirmImport,
  getTotals,
  openMapping,
  pickImportFile,
  showImportPreview,
} from '../../../test/importActions';
import {
  createCsvFile,
  TWO_CUSTOMER_FILE,
  type TestFile,
} from '../../../test/importFiles';
import { renderLedger } from '../../../test/renderLedger';
import {
  getCustomerNames,
  getStatementRows,
  openCustomer,
  pickDate,
  pressButton,
  selectTab,
} from '../../../test/userActions';

afterEach(() => {
  jest.restoreAllMocks();
});

async function openPreview(file: TestFile) {
  const app = await openMapping(file);
  await showImportPreview();
  return app;
}

describe('the start', () => {
  test('offers a template from the empty Customers screen', async () => {
    const { services } = await renderLedger();

    await pressButton('Import from Excel');
    await pressButton('Save template');
    await screen.findByText('Template saved');

    expect(services.documentPicker.savedFiles).toMatchObject([
      { name: 'customers_template.xlsx' },
    ]);
  });

  test('stays when the picker is cancelled', async () => {
    await renderLedger();

    await pressButton('Import from Excel');
    await pressButton('Choose a file');

    expect(screen.getByText('Bring your customers in')).toBeVisible();
  });
});

describe('the preview', () => {
  test('lists a skipped row with its number and cause', async () => {
    await openPreview(createCsvFile('Name,Balance', 'Orsa,5', '', 'Luna,soon'));

    expect(screen.getByText('Row 4')).toBeVisible();
    expect(
      screen.getByText(/^Balance: “.soon.” cannot be read as an amount\.$/),
    ).toBeVisible();
  });

  test.each([
    [['Name', 'Orsa'], /every customer starts at zero/],
    [['Name,Balance', 'Orsa,$5'], /imported as EUR, without conversion/],
    [['Name,Balance', 'A,5', 'B,4', 'All,9'], /equals all the others added up/],
  ])('warns about %j', async (lines, message) => {
    await openPreview(createCsvFile(...lines));

    expect(screen.getByText(message)).toBeVisible();
  });
});

describe('the import', () => {
  test('adds to the totals of the existing customers', async () => {
    const { services } = await renderLedger({
      company: { openYear: 2027 },
      seed: database =>
        insertTestCustomer(database, 'ORSA DELI', [['2027-03-01', 10000]]),
    });

    await pickImportFile(services, TWO_CUSTOMER_FILE);
    await showImportPreview();
    await confirmImport();

    expect(getTotals()).toEqual(['Receivables: €1,300.50', 'Payables: €0.00']);
  });

  test('writes an opening balance on the chosen date', async () => {
    await openPreview(TWO_CUSTOMER_FILE);

    await pickDate('Opening balance date', '2027-03-31');
    await confirmImport();
    await openCustomer('Harbor Café');

    expect(getStatementRows()).toEqual([
      expect.stringMatching(/Opening balance.*Mar 31.*1,200\.50/),
    ]);
  });

  test('keeps the leading zero of a phone number', async () => {
    await openPreview(TWO_CUSTOMER_FILE);

    await confirmImport();
    await openCustomer('Harbor Café');

    expect(screen.getByText(/030 5550142/)).toBeVisible();
  });

  test('of the same file again has nothing to add', async () => {
    const { services } = await openPreview(TWO_CUSTOMER_FILE);
    await confirmImport();

    await pickImportFile(services, TWO_CUSTOMER_FILE);
    await showImportPreview();

    expect(screen.getByText('Nothing to import')).toBeVisible();
    expect(screen.getAllByText('You already have this customer.')).toHaveLength(
      2,
    );
  });

  test('of 400 rows gives the totals of its preview', async () => {
    const lines = Array.from({ length: 400 }, (_, index) =>
      index % 4 === 0 ? `Supplier ${index};−415,20` : `Shop ${index};1.000,10`,
    );
    const expectedTotals = ['Receivables: €300,030.00', 'Payables: €41,520.00'];
    await openPreview(createCsvFile('Name;Balance', ...lines));
    expect(getTotals()).toEqual(expectedTotals);

    await confirmImport();

    expect(getTotals()).toEqual(expectedTotals);
  });
});

describe('a failed write', () => {
  async function failImport() {
    const app = await openPreview(TWO_CUSTOMER_FILE);
    app.failStatements(/INSERT INTO transactions/);
    await pressButton('Import 2 customers');
    await screen.findByText(/^Could not save, and nothing was changed/);
    return app;
  }

  test('adds no customer', async () => {
    await failImport();

    await pressButton('Back');
    await pressButton('Close');
    await selectTab('Customers');

    expect(screen.getByText('No customers yet')).toBeVisible();
  });

  test('can be repeated', async () => {
    const { failStatements } = await failImport();

    failStatements(null);
    await confirmImport();

    expect(getCustomerNames()).toEqual(['Harbor Café', 'Orsa Deli']);
  });
});

test('Import is disabled for the duration of a double tap on Show preview', async () => {
  await openMapping(createCsvFile('Name,Balance', 'Orsa Deli,5.00'));
  // Timers longer than a double tap do not elapse, however slow the machine is.
  const setRealTimeout = setTimeout;
  jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((callback, delay) =>
      setRealTimeout(callback, delay > 300 ? 60_000 : delay),
    );

  await showImportPreview();

  expect(
    screen.getByRole('button', { name: 'Import 1 customer' }),
  ).toBeDisabled();
});
