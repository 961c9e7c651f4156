/* eslint-disable no-bitwise */
import type { Sqlite3Static } from '@evolu/sqlite-wasm';
import { MemoryFile, type MemoryFiles } from './memoryFile';

const SECTOR_SIZE = 4096;

const MEMBERS_FROM_DEFAULT_VFS = [
  '$szOsFile',
  '$mxPathname',
  '$xRandomness',
  '$xSleep',
  '$xCurrentTime',
  '$xCurrentTimeInt64',
];

/**
 * Registers an SQLite virtual file system (https://sqlite.org/vfs.html) that
 * stores its files in `files`, and returns the name of its encrypting wrapper.
 * It has no locking, so a file supports one writing connection at a time.
 */
export function installMemoryVfs(
  sqlite3: Sqlite3Static,
  files: MemoryFiles,
): string {
  const { capi, wasm } = sqlite3;
  const openFiles = new Map<number, MemoryFile>();
  const readPath = (pointer: number): string => wasm.cstrToJs(pointer) ?? '';

  function getOpenFile(filePointer: number): MemoryFile {
    const file = openFiles.get(filePointer);
    if (!file) {
      throw new Error(`filePointer ${filePointer} is not an open file`);
    }
    return file;
  }

  const ioMethods = new capi.sqlite3_io_methods();
  const vfs = new capi.sqlite3_vfs();
  const defaultVfs = new capi.sqlite3_vfs(capi.sqlite3_vfs_find('unix-none'));
  Object.assign(ioMethods, { $iVersion: 1 });
  vfs.$iVersion = 2;
  for (const member of MEMBERS_FROM_DEFAULT_VFS) {
    Reflect.set(vfs, member, Reflect.get(defaultVfs, member));
  }

  const name = `memory-${vfs.pointer}`;
  sqlite3.vfs.installVfs({
    io: {
      struct: ioMethods,
      methods: {
        xRead(filePointer, targetPointer, length, offset) {
          const bytes = getOpenFile(filePointer).read(Number(offset), length);
          const heap = wasm.heap8u();
          heap.fill(0, targetPointer, targetPointer + length);
          heap.set(bytes, targetPointer);
          return bytes.length < length
            ? capi.SQLITE_IOERR_SHORT_READ
            : capi.SQLITE_OK;
        },
        xWrite(filePointer, sourcePointer, length, offset) {
          getOpenFile(filePointer).write(
            Number(offset),
            wasm.heap8u().subarray(sourcePointer, sourcePointer + length),
          );
          return capi.SQLITE_OK;
        },
        xTruncate(filePointer, size) {
          getOpenFile(filePointer).resize(Number(size));
          return capi.SQLITE_OK;
        },
        xFileSize(filePointer, resultPointer) {
          wasm.poke(resultPointer, getOpenFile(filePointer).size, 'i64');
          return capi.SQLITE_OK;
        },
        xCheckReservedLock(_filePointer, resultPointer) {
          wasm.poke32(resultPointer, 0);
          return capi.SQLITE_OK;
        },
        xClose(filePointer) {
          openFiles.delete(filePointer);
          return capi.SQLITE_OK;
        },
        xSync: () => capi.SQLITE_OK,
        xLock: () => capi.SQLITE_OK,
        xUnlock: () => capi.SQLITE_OK,
        xFileControl: () => capi.SQLITE_NOTFOUND,
        xSectorSize: () => SECTOR_SIZE,
        xDeviceCharacteristics: () => 0,
      },
    },
    vfs: {
      struct: vfs,
      name,
      methods: {
        xOpen(_vfsPointer, pathPointer, filePointer, flags, resultPointer) {
          const path = readPath(pathPointer);
          const existingFile = files.get(path);
          if (!existingFile && !(flags & capi.SQLITE_OPEN_CREATE)) {
            return capi.SQLITE_CANTOPEN;
          }
          const file = existingFile ?? new MemoryFile();
          if (!(flags & capi.SQLITE_OPEN_DELETEONCLOSE)) {
            files.set(path, file);
          }
          openFiles.set(filePointer, file);
          // pMethods is the first member of sqlite3_file.
          wasm.pokePtr(filePointer, ioMethods.pointer);
          if (resultPointer) {
            wasm.poke32(resultPointer, flags);
          }
          return capi.SQLITE_OK;
        },
        xDelete(_vfsPointer, pathPointer) {
          files.delete(readPath(pathPointer));
          return capi.SQLITE_OK;
        },
        xAccess(_vfsPointer, pathPointer, _flags, resultPointer) {
          wasm.poke32(resultPointer, Number(files.has(readPath(pathPointer))));
          return capi.SQLITE_OK;
        },
        xFullPathname(_vfsPointer, pathPointer, maxLength, resultPointer) {
          wasm.cstrncpy(resultPointer, pathPointer, maxLength);
          return capi.SQLITE_OK;
        },
        xGetLastError: () => capi.SQLITE_OK,
      },
    },
  });
  return `multipleciphers-${name}`;
}
