import type { Services } from '../../services/types';

/**
 * Each ledger is `<name>.db` in the data directory, with the key store entry
 * `<name>`. Neither is ever moved or overwritten, so a database cannot be
 * separated from its key or its rollback journal. Empty marker files hold the
 * state, because creating or deleting one is atomic.
 */
export interface LedgerFiles {
  sequenceNumber: number;
  keyEntryName: string;
  databasePath: string;
  /** Exists until the ledger is complete. Deleting it makes the ledger current. */
  pendingMarkerPath: string;
  /** Exists once the user has chosen to start fresh. */
  setAsideMarkerPath: string;
}

export type StorageServices = Pick<
  Services,
  'databaseDriver' | 'keyStore' | 'fileSystem' | 'cryptography' | 'clock'
>;

const LEDGER_FILE_NAME = /^ledger-(\d+)-([^.]+)\.(?:db|pending)$/;

function getLedgerFiles(
  { fileSystem }: StorageServices,
  sequenceNumber: number,
  id: string,
): LedgerFiles {
  const name = `ledger-${sequenceNumber}-${id}`;
  const basePath = `${fileSystem.dataDirectory}/${name}`;
  return {
    sequenceNumber,
    keyEntryName: name,
    databasePath: `${basePath}.db`,
    pendingMarkerPath: `${basePath}.pending`,
    setAsideMarkerPath: `${basePath}.set-aside`,
  };
}

interface StoredLedger extends LedgerFiles {
  isPending: boolean;
  isSetAside: boolean;
}

/** Lists every ledger in the data directory, newest first. */
export async function listLedgers(
  services: StorageServices,
): Promise<StoredLedger[]> {
  const { fileSystem } = services;
  const fileNames = await fileSystem.listFileNames(fileSystem.dataDirectory);
  const paths = new Set(
    fileNames.map(fileName => `${fileSystem.dataDirectory}/${fileName}`),
  );
  const ledgersByName = new Map<string, StoredLedger>();
  for (const fileName of fileNames) {
    const [, sequenceNumber, id] = LEDGER_FILE_NAME.exec(fileName) ?? [];
    if (sequenceNumber && id) {
      const files = getLedgerFiles(services, Number(sequenceNumber), id);
      ledgersByName.set(files.keyEntryName, {
        ...files,
        isPending: paths.has(files.pendingMarkerPath),
        isSetAside: paths.has(files.setAsideMarkerPath),
      });
    }
  }
  return [...ledgersByName.values()].sort(
    (first, second) => second.sequenceNumber - first.sequenceNumber,
  );
}

/** The newest complete ledger is the current one, unless it was set aside. */
export async function findCurrentLedger(
  services: StorageServices,
): Promise<LedgerFiles | null> {
  const ledgers = await listLedgers(services);
  const newestLedger = ledgers.find(ledger => !ledger.isPending);
  return newestLedger && !newestLedger.isSetAside ? newestLedger : null;
}

/** The UUID keeps the name distinct from iOS key entries of an earlier installation. */
export async function allocateLedgerFiles(
  services: StorageServices,
): Promise<LedgerFiles> {
  const [newestLedger] = await listLedgers(services);
  return getLedgerFiles(
    services,
    (newestLedger?.sequenceNumber ?? 0) + 1,
    services.cryptography.generateUuid(),
  );
}

export async function readLedgerKey(
  { keyStore }: StorageServices,
  { keyEntryName }: LedgerFiles,
): Promise<string> {
  const key = await keyStore.get(keyEntryName);
  if (key === null) {
    throw new Error(`Key store entry ${keyEntryName} is missing`);
  }
  return key;
}

export function writeMarker(
  { fileSystem }: StorageServices,
  markerPath: string,
): Promise<void> {
  return fileSystem.writeBytes(markerPath, new Uint8Array());
}

export async function deleteDatabaseFile(
  { fileSystem }: StorageServices,
  databasePath: string,
): Promise<void> {
  await fileSystem.deleteFile(databasePath);
  await fileSystem.deleteFile(`${databasePath}-journal`);
}

/** Deletes the pending marker last: without it, a partial database would become current. */
export async function deleteLedger(
  services: StorageServices,
  files: LedgerFiles,
): Promise<void> {
  await deleteDatabaseFile(services, files.databasePath);
  await services.keyStore.reset(files.keyEntryName);
  await services.fileSystem.deleteFile(files.pendingMarkerPath);
}
