import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { collectOutcomes, FAULTS } from '../../../test/storage/faultInjection';
import {
  createBackupDevice,
  exportBackupBytes,
  restoreBytes,
} from '../../../test/storage/testBackups';
import {
  copyDevice,
  createTestLedger,
  describeLedger,
  readStoredState,
  describeLedgerAfterRestart,
} from '../../../test/storage/testLedgers';
import type { Database } from '../../database/database';
import { openLedger } from '../storage/openLedger';

let backupBytes: Uint8Array;
let oldDevice: FakeServices;

beforeAll(async () => {
  const device = createBackupDevice();
  const ledger = await createTestLedger(device, 'New', 5500);
  backupBytes = await exportBackupBytes(device, ledger);
  oldDevice = createBackupDevice();
  await createTestLedger(oldDevice, 'Old', 100);
});

describe.each(FAULTS)('with %s in any step of a restore', fault => {
  test('the open ledger and the next launch are both old or both new', async () => {
    const outcomes = await collectOutcomes(
      fault,
      () => copyDevice(oldDevice),
      async ({ device, services, runWithFault }) => {
        const opened = await openLedger(services);
        if (opened.status !== 'open') {
          return opened.status;
        }
        let database: Database = opened.database;
        const result = await runWithFault(async () => {
          database = await restoreBytes(services, backupBytes, database);
        });
        const description = await describeLedger(database);
        return `${result}, ${description}, ${await describeLedgerAfterRestart(device)}`;
      },
    );
    expect(outcomes).toEqual([
      'resolved, New: 5500, New: 5500',
      'writeFailed, Old: 100, Old: 100',
    ]);
  });

  test('a ledger that could not be unlocked keeps its file and key', async () => {
    const expectedState = await readStoredState(oldDevice);
    const outcomes = await collectOutcomes(
      fault,
      () => copyDevice(oldDevice),
      async run => {
        const result = await run.runWithFault(() =>
          restoreBytes(run.services, backupBytes, null),
        );
        const ledger = await describeLedgerAfterRestart(run.device);
        const state = await readStoredState(run.device);
        expect(state).toMatchObject(expectedState);
        return `${result}, ${ledger}, ${Object.keys(state.files).length} files`;
      },
    );
    expect(outcomes).toEqual([
      'resolved, New: 5500, 2 files',
      'writeFailed, Old: 100, 1 files',
    ]);
  });

  test('a fresh install has the new ledger or returns to setup', async () => {
    const outcomes = await collectOutcomes(
      fault,
      createBackupDevice,
      async ({ device, services, runWithFault }) => {
        const result = await runWithFault(() =>
          restoreBytes(services, backupBytes, null),
        );
        return `${result}, ${await describeLedgerAfterRestart(device)}`;
      },
    );
    expect(outcomes).toEqual(['resolved, New: 5500', 'writeFailed, missing']);
  });
});
