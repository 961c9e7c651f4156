import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import {
  createTestLedger,
  getCurrentLedger,
} from '../../../test/storage/testLedgers';
import { getCustomerNames, pressButton } from '../../../test/userActions';
import type { Database } from '../../database/database';

async function createDevice(
  changeDatabase?: (database: Database) => Promise<unknown>,
) {
  const services = createFakeServices();
  const database = await createTestLedger(services, 'Atlas Wholesale', 5500);
  await changeDatabase?.(database);
  await database.close();
  return services;
}

async function renderWithoutKey() {
  const services = await createDevice();
  services.keyStore.entries.clear();
  return renderApp({ services });
}

test('a missing key shows that the data cannot be unlocked', async () => {
  await renderWithoutKey();

  expect(
    screen.getByRole('heading', { name: 'Data cannot be unlocked' }),
  ).toBeVisible();
});

test('Try again opens the ledger after the key store has failed once', async () => {
  const services = await createDevice();
  jest
    .spyOn(services.keyStore, 'get')
    .mockRejectedValueOnce(new Error('Keystore is busy'));
  await renderApp({ services });

  await pressButton('Try again');

  expect(getCustomerNames()).toEqual(['Harbor Café']);
});

test('Try again shows a message when the ledger is still locked', async () => {
  await renderWithoutKey();

  await pressButton('Try again');

  expect(screen.getByText('Your books are still locked.')).toBeVisible();
});

async function startFresh() {
  await pressButton('Start fresh');
  await pressButton('Start with empty books');
}

test('Start fresh leads to setup', async () => {
  await renderWithoutKey();

  await startFresh();

  expect(
    screen.getByRole('heading', { name: 'Welcome to Saldora' }),
  ).toBeVisible();
});

test('Start fresh keeps the locked file', async () => {
  const { services } = await renderWithoutKey();
  const { databasePath } = await getCurrentLedger(services);

  await startFresh();

  expect(await services.fileSystem.exists(databasePath)).toBe(true);
});

test('a ledger from a newer version asks for an update', async () => {
  const services = await createDevice(database =>
    database.write(({ execute }) => execute('PRAGMA user_version = 99')),
  );

  await renderApp({ services });

  expect(screen.getByRole('heading', { name: 'Update Saldora' })).toBeVisible();
});

test('a ledger without a readable company offers to import a backup', async () => {
  await renderApp({
    services: await createDevice(database =>
      database.write(({ execute }) => execute('DELETE FROM company')),
    ),
  });

  await pressButton('Import a backup');

  expect(
    screen.getByRole('button', { name: 'Choose backup file' }),
  ).toBeVisible();
});

test('Try again recovers from an unexpected launch error', async () => {
  const services = await createDevice();
  jest
    .spyOn(services.fileSystem, 'prepareDirectories')
    .mockRejectedValueOnce(new Error('I/O error'));
  await renderApp({ services });
  expect(
    screen.getByRole('heading', { name: 'Saldora could not start' }),
  ).toBeVisible();

  await pressButton('Try again');

  expect(getCustomerNames()).toEqual(['Harbor Café']);
});
