import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderCustomerDetail } from '../../../test/renderLedger';
import { getCustomerNames, pressButton } from '../../../test/userActions';

function ThrowingDatePicker(): never {
  throw new Error('Injected render failure');
}

beforeEach(async () => {
  await renderCustomerDetail([], {
    services: { ...createFakeServices(), DatePicker: ThrowingDatePicker },
  });
  await pressButton('Add transaction');
  // React logs each error that a boundary catches.
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  await pressButton(/^Date, /);
  errorSpy.mockRestore();
});

test('a render error replaces the screen with a message', () => {
  expect(
    screen.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeVisible();
});

test('Try again returns to the customer list of the open ledger', async () => {
  await pressButton('Try again');

  expect(getCustomerNames()).toEqual(['Harbor Café']);
});
