import {
  createTestDatabase,
  insertTestCustomer,
} from '../../test/createTestDatabase';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import {
  dismissBackupReminder,
  getBackupMarker,
  getBackupStatus,
  recordBackup,
} from './backupStatus';
import type { Database } from './database';

let services: FakeServices;
let database: Database;

function setCurrentDate(date: string): void {
  services.clock.setCurrentTime(new Date(date));
}

beforeEach(async () => {
  services = createFakeServices({ currentTime: new Date('2026-06-01') });
  database = await createTestDatabase({ services });
});

test('a new ledger has no pending change', async () => {
  expect(await getBackupStatus(database)).toEqual({
    lastBackupAt: null,
    oldestPendingChangeAt: null,
    reminderDismissedAt: null,
  });
});

test('keeps the time of the oldest pending change', async () => {
  await insertTestCustomer(database, 'Orsa');
  setCurrentDate('2026-06-09');
  await insertTestCustomer(database, 'Luna');

  expect(await getBackupStatus(database)).toMatchObject({
    oldestPendingChangeAt: '2026-06-01T00:00:00.000Z',
  });
});

test('a rejected write is not a pending change', async () => {
  await expect(insertTestCustomer(database, '')).rejects.toMatchObject({
    code: 'invalidInput',
  });
  expect((await getBackupStatus(database)).oldestPendingChangeAt).toBeNull();
});

test('recordBackup clears the changes that the backup holds', async () => {
  await insertTestCustomer(database, 'Orsa');
  setCurrentDate('2026-06-09');

  await recordBackup(database, await getBackupMarker(database));

  expect(await getBackupStatus(database)).toMatchObject({
    lastBackupAt: '2026-06-09T00:00:00.000Z',
    oldestPendingChangeAt: null,
  });
});

test('recordBackup keeps a change made after the marker pending', async () => {
  await insertTestCustomer(database, 'Orsa');
  setCurrentDate('2026-06-09');
  const marker = await getBackupMarker(database);
  await insertTestCustomer(database, 'Luna');

  await recordBackup(database, marker);

  expect(await getBackupStatus(database)).toMatchObject({
    oldestPendingChangeAt: '2026-06-09T00:00:00.000Z',
  });
});

test('dismissBackupReminder stores its time and is not a change', async () => {
  await dismissBackupReminder(database);
  expect(await getBackupStatus(database)).toMatchObject({
    reminderDismissedAt: '2026-06-01T00:00:00.000Z',
    oldestPendingChangeAt: null,
  });
});
