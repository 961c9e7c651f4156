import type { ComponentType } from 'react';

export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Runs one SQL statement and resolves with its rows, keyed by column name. */
  execute<Row = never>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
  close(): Promise<void>;
}

export interface OpenDatabaseOptions {
  path: string;
  /** A 256-bit key in base64. */
  key: string;
  /** When true, a missing file is an error; when false, it is created. */
  mustExist: boolean;
}

export interface DatabaseDriver {
  /** Rejects when `key` does not decrypt the file, and leaves the file unchanged. */
  open(options: OpenDatabaseOptions): Promise<DatabaseConnection>;
}

export interface KeyStore {
  /** Resolves with null when the entry is missing; rejects when it is unreadable. */
  get(entryName: string): Promise<string | null>;
  /** Not atomic: an interrupted call can delete the entry's previous value. */
  set(entryName: string, key: string): Promise<void>;
  reset(entryName: string): Promise<void>;
}

export interface PreferenceStore {
  get(name: string): string | undefined;
  set(name: string, value: string): void;
}

/** Paths are absolute, unencoded and separated by "/". */
export interface FileSystem {
  /** Holds the databases. Excluded from system backups. */
  dataDirectory: string;
  /** Holds statements, reports and backups until the next launch. */
  exportDirectory: string;
  /** Holds intermediate files until the next launch. */
  temporaryDirectory: string;
  /** Creates the three directories and deletes the app's files outside `dataDirectory`. */
  prepareDirectories(): Promise<void>;
  listFileNames(directory: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  /** `length` is positive and `position + length` is at most the file size. */
  readBytes(
    path: string,
    position: number,
    length: number,
  ): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when `targetPath` exists. Atomic within one directory. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Resolves when the file is already missing. */
  deleteFile(path: string): Promise<void>;
}

export interface OutputFile {
  /** The last path segment is the file name that the recipient sees. */
  path: string;
  mimeType: string;
}

export interface PickedDocument {
  name: string;
  /** Null when the document provider does not report a size. */
  byteCount: number | null;
  /** Copies the document into `temporaryDirectory` and resolves with the path. */
  copyToTemporaryFile(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Copies the file to a location that the user chooses. */
  saveFile(file: OutputFile): Promise<'saved' | 'cancelled'>;
}

/**
 * 'shared' means that a target was chosen, not that the content was delivered.
 * 'unknown' is either of the other two: the platform did not report which.
 */
export type ShareResult = 'shared' | 'cancelled' | 'unknown';

export interface ShareSheet {
  shareFile(file: OutputFile): Promise<ShareResult>;
  shareText(message: string): Promise<ShareResult>;
}

export interface PdfRenderer {
  /** Prints self-contained HTML on A4. The renderer supplies the page margins. */
  renderPdf(html: string, outputPath: string): Promise<void>;
  /** Reads a file of assets/fonts by its PostScript name. */
  readFontBase64(fontName: string): Promise<string>;
}

export interface Sha256Hash {
  update(bytes: Uint8Array): void;
  digest(): Uint8Array;
}

export interface AesGcmParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  additionalData: Uint8Array;
}

export interface Cryptography {
  generateRandomBytes(byteCount: number): Uint8Array;
  generateUuid(): string;
  createSha256Hash(): Sha256Hash;
  /** PBKDF2-HMAC-SHA256 over the UTF-8 bytes of `password`; returns 32 bytes. */
  deriveKey(
    password: string,
    salt: Uint8Array,
    iterationCount: number,
  ): Promise<Uint8Array>;
  /** AES-256-GCM. Resolves with the ciphertext followed by the 16-byte tag. */
  encrypt(
    plaintext: Uint8Array,
    parameters: AesGcmParameters,
  ): Promise<Uint8Array>;
  /** Reverses `encrypt`. Resolves with null when authentication fails. */
  decrypt(
    ciphertextWithTag: Uint8Array,
    parameters: AesGcmParameters,
  ): Promise<Uint8Array | null>;
}

export interface Clock {
  getCurrentTime(): Date;
}

export interface DeviceLocale {
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string;
  /** ISO 4217 code. */
  currencyCode: string;
}

export interface LayoutDirection {
  /** The direction of the running layout, fixed until the app restarts. */
  isRightToLeft: boolean;
  /** Sets the direction that the next start uses. */
  setRightToLeft(isRightToLeft: boolean): void;
  restartApp(): Promise<void>;
}

/** Dates are yyyy-MM-dd strings. The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate: string;
  maximumDate: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

export interface PdfPreviewProps {
  path: string;
  onLoad(pageCount: number): void;
  onError(): void;
}

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services {
  databaseDriver: DatabaseDriver;
  keyStore: KeyStore;
  preferenceStore: PreferenceStore;
  fileSystem: FileSystem;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  pdfRenderer: PdfRenderer;
  cryptography: Cryptography;
  clock: Clock;
  deviceLocale: DeviceLocale;
  layoutDirection: LayoutDirection;
  DatePicker: ComponentType<DatePickerProps>;
  PdfPreview: ComponentType<PdfPreviewProps>;
}
