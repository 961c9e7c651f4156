import { getBackupMarker } from '../../database/backupStatus';
import type { Database } from '../../database/database';
import {
  isPasswordLongEnough,
  MIN_PASSWORD_LENGTH,
} from '../../domain/backupPassword';
import { formatLocalDate } from '../../domain/dates';
import type { BackupMarker } from '../../domain/types';
import type { OutputFile } from '../../services/types';
import {
  attemptCleanup,
  cleanUpOnFailure,
  mapToWriteFailure,
} from '../storage/failureHandling';
import {
  deleteDatabaseFile,
  findCurrentLedger,
  readLedgerKey,
  type StorageServices,
} from '../storage/ledgerFiles';
import { BackupError } from './backupError';
import {
  type BackupHeader,
  type BackupParameters,
  encodeHeader,
  HEADER_BYTE_COUNT,
  NONCE_BYTE_COUNT,
  SALT_BYTE_COUNT,
} from './backupHeader';
import {
  assertFileSize,
  type ProgressListener,
  readChunks,
} from './fileChunks';
import { wrapKey } from './keyWrapping';
import {
  copyDatabase,
  generateSnapshotPath,
  type Snapshot,
  verifySnapshot,
} from './snapshot';

const ITERATION_COUNT = 600_000;
const MIME_TYPE = 'application/octet-stream';
const STAGE_COUNT = 3;

export interface CreatedBackup {
  file: OutputFile;
  /** Pass this to `recordBackup` once the user has saved or shared `file`. */
  marker: BackupMarker;
}

async function readCurrentKey(services: StorageServices): Promise<string> {
  const currentLedger = await findCurrentLedger(services);
  if (!currentLedger) {
    throw new Error('There is no current ledger to back up');
  }
  return readLedgerKey(services, currentLedger);
}

async function buildHeader(
  { fileSystem, cryptography }: StorageServices,
  { path, key }: Snapshot,
  password: string,
  createdAt: Date,
  onProgress: ProgressListener,
): Promise<BackupHeader> {
  const byteCount = await fileSystem.getSize(path);
  const hash = cryptography.createSha256Hash();
  await readChunks(
    fileSystem,
    { path, position: 0, byteCount },
    chunk => hash.update(chunk),
    onProgress,
  );
  const parameters: BackupParameters = {
    iterationCount: ITERATION_COUNT,
    salt: cryptography.generateRandomBytes(SALT_BYTE_COUNT),
    nonce: cryptography.generateRandomBytes(NONCE_BYTE_COUNT),
    createdAt: createdAt.getTime(),
    databaseByteCount: byteCount,
    databaseDigest: hash.digest(),
  };
  const wrappedKey = await wrapKey(cryptography, key, password, parameters);
  return { ...parameters, wrappedKey };
}

function writeBackupFile(
  { fileSystem, cryptography }: StorageServices,
  path: string,
  header: BackupHeader,
  snapshot: Snapshot,
  onProgress: ProgressListener,
): Promise<void> {
  const byteCount = header.databaseByteCount;
  return cleanUpOnFailure(
    async () => {
      await fileSystem.writeBytes(path, encodeHeader(cryptography, header));
      await readChunks(
        fileSystem,
        { path: snapshot.path, position: 0, byteCount },
        chunk => fileSystem.appendBytes(path, chunk),
        onProgress,
      );
      await assertFileSize(fileSystem, path, HEADER_BYTE_COUNT + byteCount);
    },
    () => fileSystem.deleteFile(path),
  );
}

/**
 * Writes a backup of the current ledger, `database`, to the export directory.
 * Rejects with `passwordTooShort` or `writeFailed`. The ledger is not changed.
 */
export async function createBackup(
  services: StorageServices,
  database: Database,
  password: string,
  onProgress: ProgressListener,
): Promise<CreatedBackup> {
  if (!isPasswordLongEnough(password)) {
    throw new BackupError(
      'passwordTooShort',
      `password must have at least ${MIN_PASSWORD_LENGTH} characters`,
      { minimum: MIN_PASSWORD_LENGTH },
    );
  }
  const reportStageProgress = (stageIndex: number, fraction: number): void =>
    onProgress((stageIndex + fraction) / STAGE_COUNT);

  return mapToWriteFailure('createBackup', async () => {
    const key = await readCurrentKey(services);
    const snapshot = { path: generateSnapshotPath(services), key };
    const marker = await getBackupMarker(database);
    const createdAt = new Date(marker.createdAt);
    const fileName = `backup_${formatLocalDate(createdAt)}.saldora`;
    const path = `${services.fileSystem.exportDirectory}/${fileName}`;
    try {
      await copyDatabase(database, snapshot.path);
      await verifySnapshot(services, snapshot);
      reportStageProgress(0, 1);
      const header = await buildHeader(
        services,
        snapshot,
        password,
        createdAt,
        fraction => reportStageProgress(1, fraction),
      );
      await writeBackupFile(services, path, header, snapshot, fraction =>
        reportStageProgress(2, fraction),
      );
      return { file: { path, mimeType: MIME_TYPE }, marker };
    } finally {
      await attemptCleanup(() => deleteDatabaseFile(services, snapshot.path));
    }
  });
}
