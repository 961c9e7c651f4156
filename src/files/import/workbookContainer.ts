import { CFB, utils } from '@e965/xlsx';
import { Buffer } from 'buffer';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import { isCompoundFile } from './fileSignatures';
import { ImportError } from './importError';
import {
  assertInflatedByteCount,
  assertRowCount,
  MAX_SHEET_ROW_COUNT,
} from './importLimits';
import { readZipChecksums } from './zipChecksums';

const SHEET_PATH = /\/worksheets\/[^/]+\.xml$/i;
const ROW_NUMBER = /^<row r="(\d+)"/;
const ROW_END = /<\/(?:\w+:)?row>/;
const CELL_VALUE = /<(?:\w+:)?(?:v|is)>/;
const HYPERLINK_RANGE = /<(?:\w+:)?hyperlink\s[^>]*\bref="(\w+:\w+)"/g;
// One whole column: SheetJS creates a cell for each address of a hyperlink.
const MAX_HYPERLINK_CELL_COUNT = 2 ** 20;

function countHyperlinkCells(xml: string): number {
  let cellCount = 0;
  for (const [, range = ''] of xml.matchAll(HYPERLINK_RANGE)) {
    const { s: start, e: end } = utils.decode_range(range);
    cellCount += Math.abs((end.r - start.r + 1) * (end.c - start.c + 1));
  }
  return cellCount;
}

/** Looks at the rows that exist, because a sheet's declared range can be wrong or absent. */
function assertSheetSize(content: Uint8Array): void {
  const xml = Buffer.from(content.buffer, content.byteOffset, content.length);
  // Decoding is slow, and the text from the last row on usually suffices for both checks.
  const xmlEnd = xml.toString('utf8', Math.max(0, xml.lastIndexOf('<row ')));
  const [, lastRowNumber = Infinity] = ROW_NUMBER.exec(xmlEnd) ?? [];
  if (Number(lastRowNumber) > MAX_SHEET_ROW_COUNT) {
    const rows = xml.toString().split(ROW_END);
    assertRowCount(
      rows.filter(row => CELL_VALUE.test(row)).length,
      MAX_SHEET_ROW_COUNT,
    );
  }
  if (countHyperlinkCells(xmlEnd) > MAX_HYPERLINK_CELL_COUNT) {
    throw new Error(
      `Hyperlinks must cover at most ${MAX_HYPERLINK_CELL_COUNT} cells`,
    );
  }
}

// SheetJS's own decompressor can loop forever on damaged data.
function inflateEntries(bytes: Uint8Array): Unzipped {
  let inflatedByteCount = 0;
  return unzipSync(bytes, {
    filter({ originalSize }) {
      inflatedByteCount += originalSize;
      assertInflatedByteCount(inflatedByteCount);
      return true;
    },
  });
}

/**
 * Checks the archive and the limits before any cell is parsed. Returns the
 * archive without compression, so that SheetJS does not inflate it again.
 */
export function inflateWorkbook(bytes: Uint8Array): Uint8Array {
  if (isCompoundFile(bytes)) {
    throw CFB.find(CFB.read(bytes, { type: 'array' }), 'EncryptedPackage')
      ? new ImportError('workbookProtected', 'The workbook is encrypted')
      : new ImportError('unsupportedFile', 'The compound file is not .xlsx');
  }
  const expectedChecksums = readZipChecksums(bytes);
  const entries = inflateEntries(bytes);
  const sheetEntries = Object.entries(entries).filter(([path]) =>
    SHEET_PATH.test(path),
  );
  if (sheetEntries.length === 0) {
    throw new ImportError('unsupportedFile', 'The archive has no worksheet');
  }
  sheetEntries.forEach(([, content]) => assertSheetSize(content));

  // fflate computes checksums when it writes, and ignores them when it reads.
  const inflatedBytes = zipSync(entries, { level: 0 });
  const checksums = readZipChecksums(inflatedBytes);
  if (checksums.some(checksum => !expectedChecksums.includes(checksum))) {
    throw new Error('An entry of the archive does not match its CRC-32');
  }
  return inflatedBytes;
}
