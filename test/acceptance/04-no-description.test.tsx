import { renderLedger } from '../renderLedger';
import { addCustomer, addTransaction, getStatementRows } from '../userActions';

test('a transaction without a description is saved and listed', async () => {
  await renderLedger();
  await addCustomer('Demo Trading');

  await addTransaction('Invoice issued', '75');

  expect(getStatementRows()).toEqual([
    'Invoice issued, Jun 14, Debit 75.00, Balance 75.00',
  ]);
});
