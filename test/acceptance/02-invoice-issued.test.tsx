import { screen } from '@testing-library/react-native';
import { renderLedger } from '../renderLedger';
import { addCustomer, addTransaction } from '../userActions';

test('an issued invoice of 1,000.00 shows that the customer owes it', async () => {
  await renderLedger();
  await addCustomer('Demo Trading');

  await addTransaction('Invoice issued', '1,000.00');

  expect(screen.getByText('€1,000.00')).toBeVisible();
  expect(screen.getByText('Customer owes')).toBeVisible();
});
