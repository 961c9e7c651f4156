import { screen } from '@testing-library/react-native';
import { renderLedger } from '../renderLedger';
import { addCustomer, addTransaction, pressButton } from '../userActions';

beforeEach(async () => {
  await renderLedger();
  await addCustomer('Demo Trading');
  await addTransaction('Invoice issued', '1,000.00');
  await addTransaction('Invoice accepted', '1,500.00');
});

test('an accepted invoice above the balance shows that we owe the difference', () => {
  expect(screen.getByText('−€500.00')).toBeVisible();
  expect(screen.getByText('We owe')).toBeVisible();
});

test('the difference appears in the payables total', async () => {
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Payables: €500.00' }),
  ).toBeVisible();
});
