import { Buffer } from 'buffer';
import {
  createFakeServices,
  type FakeServices,
} from '../../../test/fakes/createFakeServices';
import { setTimeZone } from '../../../test/setTimeZone';
import { collectOutcomes, FAULTS } from '../../../test/storage/faultInjection';
import {
  createBackupDevice,
  exportBackupBytes,
  ignoreProgress,
  inspectBytes,
  PASSWORD,
  verifyBytes,
} from '../../../test/storage/testBackups';
import {
  copyDevice,
  createTestLedger,
  getCurrentLedger,
  readStoredState,
  describeLedgerAfterRestart,
} from '../../../test/storage/testLedgers';
import { getBackupStatus, recordBackup } from '../../database/backupStatus';
import type { Database } from '../../database/database';
import { openLedger } from '../storage/openLedger';
import { createBackup } from './createBackup';

let services: FakeServices;
let database: Database;

beforeEach(async () => {
  services = createBackupDevice();
  database = await createTestLedger(services, 'Atlas Wholesale', 5500);
});

const runBackup = (password = PASSWORD) =>
  createBackup(services, database, password, ignoreProgress);

test('names the file after the local date', async () => {
  setTimeZone('Europe/Istanbul');
  services.clock.setCurrentTime(new Date('2026-12-31T21:30:00Z'));
  expect((await runBackup()).file).toEqual({
    path: '/cache/exports/backup_2027-01-01.saldora',
    mimeType: 'application/octet-stream',
  });
});

test('replaces an earlier export of the same day', async () => {
  await runBackup('first password');
  const bytes = await exportBackupBytes(services, database);
  const { summary } = await verifyBytes(services, bytes);
  expect(summary.transactionCount).toBe(1);
});

test.each(['', '1234567', '😀😀😀😀', 'e\u0301'.repeat(7)])(
  'rejects the short password %p',
  async password => {
    await expect(runBackup(password)).rejects.toMatchObject({
      code: 'passwordTooShort',
    });
  },
);

test('accepts a password of 8 characters', async () => {
  expect((await runBackup('12345678')).file.path).toMatch(/\.saldora$/);
});

test('contains no plaintext', async () => {
  const bytes = await exportBackupBytes(services, database);
  expect(bytes.toString('latin1')).not.toMatch(
    /SQLite format|CREATE TABLE|Wholesale|Harbor|Espresso|correct horse/,
  );
});

test.each(['base64', 'hex', 'latin1'] as const)(
  'does not contain the key in %s',
  async encoding => {
    const [key = ''] = services.keyStore.entries.values();
    const bytes = await exportBackupBytes(services, database);
    expect(bytes.toString('latin1')).not.toContain(
      Buffer.from(key, 'base64').toString(encoding),
    );
  },
);

test('uses a new salt and nonce for each backup', async () => {
  const device = createFakeServices();
  const ledger = await createTestLedger(device, 'Atlas', 100);
  const exportHeader = async () =>
    (await inspectBytes(device, await exportBackupBytes(device, ledger)))
      .header;
  const [first, second] = [await exportHeader(), await exportHeader()];
  expect(second.salt).not.toEqual(first.salt);
  expect(second.nonce).not.toEqual(first.nonce);
});

test('does not count as a backup until it is recorded', async () => {
  await runBackup();
  expect((await getBackupStatus(database)).lastBackupAt).toBeNull();
});

test('returns a marker that clears the pending changes', async () => {
  await recordBackup(database, (await runBackup()).marker);
  expect(await getBackupStatus(database)).toMatchObject({
    lastBackupAt: '2027-06-14T12:00:00.000Z',
    oldestPendingChangeAt: null,
  });
});

test('deletes its temporary snapshot', async () => {
  await runBackup();
  const { listFileNames, temporaryDirectory } = services.fileSystem;
  expect(await listFileNames(temporaryDirectory)).toEqual([]);
});

test('fails when the stored key does not open the snapshot', async () => {
  const { keyEntryName } = await getCurrentLedger(services);
  await services.keyStore.set(
    keyEntryName,
    Buffer.alloc(32, 9).toString('base64'),
  );
  await expect(runBackup()).rejects.toMatchObject({ code: 'writeFailed' });
});

test('fails when a short write goes unreported', async () => {
  jest.spyOn(services.fileSystem, 'appendBytes').mockResolvedValue();
  await expect(runBackup()).rejects.toMatchObject({ code: 'writeFailed' });
});

describe('with a 2 MB ledger', () => {
  beforeEach(() =>
    database.write(({ execute }) =>
      execute('UPDATE customers SET note = hex(randomblob(1000000))'),
    ),
  );

  test('reads at most 512 KiB at a time to export and to verify', async () => {
    const readBytes = jest.spyOn(services.fileSystem, 'readBytes');
    await verifyBytes(services, await exportBackupBytes(services, database));
    const lengths = readBytes.mock.calls.map(([, , length]) => length);
    expect(Math.max(...lengths)).toBe(524288);
  });

  test('reports progress that rises to 1', async () => {
    const fractions: number[] = [];
    await createBackup(services, database, PASSWORD, fraction =>
      fractions.push(fraction),
    );
    expect(fractions.length).toBeGreaterThan(8);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});

test.each(FAULTS)(
  'keeps the ledger and returns no partial file after %s in any step',
  async fault => {
    const expectedState = await readStoredState(services);
    const outcomes = await collectOutcomes(
      fault,
      () => copyDevice(services),
      async run => {
        const opened = await openLedger(run.services);
        if (opened.status !== 'open') {
          return opened.status;
        }
        const result = await run.runWithFault(async () => {
          const { file } = await createBackup(
            run.services,
            opened.database,
            PASSWORD,
            ignoreProgress,
          );
          const bytes = run.device.fileSystem.readFile(file.path);
          await expect(verifyBytes(run.device, bytes)).resolves.toBeDefined();
        });
        expect(await readStoredState(run.device)).toEqual(expectedState);
        return `${result}, ${await describeLedgerAfterRestart(run.device)}`;
      },
    );
    expect(outcomes).toEqual([
      'resolved, Atlas Wholesale: 5500',
      'writeFailed, Atlas Wholesale: 5500',
    ]);
  },
);
