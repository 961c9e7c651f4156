import { screen } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import { insertTestCustomer } from '../../../test/createTestDatabase';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp, restartApp } from '../../../test/renderApp';
import { renderLedger } from '../../../test/renderLedger';
import {
  createBackupDevice,
  exportBackupBytes,
  PASSWORD,
} from '../../../test/storage/testBackups';
import { createTestLedger } from '../../../test/storage/testLedgers';
import {
  fillField,
  getCustomerNames,
  pressButton,
  selectTab,
} from '../../../test/userActions';

let backupBytes: Uint8Array;

beforeAll(async () => {
  const services = createBackupDevice();
  backupBytes = await exportBackupBytes(
    services,
    await createTestLedger(services, 'Atlas Foods', 5500),
  );
});

async function pickBackup(services: FakeServices, bytes = backupBytes) {
  services.documentPicker.queueDocument('backup.saldora', bytes);
  await pressButton('Choose backup file');
}

async function unlockBackup(services: FakeServices, password = PASSWORD) {
  await pickBackup(services);
  await fillField('Password', password);
  await pressButton('Open backup');
}

async function openRestoreFromSettings() {
  const { services } = await renderLedger({
    services: createBackupDevice(),
    seed: database => insertTestCustomer(database, 'Luna Bistro'),
  });
  await selectTab('Settings');
  await pressButton('Import backup');
  return services;
}

test('a backup restores on a fresh install', async () => {
  const { services } = await renderApp({ services: createBackupDevice() });
  await pressButton('Restore a backup');
  await unlockBackup(services);

  await pressButton('Restore this backup');

  expect(await screen.findByLabelText('Receivables: €55.00')).toBeVisible();
});

test('a backup restores over a ledger that cannot be unlocked', async () => {
  const { services } = await renderLedger({ services: createBackupDevice() });
  services.keyStore.entries.clear();
  await restartApp(services);
  await pressButton('Import a backup');
  await unlockBackup(services);

  await pressButton('Restore this backup');

  expect(
    await screen.findByRole('heading', { name: 'Atlas Foods' }),
  ).toBeVisible();
});

test('the backup is shown beside the current ledger before it replaces it', async () => {
  await unlockBackup(await openRestoreFromSettings());

  expect(await screen.findByText('Atlas Foods')).toBeVisible();
  expect(screen.getByText('Atlas Wholesale')).toBeVisible();
});

test('replacing the ledger shows only the restored customers', async () => {
  await unlockBackup(await openRestoreFromSettings());

  await pressButton('Replace with this backup');

  expect(
    await screen.findByRole('heading', { name: 'Atlas Foods' }),
  ).toBeVisible();
  expect(getCustomerNames()).toEqual(['Harbor Café']);
});

test('cancelling at the comparison keeps the current ledger', async () => {
  await unlockBackup(await openRestoreFromSettings());

  await pressButton('Cancel');
  await selectTab('Customers');

  expect(getCustomerNames()).toEqual(['Luna Bistro']);
});

describe('a failed replacement', () => {
  beforeEach(async () => {
    const services = await openRestoreFromSettings();
    await unlockBackup(services);
    jest
      .spyOn(services.keyStore, 'set')
      .mockRejectedValueOnce(new Error('Keystore is unavailable'));
    await pressButton('Replace with this backup');
  });

  test('shows a message', async () => {
    expect(
      await screen.findByRole('alert', { name: /nothing was changed/ }),
    ).toBeVisible();
  });

  test('keeps the current ledger open', async () => {
    await pressButton('Cancel');
    await selectTab('Customers');

    expect(getCustomerNames()).toEqual(['Luna Bistro']);
  });
});

test('a wrong password is reported at its field', async () => {
  await unlockBackup(await openRestoreFromSettings(), 'incorrect horse');

  expect(
    await screen.findByRole('alert', {
      name: /^This password does not open the backup/,
    }),
  ).toBeVisible();
});

test.each([
  [
    'a photo',
    () => Buffer.alloc(4096, 'ffd8ffe0', 'hex'),
    /^This file is not a Saldora backup/,
  ],
  [
    'a file truncated at 60%',
    () => backupBytes.subarray(0, Math.floor(backupBytes.length * 0.6)),
    /^This backup is damaged/,
  ],
])(
  '%s is refused with the cause',
  async (_description, getBytes, expectedMessage) => {
    await pickBackup(await openRestoreFromSettings(), getBytes());

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
  },
);
