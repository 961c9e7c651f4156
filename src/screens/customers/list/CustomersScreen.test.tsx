import { screen } from '@testing-library/react-native';
import { insertTestCustomer } from '../../../../test/createTestDatabase';
import { restartApp } from '../../../../test/renderApp';
import { renderLedger } from '../../../../test/renderLedger';
import {
  addTransaction,
  fillField,
  getCustomerNames,
  openCustomer,
  pressButton,
  selectOption,
  selectTab,
} from '../../../../test/userActions';
import { importCustomers } from '../../../database/customerImport';

async function insertCustomers(database) {
  await insertTestCustomer(database, 'Orsa Deli', [
    ['2027-01-05', 10000],
    ['2027-06-11', -1000],
  ]);
  await insertTestCustomer(database, 'Épicerie Noël', [['2027-03-01', 50000]]);
  await insertTestCustomer(database, 'Nordmühle GmbH', [
    ['2027-06-14', -20000],
  ]);
  await insertTestCustomer(database, 'Luna Bistro');
}

const renderCustomers = () => renderLedger({ seed: insertCustomers });

async function sortBy(label) {
  await pressButton('Sort customers');
  await selectOption(new RegExp(`^${label}`));
}

test.each([
  'Orsa Deli, €90.00, Customer owes, 3 days ago',
  'Nordmühle GmbH, −€200.00, We owe, Today',
  'Luna Bistro, €0.00, Settled, No transactions yet',
])('lists "%s"', async expectedRow => {
  await renderCustomers();

  expect(screen.getByRole('button', { name: expectedRow })).toBeVisible();
});

test('shows receivables, payables and their difference', async () => {
  await renderCustomers();

  expect(screen.getByLabelText('Receivables: €590.00')).toBeVisible();
  expect(screen.getByLabelText('Payables: €200.00')).toBeVisible();
  expect(screen.getByLabelText('Net position: €390.00')).toBeVisible();
});

test.each([
  ['Name', ['Épicerie Noël', 'Luna Bistro', 'Nordmühle GmbH', 'Orsa Deli']],
  [
    'Highest balance',
    ['Épicerie Noël', 'Orsa Deli', 'Luna Bistro', 'Nordmühle GmbH'],
  ],
  [
    'Longest unpaid',
    ['Orsa Deli', 'Épicerie Noël', 'Luna Bistro', 'Nordmühle GmbH'],
  ],
])('sorts by %s', async (label, expectedNames) => {
  await renderCustomers();

  await sortBy(label);

  expect(getCustomerNames()).toEqual(expectedNames);
});

test('search ignores accents', async () => {
  await renderCustomers();

  await fillField('Search customers', 'noel');

  expect(getCustomerNames()).toEqual(['Épicerie Noël']);
});

test('a search without a match offers to add that name', async () => {
  await renderCustomers();
  await fillField('Search customers', 'Verde Packaging');

  await pressButton('Add “Verde Packaging”');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Verde Packaging');
});

test.each([
  [/^Receivables: /, ['Épicerie Noël', 'Orsa Deli']],
  [/^Payables: /, ['Nordmühle GmbH']],
])('pressing the total %s filters the list', async (total, expectedNames) => {
  await renderCustomers();

  await pressButton(total);

  expect(getCustomerNames()).toEqual(expectedNames);
});

test('the filter chip clears the filter', async () => {
  await renderCustomers();
  await pressButton(/^Payables: /);

  await pressButton('Customers you owe');

  expect(getCustomerNames()).toHaveLength(4);
});

test('a notice appears once the open year has ended', async () => {
  await renderLedger({ company: { openYear: 2026 } });

  expect(
    screen.getByText('2026 has ended. Close it to record new transactions.'),
  ).toBeVisible();
});

test('a failed load offers a retry', async () => {
  const { failStatements } = await renderCustomers();
  await openCustomer('Luna Bistro');
  await addTransaction('Invoice issued', '5');
  failStatements(/ORDER BY customer_key/);
  await pressButton('Back');
  failStatements(null);

  await pressButton('Try again');

  expect(screen.getByLabelText('Receivables: €595.00')).toBeVisible();
});

test('a save does not query for a hidden tab', async () => {
  const { executedStatements } = await renderCustomers();
  await selectTab('Settings');
  await selectTab('Customers');
  await openCustomer('Luna Bistro');
  executedStatements.length = 0;

  await addTransaction('Invoice issued', '5');

  expect(
    executedStatements.filter(sql => /AS searchText|AS lastBackupAt/.test(sql)),
  ).toEqual([]);
});

test('mounts only a window of a long list', async () => {
  const customers = Array.from({ length: 500 }, (_, index) => ({
    name: `Shop ${index}`,
    openingBalanceMinor: 0,
  }));

  await renderLedger({
    seed: database =>
      importCustomers(database, {
        customers,
        openingBalanceDate: '2027-01-01',
      }),
  });

  expect(getCustomerNames()[0]).toBe('Shop 0');
  expect(getCustomerNames().length).toBeLessThan(50);
});

describe('backup reminder', () => {
  const REMINDER = 'Your latest changes are not in a backup.';

  async function renderOnDayOfJune(day) {
    const { services } = await renderCustomers();
    services.clock.setCurrentTime(new Date(2027, 5, day, 12));
    return restartApp(services);
  }

  test('is absent 13 days after a change', async () => {
    await renderOnDayOfJune(27);

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('appears 14 days after a change', async () => {
    await renderOnDayOfJune(28);

    expect(screen.getByText(REMINDER)).toBeVisible();
  });

  test('can be dismissed', async () => {
    await renderOnDayOfJune(28);

    await pressButton('Dismiss');

    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});
