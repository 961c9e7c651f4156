import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

async function completeSetup() {
  await renderApp();
  await fillField('Company name', 'Atlas Wholesale');
  await pressButton('Get started');
}

test('company setup leads to the empty customer list', async () => {
  await completeSetup();

  expect(
    screen.getByRole('heading', { name: 'Atlas Wholesale' }),
  ).toBeVisible();
  expect(screen.getByText('No customers yet')).toBeVisible();
});

test('company setup makes no network request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await completeSetup();

  expect(fetchSpy).not.toHaveBeenCalled();
});
