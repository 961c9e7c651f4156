import { screen } from '@testing-library/react-native';
import { insertTestCustomer } from '../createTestDatabase';
import { renderLedger } from '../renderLedger';
import {
  fillField,
  getStatementRows,
  openCustomer,
  pressButton,
  selectOption,
  selectTab,
} from '../userActions';

beforeEach(async () => {
  await renderLedger({
    company: { openYear: 2026 },
    async seed(database) {
      await insertTestCustomer(database, 'Harbor Café', [
        ['2026-03-01', 20000],
      ]);
      await insertTestCustomer(database, 'Luna Bistro', [
        ['2026-04-01', -5000],
      ]);
    },
  });
  await selectTab('Reports');
  await pressButton(/Close 2026 and carry balances/);
  await fillField('Type 2026 to confirm', '2026');
  await pressButton('Close 2026 and carry balances');
  await pressButton('Go to customers');
});

test('the open year increases', () => {
  expect(
    screen.getByRole('button', { name: 'Fiscal year 2027' }),
  ).toBeVisible();
});

test.each([
  [
    'Harbor Café',
    'Opening balance, Jan 1, From 2026, Debit 200.00, Balance 200.00',
  ],
  [
    'Luna Bistro',
    'Opening balance, Jan 1, From 2026, Credit 50.00, Balance −50.00',
  ],
])(
  'the new year of %s starts with an opening balance row',
  async (name, expectedRow) => {
    await openCustomer(name);

    expect(getStatementRows()).toEqual([expectedRow]);
  },
);

test('the totals do not change', () => {
  expect(
    screen.getByRole('button', { name: 'Receivables: €200.00' }),
  ).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Payables: €50.00' }),
  ).toBeVisible();
});

test('the rows of the closed year are shown as read-only', async () => {
  await openCustomer('Harbor Café');
  await pressButton('Fiscal year 2027');
  await selectOption(/^2026/);

  expect(
    screen.getByText('2026 is closed. Its entries are read-only.'),
  ).toBeVisible();
  expect(getStatementRows()).toEqual([
    'Invoice issued, Mar 1, Debit 200.00, Balance 200.00',
  ]);
});
