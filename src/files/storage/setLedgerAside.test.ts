import {
  createFakeServices,
  type FakeServices,
} from '../../../test/fakes/createFakeServices';
import { collectOutcomes, FAULTS } from '../../../test/storage/faultInjection';
import {
  COMPANY_INPUT,
  copyDevice,
  createTestLedger,
  getCurrentLedger,
  readStoredState,
  describeLedgerAfterRestart,
  startSpilledTransaction,
} from '../../../test/storage/testLedgers';
import type { Database } from '../../database/database';
import { createLedger } from './createLedger';
import { setLedgerAside } from './setLedgerAside';

let services: FakeServices;
let database: Database;

beforeEach(async () => {
  services = createFakeServices();
  database = await createTestLedger(services, 'Old', 100);
});

test('leads to setup at the next launch', async () => {
  await setLedgerAside(services);
  expect(await describeLedgerAfterRestart(services)).toBe('missing');
});

test('does nothing without a current ledger', async () => {
  const device = createFakeServices();
  await setLedgerAside(device);
  expect(await readStoredState(device)).toEqual({ files: {}, keys: {} });
});

test('opens the newest ledger after 11 fresh starts', async () => {
  for (let count = 1; count <= 11; count++) {
    await setLedgerAside(services);
    await createTestLedger(services, 'New', count);
  }
  expect(await describeLedgerAfterRestart(services)).toBe('New: 11');
});

test('keeps a hot journal with its database', async () => {
  await startSpilledTransaction(database);
  const device = await copyDevice(services);
  const { setAsideMarkerPath } = await getCurrentLedger(device);
  await setLedgerAside(device);
  await createTestLedger(device, 'New', 200);

  const { databasePath } = await getCurrentLedger(device);
  await device.fileSystem.deleteFile(databasePath);
  await device.fileSystem.deleteFile(setAsideMarkerPath);
  expect(await describeLedgerAfterRestart(device)).toBe('Old: 100');
});

test.each(FAULTS)(
  'keeps the old file and key after %s in any step of a fresh start',
  async fault => {
    const expectedState = await readStoredState(services);
    const outcomes = await collectOutcomes(
      fault,
      () => copyDevice(services),
      async run => {
        const result = await run.runWithFault(async () => {
          await setLedgerAside(run.services);
          await createLedger(run.services, COMPANY_INPUT);
        });
        const ledger = await describeLedgerAfterRestart(run.device);
        expect(await readStoredState(run.device)).toMatchObject(expectedState);
        return `${result}, ${ledger}`;
      },
    );
    expect(outcomes).toEqual([
      'resolved, Atlas Wholesale: 0',
      'writeFailed, Old: 100',
      'writeFailed, missing',
    ]);
  },
);
