import type { FakeServices } from '../../../test/fakes/createFakeServices';
import {
  createBackupDevice,
  exportBackupBytes,
  ignoreProgress,
  inspectBytes,
  PASSWORD,
  restoreBytes,
  verifyBytes,
} from '../../../test/storage/testBackups';
import {
  createTestLedger,
  describeLedger,
  getCurrentLedger,
  readStoredState,
  reopenLedger,
  describeLedgerAfterRestart,
} from '../../../test/storage/testLedgers';
import { getBackupStatus } from '../../database/backupStatus';
import type { Database } from '../../database/database';
import { setLedgerAside } from '../storage/setLedgerAside';
import { commitRestore, discardBackup, verifyBackup } from './restoreBackup';

let backupBytes: Uint8Array;
let services: FakeServices;
let database: Database;

const listTemporaryFiles = () =>
  services.fileSystem.listFileNames(services.fileSystem.temporaryDirectory);

beforeAll(async () => {
  const device = createBackupDevice();
  device.clock.setCurrentTime(new Date('2027-06-02T08:30:00.250Z'));
  const ledger = await createTestLedger(device, 'New', 5500);
  backupBytes = await exportBackupBytes(device, ledger);
});

beforeEach(async () => {
  services = createBackupDevice();
  database = await createTestLedger(services, 'Old', 100);
});

test('restores a row saved just before the backup on a fresh install', async () => {
  const device = createBackupDevice();
  await restoreBytes(device, backupBytes, null);
  expect(await describeLedgerAfterRestart(device)).toBe('New: 5500');
});

test('reports the date and the summary of a verified backup', async () => {
  expect(await verifyBytes(services, backupBytes)).toMatchObject({
    createdAt: '2027-06-02T08:30:00.250Z',
    summary: {
      companyName: 'New',
      openYear: 2027,
      customerCount: 1,
      transactionCount: 1,
      lastTransactionDate: '2027-06-01',
    },
  });
});

test('accepts the correct password after an incorrect one', async () => {
  const backup = await inspectBytes(services, backupBytes);
  await expect(
    verifyBackup(services, backup, 'wrong password', ignoreProgress),
  ).rejects.toMatchObject({ code: 'wrongPassword' });
  await expect(
    verifyBackup(services, backup, PASSWORD, ignoreProgress),
  ).resolves.toMatchObject({ summary: { companyName: 'New' } });
});

test('accepts another Unicode form of the password', async () => {
  const bytes = await exportBackupBytes(services, database, 'Caf\u00e9 2027');
  await expect(
    verifyBytes(services, bytes, 'Cafe\u0301 ２０２７'),
  ).resolves.toMatchObject({ summary: { companyName: 'Old' } });
});

test('deletes every file of a discarded backup', async () => {
  const expectedState = await readStoredState(services);
  await discardBackup(services, await verifyBytes(services, backupBytes));
  expect(await readStoredState(services)).toEqual(expectedState);
  expect(await listTemporaryFiles()).toEqual([]);
});

test('resolves with the restored ledger as the only open one', async () => {
  const restored = await restoreBytes(services, backupBytes, database);
  expect(await describeLedger(restored)).toBe('New: 5500');
  expect(services.databaseDriver.getOpenConnectionCount()).toBe(1);
});

test('deletes the replaced ledger, its key and the temporary files', async () => {
  await restoreBytes(services, backupBytes, database);
  const { databasePath, keyEntryName } = await getCurrentLedger(services);
  const { files, keys } = await readStoredState(services);
  expect(Object.keys(files)).toEqual([databasePath]);
  expect(Object.keys(keys)).toEqual([keyEntryName]);
  expect(await listTemporaryFiles()).toEqual([]);
});

test('marks the restored ledger as backed up at the time of the backup', async () => {
  const restored = await restoreBytes(services, backupBytes, database);
  expect(await getBackupStatus(restored)).toMatchObject({
    lastBackupAt: '2027-06-02T08:30:00.250Z',
    oldestPendingChangeAt: null,
  });
});

test('backs up a restored ledger again', async () => {
  await restoreBytes(services, backupBytes, database);
  const bytes = await exportBackupBytes(services, await reopenLedger(services));
  const restored = await restoreBytes(createBackupDevice(), bytes, null);
  expect(await describeLedger(restored)).toBe('New: 5500');
});

test('restores an earlier backup of the same ledger', async () => {
  const bytes = await exportBackupBytes(services, database);
  await database.write(({ execute }) => execute('DELETE FROM transactions'));
  await restoreBytes(services, bytes, database);
  expect(await describeLedgerAfterRestart(services)).toBe('Old: 100');
});

test('keeps a ledger that was set aside', async () => {
  await setLedgerAside(services);
  const expectedState = await readStoredState(services);
  const secondDatabase = await createTestLedger(services, 'Second', 200);
  await restoreBytes(services, backupBytes, secondDatabase);
  expect(await readStoredState(services)).toMatchObject(expectedState);
});

test('commits the same backup after a failed attempt', async () => {
  const backup = await verifyBytes(services, backupBytes);
  jest.spyOn(services.keyStore, 'get').mockRejectedValueOnce(new Error('busy'));
  await expect(commitRestore(services, backup, database)).rejects.toMatchObject(
    { code: 'writeFailed' },
  );
  await commitRestore(services, backup, database);
  expect(await describeLedgerAfterRestart(services)).toBe('New: 5500');
});

test('reports an unreported short write as writeFailed', async () => {
  jest.spyOn(services.fileSystem, 'appendBytes').mockResolvedValue();
  await expect(verifyBytes(services, backupBytes)).rejects.toMatchObject({
    code: 'writeFailed',
  });
});
