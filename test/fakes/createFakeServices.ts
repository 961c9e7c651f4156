import type { Sqlite3Static } from '@evolu/sqlite-wasm';
import { getFile, type MemoryFiles } from '../../dev/services/memoryFile';
import { createMemoryFileSystem } from '../../dev/services/memoryFileSystem';
import {
  createWasmDatabaseDriver,
  type WasmDatabaseDriver,
} from '../../dev/services/wasmDatabaseDriver';
import { createWebCryptography } from '../../dev/services/webCryptography';
import type {
  Clock,
  DeviceLocale,
  FileSystem,
  KeyStore,
  LayoutDirection,
  PreferenceStore,
  Services,
} from '../../src/services/types';
import { FakeDatePicker } from './FakeDatePicker';
import {
  createFakeDocumentPicker,
  createFakePdfRenderer,
  createFakeShareSheet,
  type FakeDocumentPicker,
  type FakePdfRenderer,
  type FakeShareSheet,
  type PdfPrinter,
} from './fakeFileServices';
import { FakePdfPreview } from './FakePdfPreview';

/** Defined by test/environment.js. */
declare const sqlite3: Sqlite3Static;

interface FakeFileSystem extends FileSystem {
  /** Returns a copy of the whole file. */
  readFile(path: string): Uint8Array;
}

interface FakeKeyStore extends KeyStore {
  entries: Map<string, string>;
}

interface FakePreferenceStore extends PreferenceStore {
  entries: Map<string, string>;
}

interface FakeClock extends Clock {
  setCurrentTime(time: Date): void;
}

interface FakeLayoutDirection extends LayoutDirection {
  isRightToLeftAfterRestart: boolean;
  restartCount: number;
}

export interface FakeServices extends Services {
  databaseDriver: WasmDatabaseDriver;
  keyStore: FakeKeyStore;
  preferenceStore: FakePreferenceStore;
  fileSystem: FakeFileSystem;
  documentPicker: FakeDocumentPicker;
  shareSheet: FakeShareSheet;
  pdfRenderer: FakePdfRenderer;
  clock: FakeClock;
  layoutDirection: FakeLayoutDirection;
}

export interface FakeServicesOptions {
  /** Defaults to noon on 2027-06-14, local time. */
  currentTime?: Date;
  deviceLocale?: Partial<DeviceLocale>;
  isRightToLeft?: boolean;
  /** Defaults to a placeholder; test/pdfTools.ts has one for real pages. */
  printPdf?: PdfPrinter;
}

function createFakeKeyStore(): FakeKeyStore {
  const entries = new Map<string, string>();
  return {
    entries,
    get: async entryName => entries.get(entryName) ?? null,
    async set(entryName, key) {
      entries.set(entryName, key);
    },
    async reset(entryName) {
      entries.delete(entryName);
    },
  };
}

function createFakePreferenceStore(): FakePreferenceStore {
  const entries = new Map<string, string>();
  return {
    entries,
    get: name => entries.get(name),
    set(name, value) {
      entries.set(name, value);
    },
  };
}

function createFakeClock(initialTime: Date): FakeClock {
  let currentTime = initialTime;
  return {
    getCurrentTime: () => new Date(currentTime),
    setCurrentTime(time) {
      currentTime = time;
    },
  };
}

function createFakeLayoutDirection(
  isRightToLeft: boolean,
): FakeLayoutDirection {
  const layoutDirection: FakeLayoutDirection = {
    isRightToLeft,
    isRightToLeftAfterRestart: isRightToLeft,
    restartCount: 0,
    setRightToLeft(isRightToLeftAfterRestart) {
      layoutDirection.isRightToLeftAfterRestart = isRightToLeftAfterRestart;
    },
    async restartApp() {
      layoutDirection.restartCount += 1;
    },
  };
  return layoutDirection;
}

/** Creates one isolated device, with real encrypted SQLite and cryptography. */
export function createFakeServices({
  currentTime = new Date(2027, 5, 14, 12),
  deviceLocale,
  isRightToLeft = false,
  printPdf,
}: FakeServicesOptions = {}): FakeServices {
  const files: MemoryFiles = new Map();
  const fileSystem: FakeFileSystem = {
    ...createMemoryFileSystem(files),
    readFile: path => getFile(files, path).read(),
  };
  return {
    databaseDriver: createWasmDatabaseDriver(sqlite3, files),
    keyStore: createFakeKeyStore(),
    preferenceStore: createFakePreferenceStore(),
    fileSystem,
    documentPicker: createFakeDocumentPicker(files, fileSystem),
    shareSheet: createFakeShareSheet(files),
    pdfRenderer: createFakePdfRenderer(fileSystem, printPdf),
    cryptography: createWebCryptography(),
    clock: createFakeClock(currentTime),
    deviceLocale: {
      languageCodes: ['en'],
      regionCode: 'US',
      currencyCode: 'EUR',
      ...deviceLocale,
    },
    layoutDirection: createFakeLayoutDirection(isRightToLeft),
    DatePicker: FakeDatePicker,
    PdfPreview: FakePdfPreview,
  };
}
