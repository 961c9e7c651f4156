import { utils, write, type WorkBook } from '@e965/xlsx';
import type { StoredCustomerName } from '../src/database/customerImport';
import {
  buildImportPreview,
  type ImportPreview,
} from '../src/files/import/importPreview';
import { parseSpreadsheet } from '../src/files/import/readSpreadsheet';

export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

export function createCsvFile(...lines: string[]): TestFile {
  return { name: 'customers.csv', bytes: Buffer.from(lines.join('\r\n')) };
}

export const TWO_CUSTOMER_FILE = createCsvFile(
  'Name,Phone,Balance',
  'Harbor Café,030 5550142,1200.50',
  'Orsa Deli,,-140.00',
);

/** A cell is a value or a SheetJS cell object. `modify` runs before the workbook is written. */
export function createWorkbookFile(
  rowsBySheet: Record<string, unknown[][]>,
  modify?: (workbook: WorkBook) => void,
): TestFile {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  modify?.(workbook);
  return {
    name: 'customers.xlsx',
    bytes: new Uint8Array(write(workbook, { type: 'array' })),
  };
}

/** Previews a file with its detected mapping. */
export function previewFile(
  { name, bytes }: TestFile,
  storedNames: StoredCustomerName[] = [],
): ImportPreview {
  return buildImportPreview(parseSpreadsheet(name, bytes).mapping, storedNames);
}

/** Returns `[name, openingBalanceMinor]` for each customer of the file. */
export function previewBalances(file: TestFile): [string, number][] {
  return previewFile(file).customers.map(({ name, openingBalanceMinor }) => [
    name,
    openingBalanceMinor,
  ]);
}

/** Returns `[rowNumber, code]` for each skipped row of the file. */
export function previewSkipCauses(file: TestFile): [number, string][] {
  return previewFile(file).skippedRows.map(({ rowNumber, cause }) => [
    rowNumber,
    cause.code,
  ]);
}
