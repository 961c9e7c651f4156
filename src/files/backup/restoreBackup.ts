import { Buffer } from 'buffer';
import { getBackupMarker, recordBackup } from '../../database/backupStatus';
import type { Database } from '../../database/database';
import type { LedgerSummary } from '../../domain/types';
import type { PickedDocument } from '../../services/types';
import {
  attemptCleanup,
  cleanUpOnFailure,
  mapToWriteFailure,
} from '../storage/failureHandling';
import { installLedger } from '../storage/installLedger';
import {
  deleteDatabaseFile,
  deleteLedger,
  findCurrentLedger,
  type StorageServices,
} from '../storage/ledgerFiles';
import { BackupError } from './backupError';
import {
  type BackupHeader,
  decodeHeader,
  HEADER_BYTE_COUNT,
} from './backupHeader';
import {
  assertFileSize,
  type ProgressListener,
  readChunks,
} from './fileChunks';
import { unwrapKey } from './keyWrapping';
import {
  copyDatabase,
  generateSnapshotPath,
  verifySnapshot,
  withOpenSnapshot,
} from './snapshot';

// A restore is inspectBackup, verifyBackup and commitRestore, with discardBackup
// to cancel. A stage that rejects can be repeated with the same `backup`.

export interface InspectedBackup {
  /** The temporary copy of the picked file. */
  path: string;
  /** Where `verifyBackup` extracts the database. */
  snapshotPath: string;
  header: BackupHeader;
}

/** Holds the database key, so it must stay out of Redux actions and state. */
export interface VerifiedBackup extends InspectedBackup {
  key: string;
  /** ISO 8601. */
  createdAt: string;
  summary: LedgerSummary;
}

async function readHeader(
  { fileSystem, cryptography }: StorageServices,
  path: string,
): Promise<BackupHeader> {
  const byteCount = await fileSystem.getSize(path);
  if (byteCount === 0) {
    throw new BackupError('notABackup', 'The file is empty');
  }
  const header = decodeHeader(
    cryptography,
    await fileSystem.readBytes(path, 0, Math.min(byteCount, HEADER_BYTE_COUNT)),
  );
  const expectedByteCount = HEADER_BYTE_COUNT + header.databaseByteCount;
  if (byteCount !== expectedByteCount) {
    throw new BackupError(
      'backupDamaged',
      `The file must have ${expectedByteCount} bytes, found ${byteCount}`,
    );
  }
  return header;
}

async function extractSnapshot(
  { fileSystem, cryptography }: StorageServices,
  { path, snapshotPath, header }: InspectedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  const byteCount = header.databaseByteCount;
  const hash = cryptography.createSha256Hash();
  await fileSystem.writeBytes(snapshotPath, new Uint8Array());
  await readChunks(
    fileSystem,
    { path, position: HEADER_BYTE_COUNT, byteCount },
    chunk => {
      hash.update(chunk);
      return fileSystem.appendBytes(snapshotPath, chunk);
    },
    onProgress,
  );
  if (!Buffer.from(hash.digest()).equals(Buffer.from(header.databaseDigest))) {
    throw new BackupError(
      'backupDamaged',
      'The database does not match databaseDigest',
    );
  }
  await assertFileSize(fileSystem, snapshotPath, byteCount);
}

/**
 * Checks the header and the file size, which need no password. Rejects with
 * `notABackup`, `newerBackupFormat`, `backupDamaged` or `writeFailed`.
 */
export function inspectBackup(
  services: StorageServices,
  document: PickedDocument,
): Promise<InspectedBackup> {
  return mapToWriteFailure('inspectBackup', async () => {
    const path = await document.copyToTemporaryFile();
    const header = await cleanUpOnFailure(
      () => readHeader(services, path),
      () => services.fileSystem.deleteFile(path),
    );
    return { path, snapshotPath: generateSnapshotPath(services), header };
  });
}

/**
 * Extracts the database to a temporary file and reads all of it. Rejects with
 * `wrongPassword`, `backupDamaged`, `newerDataVersion` or `writeFailed`.
 */
export function verifyBackup(
  services: StorageServices,
  backup: InspectedBackup,
  password: string,
  onProgress: ProgressListener,
): Promise<VerifiedBackup> {
  const { header, snapshotPath: path } = backup;
  return mapToWriteFailure('verifyBackup', async () => {
    const key = await unwrapKey(services.cryptography, header, password);
    const summary = await cleanUpOnFailure(
      async () => {
        await extractSnapshot(services, backup, onProgress);
        return verifySnapshot(services, { path, key });
      },
      () => deleteDatabaseFile(services, path),
    );
    const createdAt = new Date(header.createdAt).toISOString();
    return { ...backup, key, createdAt, summary };
  });
}

/** Deletes the temporary files. Never rejects: the next launch deletes what remains. */
export function discardBackup(
  services: StorageServices,
  { path, snapshotPath }: InspectedBackup,
): Promise<void> {
  return attemptCleanup(async () => {
    await services.fileSystem.deleteFile(path);
    await deleteDatabaseFile(services, snapshotPath);
  });
}

function installBackup(
  services: StorageServices,
  { snapshotPath, key, createdAt }: VerifiedBackup,
): Promise<Database> {
  return installLedger(services, {
    key,
    writeDatabaseFile: path =>
      withOpenSnapshot(services, { path: snapshotPath, key }, snapshot =>
        copyDatabase(snapshot, path),
      ),
    async initializeDatabase(database) {
      const marker = await getBackupMarker(database);
      await recordBackup(database, { ...marker, createdAt });
    },
  });
}

/**
 * Makes the backup the current ledger, resolves with it open, and discards
 * `backup`. `currentDatabase` is then closed and deleted. Pass null when no
 * ledger is open: one that could not be opened is kept, with its key.
 *
 * When this rejects (`writeFailed`), nothing has changed and `currentDatabase`
 * is still open. Calls must not overlap.
 */
export function commitRestore(
  services: StorageServices,
  backup: VerifiedBackup,
  currentDatabase: Database | null,
): Promise<Database> {
  return mapToWriteFailure('commitRestore', async () => {
    const replacedLedger = await findCurrentLedger(services);
    const database = await installBackup(services, backup);
    if (currentDatabase && replacedLedger) {
      await attemptCleanup(async () => {
        await currentDatabase.close();
        await deleteLedger(services, replacedLedger);
      });
    }
    await discardBackup(services, backup);
    return database;
  });
}
