import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderCustomerDetail, renderLedger } from '../../../test/renderLedger';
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
import { insertCustomer } from '../../database/customers';

describe('a new transaction', () => {
  test.each([
    [10000, 'Payment received, Jun 14, Credit 40.00, Balance 60.00'],
    [-10000, 'Payment made, Jun 14, Debit 40.00, Balance −60.00'],
  ])(
    'Payment presets the type that reduces a balance of %d',
    async (balanceMinor, expectedRow) => {
      await renderCustomerDetail([['2027-03-01', balanceMinor]]);
      await pressButton('Payment');
      await fillField('Amount', '40');

      await pressButton('Save');

      expect(getStatementRows()[0]).toBe(expectedRow);
    },
  );

  test('Settle in full brings the balance to zero', async () => {
    await renderCustomerDetail([['2027-03-01', 1448000]]);
    await pressButton('Add transaction');

    await pressButton('Settle in full · €14,480.00');
    await pressButton('Save');

    expect(getStatementRows()[0]).toBe(
      'Payment received, Jun 14, Credit 14,480.00, Balance 0.00',
    );
  });

  test('the new balance is shown before saving', async () => {
    await renderCustomerDetail([['2027-03-01', 10000]]);
    await pressButton('Payment');

    await fillField('Amount', '130');

    expect(screen.getByText('−€30.00')).toBeVisible();
  });

  test('the row shows the chosen date, document number and description', async () => {
    await renderCustomerDetail();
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
    await renderCustomerDetail();

    await addTransaction('Invoice issued', '42');

    expect(screen.getByText('Transaction saved')).toBeOnTheScreen();
  });

  test('pressing Save twice writes one row', async () => {
    await renderCustomerDetail();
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
    const { failStatements } = await renderCustomerDetail();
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
    await renderCustomerDetail([['2027-03-01', 99999999999999]]);

    await addTransaction('Invoice issued', '0.01');

    expect(
      screen.getByRole('alert', {
        name: /^This would make the balance too large/,
      }),
    ).toBeVisible();
  });
});

describe('an existing transaction', () => {
  test('an edit recalculates the running balances', async () => {
    await renderCustomerDetail([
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
    await renderCustomerDetail([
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
    await renderCustomerDetail([['2027-03-01', 70000]]);
    fireEvent(
      screen.getByRole('button', { name: /^Invoice issued/ }),
      'longPress',
    );
    await pressButton('Delete');

    await pressButton('Delete transaction');

    expect(screen.getByText('No transactions in this year')).toBeVisible();
  });
});
