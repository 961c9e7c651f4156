import { Buffer } from 'buffer';
import {
  createFakeServices,
  type FakeServices,
} from '../../../test/fakes/createFakeServices';
import { collectOutcomes, FAULTS } from '../../../test/storage/faultInjection';
import {
  copyDevice,
  createTestLedger,
  getCurrentLedger,
  readStoredState,
  describeLedgerAfterRestart,
  startSpilledTransaction,
} from '../../../test/storage/testLedgers';
import type { Database } from '../../database/database';
import type { LedgerFiles } from './ledgerFiles';
import { openLedger } from './openLedger';

let services: FakeServices;
let database: Database;
let files: LedgerFiles;

beforeEach(async () => {
  services = createFakeServices();
  database = await createTestLedger(services, 'Atlas', 5500);
  files = await getCurrentLedger(services);
});

test('reports a fresh installation as missing', async () => {
  expect(await describeLedgerAfterRestart(createFakeServices())).toBe(
    'missing',
  );
});

test('reports a key without a database as missing', async () => {
  await services.fileSystem.deleteFile(files.databasePath);
  expect(await describeLedgerAfterRestart(services)).toBe('missing');
});

test('opens the stored ledger', async () => {
  expect(await describeLedgerAfterRestart(services)).toBe('Atlas: 5500');
});

test('opens the ledger after the key store has thrown once', async () => {
  jest.spyOn(services.keyStore, 'get').mockRejectedValueOnce(new Error('busy'));
  expect(await describeLedgerAfterRestart(services)).toBe('locked');
  expect(await describeLedgerAfterRestart(services)).toBe('Atlas: 5500');
});

test.each<[string, () => Promise<void>]>([
  ['a missing key', () => services.keyStore.reset(files.keyEntryName)],
  [
    'a wrong key',
    () =>
      services.keyStore.set(
        files.keyEntryName,
        Buffer.alloc(32, 9).toString('base64'),
      ),
  ],
  ['a malformed key', () => services.keyStore.set(files.keyEntryName, '')],
  [
    'an empty file',
    () => services.fileSystem.writeBytes(files.databasePath, new Uint8Array()),
  ],
  [
    'an overwritten file',
    () =>
      services.fileSystem.writeBytes(files.databasePath, Buffer.alloc(8192, 3)),
  ],
])('reports %s as locked and changes nothing', async (_name, applyDamage) => {
  await applyDamage();
  const expectedState = await readStoredState(services);
  expect(await describeLedgerAfterRestart(services)).toBe('locked');
  expect(await readStoredState(services)).toEqual(expectedState);
});

test('refuses data from a newer version and changes nothing', async () => {
  await database.write(({ execute }) => execute('PRAGMA user_version = 999'));
  const expectedState = await readStoredState(services);
  expect(await describeLedgerAfterRestart(services)).toBe('newerDataVersion');
  expect(await readStoredState(services)).toEqual(expectedState);
  expect(services.databaseDriver.getOpenConnectionCount()).toBe(0);
});

test('rolls back a write that a killed process left in the file', async () => {
  await startSpilledTransaction(database);
  const device = await copyDevice(services);
  expect(await device.fileSystem.exists(`${files.databasePath}-journal`)).toBe(
    true,
  );
  expect(await describeLedgerAfterRestart(device)).toBe('Atlas: 5500');
});

test('deletes the exports of the previous launch', async () => {
  const path = `${services.fileSystem.exportDirectory}/report.pdf`;
  await services.fileSystem.writeBytes(path, Uint8Array.of(1));
  await describeLedgerAfterRestart(services);
  expect(await services.fileSystem.exists(path)).toBe(false);
});

test.each(FAULTS)('changes nothing after %s in any step', async fault => {
  const expectedState = await readStoredState(services);
  const outcomes = await collectOutcomes(
    fault,
    () => copyDevice(services),
    async run => {
      await run.runWithFault(() => openLedger(run.services));
      expect(await readStoredState(run.device)).toEqual(expectedState);
      return describeLedgerAfterRestart(run.device);
    },
  );
  expect(outcomes).toEqual(['Atlas: 5500']);
});
