import type { FileSystem, PickedDocument } from '../../src/services/types';
import {
  getFile,
  getFileName,
  MemoryFile,
  type MemoryFiles,
} from './memoryFile';

export const DATA_DIRECTORY = '/data';
const EXPORT_DIRECTORY = '/cache/exports';
const TEMPORARY_DIRECTORY = '/cache/temporary';

/** `persistChanges` is awaited after every operation that changes `files`. */
export function createMemoryFileSystem(
  files: MemoryFiles,
  persistChanges?: () => Promise<void>,
): FileSystem {
  return {
    dataDirectory: DATA_DIRECTORY,
    exportDirectory: EXPORT_DIRECTORY,
    temporaryDirectory: TEMPORARY_DIRECTORY,

    async prepareDirectories() {
      for (const path of files.keys()) {
        if (!path.startsWith(`${DATA_DIRECTORY}/`)) {
          files.delete(path);
        }
      }
    },

    async listFileNames(directory) {
      return [...files.keys()]
        .filter(path => path === `${directory}/${getFileName(path)}`)
        .map(getFileName);
    },

    exists: async path => files.has(path),

    getSize: async path => getFile(files, path).size,

    async readBytes(path, position, length) {
      const file = getFile(files, path);
      if (position < 0 || length <= 0 || position + length > file.size) {
        throw new RangeError(
          `position ${position} and length ${length} are out of range for file size ${file.size}`,
        );
      }
      return file.read(position, length);
    },

    async writeBytes(path, bytes) {
      files.set(path, new MemoryFile(bytes));
      await persistChanges?.();
    },

    async appendBytes(path, bytes) {
      const file = files.get(path) ?? new MemoryFile();
      file.write(file.size, bytes);
      files.set(path, file);
      await persistChanges?.();
    },

    async moveFile(sourcePath, targetPath) {
      if (files.has(targetPath)) {
        throw new Error(`EEXIST: targetPath ${targetPath} already exists`);
      }
      files.set(targetPath, getFile(files, sourcePath));
      files.delete(sourcePath);
      await persistChanges?.();
    },

    async deleteFile(path) {
      files.delete(path);
      await persistChanges?.();
    },
  };
}

export function createPickedDocument(
  fileSystem: FileSystem,
  name: string,
  bytes: Uint8Array,
): PickedDocument {
  return {
    name,
    byteCount: bytes.length,
    async copyToTemporaryFile() {
      const path = `${fileSystem.temporaryDirectory}/${crypto.randomUUID()}`;
      await fileSystem.writeBytes(path, bytes);
      return path;
    },
  };
}
