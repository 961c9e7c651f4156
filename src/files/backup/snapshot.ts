import { getLedgerSummary } from '../../database/company';
import { type Database, openDatabase } from '../../database/database';
import { migrateDatabase } from '../../database/migrations';
import { selectRow } from '../../database/sql';
import type { LedgerSummary } from '../../domain/types';
import { cleanUpOnFailure } from '../storage/failureHandling';
import type { StorageServices } from '../storage/ledgerFiles';

/** An encrypted copy of a ledger in the temporary directory. */
export interface Snapshot {
  path: string;
  key: string;
}

export function generateSnapshotPath({
  fileSystem,
  cryptography,
}: StorageServices): string {
  return `${fileSystem.temporaryDirectory}/${cryptography.generateUuid()}.db`;
}

/** The copy is consistent, has the same key, and is flushed to storage. */
export async function copyDatabase(
  database: Database,
  targetPath: string,
): Promise<void> {
  // Not `write`: VACUUM fails inside a transaction.
  await database.read(context =>
    context.execute('VACUUM INTO ?', [targetPath]),
  );
}

export async function withOpenSnapshot<Result>(
  services: StorageServices,
  { path, key }: Snapshot,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(services, { path, key, mustExist: true });
  const result = await cleanUpOnFailure(
    () => operation(database),
    database.close,
  );
  await database.close();
  return result;
}

/** Migrates the snapshot and reads all of its pages. */
export function verifySnapshot(
  services: StorageServices,
  snapshot: Snapshot,
): Promise<LedgerSummary> {
  return withOpenSnapshot(services, snapshot, async database => {
    await migrateDatabase(database);
    const { quick_check: checkResult } = await database.read(context =>
      selectRow<{ quick_check: string }>(context, 'PRAGMA quick_check(1)'),
    );
    if (checkResult !== 'ok') {
      throw new Error(`quick_check of ${snapshot.path} found: ${checkResult}`);
    }
    return getLedgerSummary(database);
  });
}
