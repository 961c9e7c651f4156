import { type Database, openDatabase } from '../../database/database';
import { migrateDatabase } from '../../database/migrations';
import { cleanUpOnFailure } from './failureHandling';
import {
  allocateLedgerFiles,
  deleteLedger,
  readLedgerKey,
  type StorageServices,
  writeMarker,
} from './ledgerFiles';

interface LedgerSource {
  /** A 256-bit key in base64. */
  key: string;
  /** Writes an existing database to `path`. Omitted for an empty ledger. */
  writeDatabaseFile?(path: string): Promise<void>;
  /** Runs on the migrated database before it becomes current. */
  initializeDatabase(database: Database): Promise<unknown>;
}

/**
 * Builds a ledger next to the existing ones and makes it current in the last
 * step. A failure or an interruption before that step changes no other ledger.
 */
export async function installLedger(
  services: StorageServices,
  { key, writeDatabaseFile, initializeDatabase }: LedgerSource,
): Promise<Database> {
  const files = await allocateLedgerFiles(services);
  return cleanUpOnFailure(
    async () => {
      await writeMarker(services, files.pendingMarkerPath);
      await services.keyStore.set(files.keyEntryName, key);
      await writeDatabaseFile?.(files.databasePath);
      const database = await openDatabase(services, {
        path: files.databasePath,
        // Reading the key back proves that the next launch can open the file.
        key: await readLedgerKey(services, files),
        mustExist: writeDatabaseFile !== undefined,
      });
      return cleanUpOnFailure(async () => {
        await migrateDatabase(database);
        await initializeDatabase(database);
        await services.fileSystem.deleteFile(files.pendingMarkerPath);
        return database;
      }, database.close);
    },
    () => deleteLedger(services, files),
  );
}
