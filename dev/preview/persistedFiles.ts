import { get, set } from 'idb-keyval';
import { MemoryFile, type MemoryFiles } from '../services/memoryFile';
import { DATA_DIRECTORY } from '../services/memoryFileSystem';

interface DeviceFiles {
  files: MemoryFiles;
  persistChanges(): Promise<void>;
}

function listDataFiles(files: MemoryFiles): [string, MemoryFile][] {
  return [...files].filter(([path]) => path.startsWith(`${DATA_DIRECTORY}/`));
}

function getRevisionKey(files: MemoryFiles): string {
  return listDataFiles(files)
    .map(([path, file]) => `${path}@${file.revision}`)
    .join();
}

/** Keeps the data directory in IndexedDB as one record, so a save is atomic. */
export async function loadPersistedFiles(
  namespace: string,
): Promise<DeviceFiles> {
  const entries = (await get<[string, Uint8Array][]>(namespace)) ?? [];
  const files: MemoryFiles = new Map(
    entries.map(([path, bytes]) => [path, new MemoryFile(bytes)]),
  );
  let persistedRevisionKey = getRevisionKey(files);

  async function persistChanges(): Promise<void> {
    const revisionKey = getRevisionKey(files);
    if (revisionKey !== persistedRevisionKey) {
      await set(
        namespace,
        listDataFiles(files).map(([path, file]) => [path, file.read()]),
      );
      persistedRevisionKey = revisionKey;
    }
  }

  return { files, persistChanges };
}
