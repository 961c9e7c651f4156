import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { insertTestCustomer } from '../../../../test/createTestDatabase';
import {
  renderCustomerDetail,
  renderLedger,
} from '../../../../test/renderLedger';
import {
  addTransaction,
  flushUpdates,
  getStatementRows,
  openCustomer,
  pickDate,
  pressButton,
  selectTab,
} from '../../../../test/userActions';
import { insertCustomer } from '../../../database/customers';
import { closeFiscalYear } from '../../../database/yearEnd';

async function filterFrom(date: string) {
  await pressButton('All dates');
  await pickDate('From', date);
  await pressButton('Show these dates');
}

test('a customer without transactions shows the empty year', async () => {
  await renderCustomerDetail([]);

  expect(screen.getByText('No transactions in this year')).toBeVisible();
});

test('amounts that sum to zero show Settled without a minus sign', async () => {
  await renderCustomerDetail([
    ['2027-01-05', 10],
    ['2027-01-06', 20],
    ['2027-01-07', -30],
  ]);

  expect(screen.getByText('Settled')).toBeVisible();
  expect(screen.getByText('€0.00')).toBeVisible();
});

test('a failed refresh shows an error in place of the previous balance', async () => {
  const { failStatements } = await renderCustomerDetail([
    ['2027-01-05', 10000],
  ]);
  failStatements(/AS taxNumber/);

  await addTransaction('Invoice issued', '5');

  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(screen.queryByText('€100.00')).toBeNull();
});

test('a partial payment does not move the unpaid date', async () => {
  await renderCustomerDetail([
    ['2027-01-05', 10000],
    ['2027-03-01', 20000],
    ['2027-06-01', -1000],
  ]);

  expect(screen.getByText('Unpaid since Jan 5, 2027')).toBeVisible();
});

test('a date range starts from the balance brought forward', async () => {
  await renderCustomerDetail([
    ['2027-03-31', 8000],
    ['2027-04-01', 2000],
  ]);

  await filterFrom('2027-04-01');

  expect(getStatementRows()).toEqual([
    'Invoice issued, Apr 1, Debit 20.00, Balance 100.00',
    'Brought forward, Apr 1, Debit 80.00, Balance 80.00',
  ]);
});

test('a range without transactions shows a message below the balance brought forward', async () => {
  await renderCustomerDetail([['2027-03-31', 56000]]);

  await filterFrom('2027-06-01');

  expect(getStatementRows()).toEqual([
    'Brought forward, Jun 1, Debit 560.00, Balance 560.00',
  ]);
  expect(screen.getByText('No transactions on these dates')).toBeVisible();
});

test('Last month filters to the previous calendar month', async () => {
  await renderCustomerDetail([
    ['2027-05-31', 8000],
    ['2027-06-01', 2000],
  ]);
  await pressButton('All dates');

  await pressButton('Last month');

  expect(getStatementRows()).toEqual([
    'Invoice issued, May 31, Debit 80.00, Balance 80.00',
  ]);
});

test('reaching the end of the table loads the next page', async () => {
  await renderCustomerDetail(
    Array.from({ length: 60 }, () => ['2027-03-01', 100]),
  );
  const getLoadedRowCount = () =>
    screen.getByTestId('statement-table').props.data[0].data.length;
  expect(getLoadedRowCount()).toBe(50);

  fireEvent(screen.getByTestId('statement-table'), 'endReached');
  await flushUpdates();

  expect(getLoadedRowCount()).toBe(60);
});

test.each([
  [/Phone/, 'tel:+493055500142'],
  [/E-mail/, 'mailto:harbor@example.com'],
])('the contact row %s opens %s', async (row, expectedUrl) => {
  await renderLedger({
    seed: database =>
      insertCustomer(database, {
        name: 'Harbor Café',
        phone: '+49 30 5550 0142',
        email: 'harbor@example.com',
      }),
  });
  await openCustomer('Harbor Café');
  await pressButton('Details');

  await pressButton(row);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

describe('deleting a customer', () => {
  test('the confirmation names the transaction count and the balance', async () => {
    await renderCustomerDetail([
      ['2027-03-01', 8000],
      ['2027-04-01', 2000],
    ]);

    await pressButton('Delete customer');

    expect(
      screen.getByText(
        'This customer’s 2 transactions are deleted too. This cannot be undone. €100.00 leaves your receivables.',
      ),
    ).toBeVisible();
  });

  test('the customer leaves the list', async () => {
    await renderCustomerDetail([['2027-03-01', 8000]]);
    await pressButton('Delete customer');

    await pressButton('Delete permanently');

    expect(screen.getByText('No customers yet')).toBeVisible();
  });

  test('a customer with locked history can be restored from Settings', async () => {
    await renderLedger({
      company: { openYear: 2026 },
      async seed(database) {
        await insertTestCustomer(database, 'Harbor Café', [
          ['2026-03-01', 8000],
        ]);
        await closeFiscalYear(database, 2026);
      },
    });
    await openCustomer('Harbor Café');
    await pressButton('Delete customer');
    await pressButton('Delete and keep records');
    expect(screen.getByLabelText('Receivables: €0.00')).toBeVisible();

    await selectTab('Settings');
    await pressButton('Deleted customers');
    await pressButton('Restore Harbor Café');
    await pressButton('Back');
    await selectTab('Customers');

    expect(screen.getByLabelText('Receivables: €80.00')).toBeVisible();
  });
});
