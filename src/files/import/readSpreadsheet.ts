import { MAX_IMPORT_ROW_COUNT } from '../../domain/limits';
import type { FileSystem, PickedDocument } from '../../services/types';
import { attemptCleanup } from '../storage/failureHandling';
import { detectColumnMapping, type ColumnMapping } from './columnMapping';
import { isCompoundFile, isZipArchive } from './fileSignatures';
import { detectHeaderRow } from './headerRow';
import { ImportError } from './importError';
import { assertByteCount, assertRowCount } from './importLimits';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { getDataRows, type Sheet } from './sheet';

export interface Spreadsheet {
  fileName: string;
  /** Only the visible sheets that have content. */
  sheets: Sheet[];
  /** The detected mapping of the sheet whose header names the most fields. */
  mapping: ColumnMapping;
}

// Some document providers report a name without an extension.
const TEXT_FILE_NAME = /\.(csv|tsv|txt)$|^[^.]*$/i;

function readSheets(fileName: string, bytes: Uint8Array): Sheet[] {
  if (bytes.length === 0) {
    return [];
  }
  if (
    isZipArchive(bytes) ||
    isCompoundFile(bytes) ||
    /\.xlsx$/i.test(fileName)
  ) {
    return readWorkbook(bytes);
  }
  if (TEXT_FILE_NAME.test(fileName)) {
    return [readCsv(fileName, bytes)];
  }
  throw new ImportError('unsupportedFile', 'The file must be .xlsx or .csv');
}

/** Throws an `ImportError` for a file that cannot be imported. */
export function parseSpreadsheet(
  fileName: string,
  bytes: Uint8Array,
): Spreadsheet {
  const sheets = readSheets(fileName, bytes).filter(
    ({ rows }) => rows.length > 0,
  );
  const fieldCounts = sheets.map(
    ({ rows }) => detectHeaderRow(rows).fieldCount,
  );
  const sheet = sheets[fieldCounts.indexOf(Math.max(...fieldCounts))];
  if (sheet === undefined) {
    throw new ImportError('emptyFile', 'The file has no row with content');
  }
  const mapping = detectColumnMapping(sheet);
  assertRowCount(
    getDataRows(sheet, mapping.headerIndex).length,
    MAX_IMPORT_ROW_COUNT,
  );
  return { fileName, sheets, mapping };
}

/** Checks the size before reading, and deletes the unencrypted copy afterwards. */
export async function readDocumentBytes(
  fileSystem: FileSystem,
  document: PickedDocument,
): Promise<Uint8Array> {
  assertByteCount(document.byteCount ?? 0);
  const path = await document.copyToTemporaryFile();
  try {
    const byteCount = await fileSystem.getSize(path);
    assertByteCount(byteCount);
    return byteCount === 0
      ? new Uint8Array()
      : await fileSystem.readBytes(path, 0, byteCount);
  } finally {
    await attemptCleanup(() => fileSystem.deleteFile(path));
  }
}
