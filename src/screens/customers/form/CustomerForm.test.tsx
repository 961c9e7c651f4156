import { act, fireEvent, screen } from '@testing-library/react-native';
import { insertTestCustomer } from '../../../../test/createTestDatabase';
import { renderLedger } from '../../../../test/renderLedger';
import {
  addCustomer,
  fillField,
  getCustomerNames,
  getStatementRows,
  openCustomer,
  pickDate,
  pressButton,
  selectOption,
} from '../../../../test/userActions';
import { deleteCustomer } from '../../../database/customerDeletion';
import { insertCustomer } from '../../../database/customers';
import { closeFiscalYear } from '../../../database/yearEnd';

async function startNewCustomer(name = 'Harbor Café') {
  const app = await renderLedger();
  await pressButton('Add customer');
  await fillField('Name', name);
  return app;
}

test('a new customer appears in the list after going back from the detail', async () => {
  await renderLedger();
  await addCustomer('Harbor Café');

  await pressButton('Back');

  expect(getCustomerNames()).toEqual(['Harbor Café']);
});

test('an opening balance is dated 1 January by default', async () => {
  await startNewCustomer();
  await fillField('Opening balance', '350');

  await pressButton('Save');

  expect(getStatementRows()).toEqual([
    'Opening balance, Jan 1, Debit 350.00, Balance 350.00',
  ]);
});

test('an opening balance takes the chosen direction and date', async () => {
  await startNewCustomer();
  await fillField('Opening balance', '350');
  await selectOption('We owe');
  await pickDate('Opening balance date', '2027-02-03');

  await pressButton('Save');

  expect(getStatementRows()).toEqual([
    'Opening balance, Feb 3, Credit 350.00, Balance −350.00',
  ]);
});

test.each([
  ['Name', ' ', 'Enter a name.'],
  ['Name', 'x'.repeat(121), 'Use at most 120 characters.'],
  [
    'E-mail',
    'harbor.example',
    'Enter an e-mail address like name@example.com.',
  ],
  ['Opening balance', '7.125', 'Use at most 2 decimal places.'],
])(
  'an invalid %s gets a message and keeps its text',
  async (label, text, expectedMessage) => {
    await startNewCustomer();
    await fillField(label, text);

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
    expect(screen.getByLabelText(label).props.value).toBe(text);
  },
);

test('a duplicate name is refused with the existing spelling', async () => {
  await renderLedger({
    seed: database => insertTestCustomer(database, 'ВЕГА Опт'),
  });

  await addCustomer('вега  опт');

  expect(
    screen.getByRole('alert', {
      name: 'You already have a customer named ВЕГА Опт.',
    }),
  ).toBeVisible();
});

test('the duplicate message stays when the name field loses focus', async () => {
  await renderLedger({
    seed: database => insertTestCustomer(database, 'Luna Bistro'),
  });
  await addCustomer('luna bistro');

  await act(async () => fireEvent(screen.getByLabelText('Name'), 'blur'));

  expect(
    screen.getByRole('alert', { name: /^You already have a customer/ }),
  ).toBeVisible();
});

test('the name of a deleted customer offers to restore that customer', async () => {
  await renderLedger({
    company: { openYear: 2026 },
    async seed(database) {
      const customerId = await insertTestCustomer(database, 'Luna Bistro', [
        ['2026-05-01', 4200],
      ]);
      await closeFiscalYear(database, 2026);
      await deleteCustomer(database, customerId);
    },
  });
  await addCustomer('luna bistro');

  await pressButton('Restore Luna Bistro');

  expect(screen.getByText('€42.00')).toBeVisible();
});

test('an edit returns to the detail with the new name', async () => {
  await renderLedger({
    seed: database => insertTestCustomer(database, 'Luna Bistro'),
  });
  await openCustomer('Luna Bistro');
  await pressButton('Edit customer');
  await fillField('Name', 'LUNA BISTRO');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'LUNA BISTRO' })).toBeVisible();
});

test('an imported e-mail list does not block an edit of another field', async () => {
  await renderLedger({
    seed: database =>
      insertCustomer(database, {
        name: 'Luna Bistro',
        email: 'a@luna.example; b@luna.example',
      }),
  });
  await openCustomer('Luna Bistro');
  await pressButton('Edit customer');
  await fillField('Name', 'Luna Bar');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Luna Bar' })).toBeVisible();
});

test('Keep editing returns to the typed text', async () => {
  await startNewCustomer();
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor Café');
});

test('Discard changes leaves without saving', async () => {
  await startNewCustomer();
  await pressButton('Close');

  await pressButton('Discard changes');

  expect(screen.getByText('No customers yet')).toBeVisible();
});

test('an untouched form closes without a confirmation', async () => {
  await renderLedger();
  await pressButton('Add customer');

  await pressButton('Close');

  expect(screen.getByText('No customers yet')).toBeVisible();
});
