import { MAX_IMPORT_ROW_COUNT } from '../../domain/limits';
import { ImportError } from './importError';

export const MAX_FILE_MEGABYTES = 5;
const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

// A full sheet of 20,000 rows and 30 columns inflates to about 25 MB.
const MAX_INFLATED_BYTE_COUNT = 64 * 1024 * 1024;

/** The header row is one of this many first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** A sheet with more non-empty rows exceeds the row limit wherever its header is. */
export const MAX_SHEET_ROW_COUNT =
  MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ImportError(
      'fileTooLarge',
      `byteCount must not exceed ${MAX_FILE_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}

export function assertInflatedByteCount(byteCount: number): void {
  if (byteCount > MAX_INFLATED_BYTE_COUNT) {
    throw new ImportError(
      'fileTooLarge',
      `The inflated byteCount must not exceed ${MAX_INFLATED_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}

export function assertRowCount(rowCount: number, maximum: number): void {
  if (rowCount > maximum) {
    throw new ImportError(
      'tooManyRows',
      `rowCount must not exceed ${maximum}, received ${rowCount}`,
    );
  }
}
