import type initializeSqlite from '@evolu/sqlite-wasm';
import type {
  DeviceLocale,
  KeyStore,
  LayoutDirection,
  PreferenceStore,
  Services,
} from '../../src/services/types';
import { createMemoryFileSystem } from '../services/memoryFileSystem';
import { createWasmDatabaseDriver } from '../services/wasmDatabaseDriver';
import { createWebCryptography } from '../services/webCryptography';
import { createBrowserFileServices } from './browserFileServices';
import { createPdfPreview } from './createPdfPreview';
import { DateDialog } from './DateDialog';
import { loadPersistedFiles } from './persistedFiles';

/** Defined by the script that public/index.html loads. */
declare const sqlite3InitModule: typeof initializeSqlite;

function createKeyStore(prefix: string): KeyStore {
  return {
    get: async entryName => localStorage.getItem(prefix + entryName),
    set: async (entryName, key) =>
      localStorage.setItem(prefix + entryName, key),
    reset: async entryName => localStorage.removeItem(prefix + entryName),
  };
}

function createPreferenceStore(prefix: string): PreferenceStore {
  return {
    get: name => localStorage.getItem(prefix + name) ?? undefined,
    set: (name, value) => localStorage.setItem(prefix + name, value),
  };
}

function createLayoutDirection(storageKey: string): LayoutDirection {
  return {
    isRightToLeft: localStorage.getItem(storageKey) === 'rtl',
    setRightToLeft: isRightToLeft =>
      localStorage.setItem(storageKey, isRightToLeft ? 'rtl' : 'ltr'),
    restartApp: async () => window.location.reload(),
  };
}

function readDeviceLocale(): DeviceLocale {
  return {
    languageCodes: navigator.languages.map(tag => tag.split('-')[0] ?? tag),
    regionCode: navigator.language.match(/-([A-Z]{2})\b/)?.[1] ?? 'US',
    // Browsers do not expose a currency.
    currencyCode: 'EUR',
  };
}

export interface PreviewOptions {
  /** Each namespace has its own files, keys and preferences. */
  namespace: string;
  /** When false, the files last until the page reloads. */
  isPersistent: boolean;
  /** Runs when the namespace has no files. */
  seedFiles?(services: Services): Promise<void>;
}

export async function createPreviewServices({
  namespace,
  isPersistent,
  seedFiles,
}: PreviewOptions): Promise<Services> {
  const sqlite3 = await sqlite3InitModule();
  const { files, persistChanges } = await loadPersistedFiles(namespace);

  function createServices(onChange?: () => Promise<void>): Services {
    const fileSystem = createMemoryFileSystem(files, onChange);
    return {
      databaseDriver: createWasmDatabaseDriver(sqlite3, files, onChange),
      keyStore: createKeyStore(`${namespace}/keys/`),
      preferenceStore: createPreferenceStore(`${namespace}/preferences/`),
      fileSystem,
      ...createBrowserFileServices(files, fileSystem),
      cryptography: createWebCryptography(),
      clock: { getCurrentTime: () => new Date() },
      deviceLocale: readDeviceLocale(),
      layoutDirection: createLayoutDirection(`${namespace}/layoutDirection`),
      DatePicker: DateDialog,
      PdfPreview: createPdfPreview(files),
    };
  }

  // Seeding persists nothing, so a reload cannot leave a partial ledger. The
  // app's first statement then persists the whole result.
  if (files.size === 0) {
    await seedFiles?.(createServices());
  }
  return createServices(isPersistent ? persistChanges : undefined);
}
