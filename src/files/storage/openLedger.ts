import { selectCompany } from '../../database/company';
import { type Database, openDatabase } from '../../database/database';
import { migrateDatabase } from '../../database/migrations';
import { AppError } from '../../domain/appError';
import { attemptCleanup } from './failureHandling';
import {
  deleteLedger,
  findCurrentLedger,
  type LedgerFiles,
  listLedgers,
  readLedgerKey,
  type StorageServices,
} from './ledgerFiles';

export type OpenLedgerResult =
  | { status: 'missing' }
  | { status: 'open'; database: Database }
  | { status: 'locked'; cause: unknown }
  | { status: 'newerDataVersion' };

async function deletePendingLedgers(services: StorageServices): Promise<void> {
  for (const ledger of await listLedgers(services)) {
    if (ledger.isPending) {
      await deleteLedger(services, ledger);
    }
  }
}

async function unlockLedger(
  services: StorageServices,
  files: LedgerFiles,
): Promise<Database> {
  const path = files.databasePath;
  // An empty file accepts any key, and migrating it would hide the loss.
  if ((await services.fileSystem.getSize(path)) === 0) {
    throw new Error(`Database file ${path} is empty`);
  }
  const key = await readLedgerKey(services, files);
  return openDatabase(services, { path, key, mustExist: true });
}

/**
 * Runs at launch and on "Try again", while no ledger is open. It also deletes
 * earlier exports and the files of an interrupted setup or restore.
 */
export async function openLedger(
  services: StorageServices,
): Promise<OpenLedgerResult> {
  await services.fileSystem.prepareDirectories();
  await attemptCleanup(() => deletePendingLedgers(services));

  const files = await findCurrentLedger(services);
  if (!files) {
    return { status: 'missing' };
  }

  let database: Database;
  try {
    database = await unlockLedger(services, files);
  } catch (cause) {
    return { status: 'locked', cause };
  }

  try {
    await migrateDatabase(database);
    // A damaged company row must fail here, where the user is offered a restore.
    await database.read(selectCompany);
    return { status: 'open', database };
  } catch (error) {
    await attemptCleanup(database.close);
    if (error instanceof AppError && error.code === 'newerDataVersion') {
      return { status: 'newerDataVersion' };
    }
    throw error;
  }
}
