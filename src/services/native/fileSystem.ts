import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readDir,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import type { FileSystem } from '../types';

const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;
const EXPORT_DIRECTORY = `${DocumentDirectoryPath}/exports`;
// Must stay inside the cache: it is the only private directory that
// react-native-share's Android file provider serves.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

// The libraries choose these locations.
const MMKV_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;
const EXPO_PRINT_DIRECTORY = `${CachesDirectoryPath}/Print`;
const PICKER_COPY_DIRECTORY_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const IOS_PICKER_INBOX_NAME = /-Inbox$/;

/** Deletes a file, or a directory with its contents. */
async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function deleteMatchingEntries(
  directory: string,
  namePattern: RegExp,
): Promise<void> {
  for (const entry of await readDir(directory)) {
    if (namePattern.test(entry.name)) {
      await unlink(entry.path);
    }
  }
}

async function prepareDirectories(): Promise<void> {
  await deleteIfPresent(EXPORT_DIRECTORY);
  await deleteIfPresent(TEMPORARY_DIRECTORY);
  await deleteIfPresent(EXPO_PRINT_DIRECTORY);
  await deleteMatchingEntries(CachesDirectoryPath, PICKER_COPY_DIRECTORY_NAME);
  await deleteMatchingEntries(TemporaryDirectoryPath, IOS_PICKER_INBOX_NAME);

  await mkdir(TEMPORARY_DIRECTORY);
  // The flag is iOS-only. Android's backup rules are in its manifest.
  for (const directory of [DATA_DIRECTORY, EXPORT_DIRECTORY, MMKV_DIRECTORY]) {
    await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  }
}

export const fileSystem: FileSystem = {
  dataDirectory: DATA_DIRECTORY,
  exportDirectory: EXPORT_DIRECTORY,
  temporaryDirectory: TEMPORARY_DIRECTORY,
  prepareDirectories,
  listFileNames: readdir,
  exists,
  deleteFile: deleteIfPresent,

  getSize: async path => (await stat(path)).size,

  readBytes: async (path, position, length) =>
    Buffer.from(await read(path, length, position, 'base64'), 'base64'),

  writeBytes: (path, bytes) =>
    writeFile(path, Buffer.from(bytes).toString('base64'), 'base64'),

  appendBytes: (path, bytes) =>
    appendFile(path, Buffer.from(bytes).toString('base64'), 'base64'),

  async moveFile(sourcePath, targetPath) {
    // iOS refuses an existing target, but Android overwrites it.
    if (await exists(targetPath)) {
      throw new Error(`targetPath already exists: ${targetPath}`);
    }
    await moveFile(sourcePath, targetPath);
  },
};
