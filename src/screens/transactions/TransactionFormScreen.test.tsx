import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { insertCustomer } from '../../database/customers';
import { insertTestCustomer } from '../../../test/createTestDatabase';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderLedger } from '../../../test/renderLedger';
import { setTimeZone } from '../../../test/setTimeZone';
import {
  addTransaction,
  fillField,
  flushUpdates,
  getStatementRows,
  openCustomer,
  pickDate,
  pressButton,
  selectOption,
} from '../../../test/userActions';

async function renderCustomer(effects = [], options = {}) {
  const app = await renderLedger({
    ...options,
    seed: database => insertTestCustomer(database, 'Harbor Café', effects),
  });
  await openCustomer('Harbor Café');
  return app;
}

describe('a new transaction', () => {
  test.each([
    [10000, 'Payment received, Jun 14, Credit 40.00, Balance 60.00'],
    [-10000, 'Payment made, Jun 14, Debit 40.00, Balance −60.00'],
  ])(
    'Payment presets the type that reduces a balance of %d',
    async (balanceMinor, expectedRow) => {
      await renderCustomer([['2027-03-01', balanceMinor]]);
      await pressButton('Payment');
      await fillField('Amount', '40');

      await pressButton('Save');

      expect(getStatementRows()[0]).toBe(expectedRow);
    },
  );

  test('Settle in full brings the balance to zero', async () => {
    await renderCustomer([['2027-03-01', 1448000]]);
    await pressButton('Add transaction');

    await pressButton('Settle in full · €14,480.00');
    await pressButton('Save');

    expect(getStatementRows()[0]).toBe(
      'Payment received, Jun 14, Credit 14,480.00, Balance 0.00',
    );
  });

  test('the new balance is shown before saving', async () => {
    await renderCustomer([['2027-03-01', 10000]]);
    await pressButton('Payment');

    await fillField('Amount', '130');

    expect(screen.getByText('−€30.00')).toBeVisible();
  });

  test('the row shows the chosen date, document number and description', async () => {
    await renderCustomer();
    await pressButton('Add transaction');
    await fillField('Amount', '42');
    await pickDate('Date', '2027-02-03');
    await fillField('Document no.', '00418');
    await fillField('Description', "Flour'); DROP TABLE customers; --");

    await pressButton('Save');

    expect(getStatementRows()).toEqual([
      "Invoice issued, Feb 3, 00418 · Flour'); DROP TABLE customers; --, Debit 42.00, Balance 42.00",
    ]);
  });

  test('a save is confirmed with a toast', async () => {
    await renderCustomer();

    await addTransaction('Invoice issued', '42');

    expect(screen.getByText('Transaction saved')).toBeOnTheScreen();
  });

  test('pressing Save twice writes one row', async () => {
    await renderCustomer();
    await pressButton('Add transaction');
    await fillField('Amount', '42');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushUpdates();

    expect(getStatementRows()).toHaveLength(1);
  });

  test('a failed save shows a message and keeps the input', async () => {
    const { failStatements } = await renderCustomer();
    failStatements(/INSERT INTO transactions/);

    await addTransaction('Invoice issued', '42');

    expect(
      screen.getByRole('alert', {
        name: /^Could not save, and nothing was changed/,
      }),
    ).toBeVisible();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('42');
  });

  test('a balance above the limit is refused with the cause', async () => {
    await renderCustomer([['2027-03-01', 99999999999999]]);

    await addTransaction('Invoice issued', '0.01');

    expect(
      screen.getByRole('alert', {
        name: /^This would make the balance too large/,
      }),
    ).toBeVisible();
  });
});

describe('the date', () => {
  test('defaults to the local day just after midnight in Istanbul', async () => {
    setTimeZone('Europe/Istanbul');
    await renderCustomer([], {
      services: createFakeServices({
        currentTime: new Date('2026-12-31T21:30:00Z'),
      }),
    });

    await pressButton('Add transaction');

    expect(
      screen.getByRole('button', { name: 'Date, Jan 1, 2027' }),
    ).toBeVisible();
  });

  test.each(['America/Mexico_City', 'Europe/Madrid'])(
    'stays the picked day in %s',
    async timeZone => {
      setTimeZone(timeZone);
      await renderCustomer();
      await pressButton('Add transaction');
      await fillField('Amount', '42');
      await pickDate('Date', '2027-01-01');

      await pressButton('Save');

      expect(getStatementRows()[0]).toMatch(/^Invoice issued, Jan 1,/);
    },
  );

  test('follows the clock when the app returns to the foreground', async () => {
    const { services } = await renderCustomer();
    services.clock.setCurrentTime(new Date(2027, 5, 15, 8));
    const [, onAppStateChange] = AppState.addEventListener.mock.calls.findLast(
      ([eventName]) => eventName === 'change',
    );

    act(() => onAppStateChange('active'));
    await pressButton('Add transaction');

    expect(
      screen.getByRole('button', { name: 'Date, Jun 15, 2027' }),
    ).toBeVisible();
  });

  test('is not substituted when today is outside the open year', async () => {
    await renderCustomer([], { company: { openYear: 2026 } });

    await addTransaction('Invoice issued', '42');

    expect(screen.getByRole('alert', { name: 'Choose a date.' })).toBeVisible();
  });

  test('opens its picker when Save is pressed without one', async () => {
    await renderCustomer([], { company: { openYear: 2026 } });

    await addTransaction('Invoice issued', '42');

    expect(await screen.findByTestId('date-picker')).toBeVisible();
  });

  test('links to the year-end screen when today is outside the open year', async () => {
    await renderCustomer([], { company: { openYear: 2026 } });
    await pressButton('Add transaction');

    await pressButton(/^Your books are still in 2026/);

    expect(screen.getByLabelText('Type 2026 to confirm')).toBeVisible();
  });
});

describe('an existing transaction', () => {
  test('an edit recalculates the running balances', async () => {
    await renderCustomer([
      ['2027-03-01', 70000],
      ['2027-03-01', -25000],
    ]);
    await pressButton(/^Invoice issued, Mar 1/);
    await pressButton('Edit');
    await fillField('Amount', '800');

    await pressButton('Save');

    expect(getStatementRows()).toEqual([
      'Payment received, Mar 1, Credit 250.00, Balance 550.00',
      'Invoice issued, Mar 1, Debit 800.00, Balance 800.00',
    ]);
  });

  test('the new balance of an edit counts the transaction once', async () => {
    await renderCustomer([
      ['2027-03-01', 70000],
      ['2027-03-02', -25000],
    ]);
    await pressButton(/^Invoice issued, Mar 1/);
    await pressButton('Edit');

    await fillField('Amount', '800');

    expect(screen.getByText('€550.00')).toBeVisible();
  });

  test('an opening balance can change its direction', async () => {
    await renderLedger({
      seed: database =>
        insertCustomer(database, {
          name: 'Harbor Café',
          openingBalance: { amountMinor: 35000, date: '2027-01-01' },
        }),
    });
    await openCustomer('Harbor Café');
    await pressButton(/^Opening balance/);
    await pressButton('Edit');
    await selectOption('We owe');

    await pressButton('Save');

    expect(getStatementRows()).toEqual([
      'Opening balance, Jan 1, Credit 350.00, Balance −350.00',
    ]);
  });

  test('a long press opens the sheet from which it is deleted', async () => {
    await renderCustomer([['2027-03-01', 70000]]);
    fireEvent(
      screen.getByRole('button', { name: /^Invoice issued/ }),
      'longPress',
    );
    await pressButton('Delete');

    await pressButton('Delete transaction');

    expect(screen.getByText('No transactions in this year')).toBeVisible();
  });
});
