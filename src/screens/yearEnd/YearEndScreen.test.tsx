import { screen } from '@testing-library/react-native';
import {
  insertTestCustomer,
  insertTestTransaction,
} from '../../../test/createTestDatabase';
import { renderLedger } from '../../../test/renderLedger';
import {
  fillField,
  getStatementRows,
  openCustomer,
  pickDate,
  pressButton,
  selectOption,
} from '../../../test/userActions';
import { closeFiscalYear } from '../../database/yearEnd';

async function renderYearEnd(openYear = 2026) {
  const app = await renderLedger({
    company: { openYear },
    async seed(database) {
      await insertTestCustomer(database, 'Harbor Café', [
        [`${openYear}-03-01`, 20000],
      ]);
      await insertTestCustomer(database, 'Luna Bistro', [
        [`${openYear}-04-01`, -5000],
      ]);
      await insertTestCustomer(database, 'Orsa Deli');
    },
  });
  await pressButton(`Fiscal year ${openYear}`);
  return app;
}

async function confirmClosing(typedYear = '2026') {
  await fillField('Type 2026 to confirm', typedYear);
  await pressButton('Close 2026 and carry balances');
}

test('shows the count and the net total that will be carried', async () => {
  await renderYearEnd();

  expect(screen.getByLabelText('Customers with a balance: 2')).toBeVisible();
  expect(screen.getByLabelText('Net total to carry: €150.00')).toBeVisible();
});

test('warns when the year has not ended', async () => {
  await renderYearEnd(2027);

  expect(screen.getByText(/^2027 is not over yet/)).toBeVisible();
});

test('offers a backup first', async () => {
  await renderYearEnd();

  await pressButton(/Back up first/);

  expect(screen.getByRole('button', { name: 'Create backup' })).toBeVisible();
});

test('a wrong year blocks the transfer', async () => {
  await renderYearEnd();

  await confirmClosing('2027');

  expect(
    screen.getByRole('alert', { name: 'Type 2026 to continue.' }),
  ).toBeVisible();
});

test.each(['2026', '٢٠٢٦', '２０２６'])(
  'the typed year %s leads to the result',
  async typedYear => {
    await renderYearEnd();

    await confirmClosing(typedYear);

    expect(screen.getByRole('heading', { name: '2027 is open' })).toBeVisible();
    expect(screen.getByLabelText('Balances carried: 2')).toBeVisible();
  },
);

describe('a failed transfer', () => {
  beforeEach(async () => {
    const { failStatements } = await renderYearEnd();
    failStatements(/INSERT INTO transactions/);
    await confirmClosing();
  });

  test('shows a message', () => {
    expect(
      screen.getByRole('alert', { name: 'Transfer failed, no changes made' }),
    ).toBeVisible();
  });

  test('leaves the year open', async () => {
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: 'Fiscal year 2026' }),
    ).toBeVisible();
  });
});

test('closing from a transaction form returns to its input, dated today', async () => {
  await renderLedger({
    company: { openYear: 2026 },
    seed: database => insertTestCustomer(database, 'Harbor Café'),
  });
  await openCustomer('Harbor Café');
  await pressButton('Add transaction');
  await fillField('Amount', '42');
  await pressButton(/^Your books are still in 2026/);
  await confirmClosing();

  await pressButton('Back to your transaction');
  await pressButton('Save');

  expect(getStatementRows()).toEqual([
    'Invoice issued, Jun 14, Debit 42.00, Balance 42.00',
  ]);
});

describe('reopening', () => {
  beforeEach(async () => {
    await renderLedger({
      company: { openYear: 2026 },
      async seed(database) {
        const customerId = await insertTestCustomer(database, 'Harbor Café', [
          ['2026-12-20', 100000],
        ]);
        await closeFiscalYear(database, 2026);
        await insertTestTransaction(database, customerId, '2027-01-02', -30000);
      },
    });
    await pressButton('Fiscal year 2027');
    await pressButton(/^Reopen 2026/);
    await fillField('Type 2026 to confirm', '2026');
    await pressButton('Reopen 2026');
    await openCustomer('Harbor Café');
  });

  test('the later year is read-only', async () => {
    await pressButton('Fiscal year 2026');
    await selectOption(/^2027/);

    expect(
      screen.getByText('2027 is read-only until you close 2026 again.'),
    ).toBeVisible();
  });

  test('a late invoice is carried by the second closing', async () => {
    await pressButton('Add transaction');
    await fillField('Amount', '150');
    await pickDate('Date', '2026-12-30');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Fiscal year 2026');
    await confirmClosing();
    await pressButton('Go to customers');

    await openCustomer('Harbor Café');

    expect(getStatementRows()).toEqual([
      'Payment received, Jan 2, Credit 300.00, Balance 850.00',
      'Opening balance, Jan 1, From 2026, Debit 1,150.00, Balance 1,150.00',
    ]);
  });
});
