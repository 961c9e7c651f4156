import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../test/userActions';

async function submitSetup(companyName = 'Atlas Wholesale') {
  await fillField('Company name', companyName);
  await pressButton('Get started');
}

test('the currency defaults to that of the device', async () => {
  await renderApp({
    services: createFakeServices({ deviceLocale: { currencyCode: 'GBP' } }),
  });

  expect(
    screen.getByRole('button', { name: 'Currency, GBP · £' }),
  ).toBeVisible();
});

test('a currency found by its name becomes the currency of the ledger', async () => {
  await renderApp();
  await pressButton(/^Currency, /);
  await fillField('Search currencies', 'yen');
  await selectOption(/^JPY/);

  await submitSetup();

  expect(screen.getByLabelText('Net position: ¥0')).toBeVisible();
});

test('the fiscal year list has the current year and the five before it', async () => {
  await renderApp();

  await pressButton('Fiscal year, 2027');

  expect(screen.getAllByRole('radio')).toHaveLength(6);
  expect(screen.getByRole('radio', { name: '2022' })).toBeVisible();
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
])('the company name "%s" is refused', async (companyName, expectedMessage) => {
  await renderApp();

  await submitSetup(companyName);

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
});

test('a failed setup shows a message and keeps the typed name', async () => {
  const { services } = await renderApp();
  jest
    .spyOn(services.keyStore, 'set')
    .mockRejectedValueOnce(new Error('Keystore is unavailable'));

  await submitSetup();

  expect(screen.getByRole('alert', { name: /^Could not save/ })).toBeVisible();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue(
    'Atlas Wholesale',
  );
});

test('a restart after setup opens the ledger', async () => {
  const { services } = await renderApp();
  await submitSetup();

  await restartApp(services);

  expect(
    screen.getByRole('heading', { name: 'Atlas Wholesale' }),
  ).toBeVisible();
});
