import { screen } from '@testing-library/react-native';
import { closeFiscalYear } from '../../src/database/yearEnd';
import { insertTestCustomer } from '../createTestDatabase';
import { renderLedger } from '../renderLedger';
import { openCustomer, pressButton, selectOption } from '../userActions';

beforeEach(async () => {
  await renderLedger({
    company: { openYear: 2026 },
    async seed(database) {
      await insertTestCustomer(database, 'Harbor Café', [
        ['2026-03-01', 20000],
      ]);
      await closeFiscalYear(database, 2026);
    },
  });
  await openCustomer('Harbor Café');
  await pressButton('Fiscal year 2027');
  await selectOption(/^2026/);
});

test('a locked transaction has Edit and Delete disabled, with the reason', async () => {
  await pressButton(/^Invoice issued, Mar 1/);

  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  expect(
    screen.getByText(
      'This entry is in a closed year, so it cannot be changed.',
    ),
  ).toBeVisible();
});

test('a closed year takes no new transaction', () => {
  expect(
    screen.getByRole('button', { name: 'Add transaction' }),
  ).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Payment' })).toBeDisabled();
});
