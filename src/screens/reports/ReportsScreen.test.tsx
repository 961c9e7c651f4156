import { screen } from '@testing-library/react-native';
import { insertTestCustomer } from '../../../test/createTestDatabase';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderLedger } from '../../../test/renderLedger';
import { pressButton, selectTab } from '../../../test/userActions';

async function openReports(services = createFakeServices()): Promise<void> {
  await renderLedger({
    services,
    async seed(database) {
      await insertTestCustomer(database, 'Nordmühle', [
        ['2027-02-01', -630_000],
      ]);
      await insertTestCustomer(database, 'Luna Bistro');
      await insertTestCustomer(database, 'Harbor Café', [
        ['2027-06-01', 1_248_000],
      ]);
    },
  });
  await selectTab('Reports');
}

function getCustomerRows(): string[] {
  return screen
    .getAllByRole('button', { name: /, (Customer owes|We owe|Settled)$/ })
    .map(row => row.props.accessibilityLabel);
}

test('an empty report offers no PDF', async () => {
  await renderLedger();

  await selectTab('Reports');

  expect(screen.getByText('Nothing to report yet')).toBeVisible();
  expect(screen.queryByText('Share PDF')).toBeNull();
});

test('an empty report still leads to the year-end transfer', async () => {
  await renderLedger();
  await selectTab('Reports');

  await pressButton(/Year-end transfer/);

  expect(await screen.findByLabelText('Type 2027 to confirm')).toBeVisible();
});

test.each([
  'Receivables: €12,480.00',
  'Payables: €6,300.00',
  'Net position: €6,180.00',
  '0–30 days, Receivables 12,480.00, Payables 0.00',
  'Over 90 days, Receivables 0.00, Payables 6,300.00',
])('shows "%s"', async label => {
  await openReports();

  expect(screen.getByLabelText(label)).toBeVisible();
});

test('lists customers by balance, with the direction in words', async () => {
  await openReports();

  expect(getCustomerRows()).toEqual([
    'Harbor Café, 12,480.00, Customer owes',
    'Luna Bistro, 0.00, Settled',
    'Nordmühle, −6,300.00, We owe',
  ]);
});

test('the customer table follows the table font size', async () => {
  const services = createFakeServices();
  services.preferenceStore.set('tableFontSize', '22');

  await openReports(services);

  expect(screen.getByText('−6,300.00')).toHaveStyle({ fontSize: 22 });
});

test('renders only the first rows of a long table', async () => {
  await renderLedger({
    async seed(database) {
      for (let index = 0; index < 200; index += 1) {
        await insertTestCustomer(database, `Shop ${index}`);
      }
    },
  });

  await selectTab('Reports');

  expect(getCustomerRows().length).toBeLessThan(50);
});

test.each(['Save PDF', 'Share PDF'])(
  '%s opens the preview first',
  async label => {
    const services = createFakeServices();
    await openReports(services);

    await pressButton(label);

    expect(await screen.findByText('1 page')).toBeVisible();
    expect([
      ...services.documentPicker.savedFiles,
      ...services.shareSheet.sharedFiles,
    ]).toEqual([]);
  },
);
