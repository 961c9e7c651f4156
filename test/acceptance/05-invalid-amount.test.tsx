import { screen } from '@testing-library/react-native';
import { renderLedger } from '../renderLedger';
import { addCustomer, addTransaction } from '../userActions';

test.each([
  ['0', 'Enter an amount greater than 0.'],
  ['abc', 'Enter the amount in digits, without letters or symbols.'],
])(
  'the amount "%s" blocks the save and stays in its field',
  async (amount, expectedMessage) => {
    await renderLedger();
    await addCustomer('Demo Trading');

    await addTransaction('Invoice issued', amount);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amount);
  },
);
