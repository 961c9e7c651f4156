import { read, SSF, utils, type CellObject, type WorkSheet } from '@e965/xlsx';
import { ImportError } from './importError';
import { createTextCell, type Cell, type Sheet, type SheetRow } from './sheet';
import { inflateWorkbook } from './workbookContainer';

// A spreadsheet keeps 15 significant digits and replaces the rest with zeros.
const MAX_EXACT_INTEGER = 1e15;
// Formats such as 00000000 and "+"00 000 0000 add characters that the value lacks.
const IDENTIFIER_FORMAT = /^[^,E;]*$/;
const DECIMAL_FORMAT = /^[#0]*\.[#0]+$/;

type FormatKind = 'notAmount' | 'identifier' | 'plain';

function classifyFormat(format: string): FormatKind {
  if (SSF.is_date(format) || format.includes('%')) {
    return 'notAmount';
  }
  const isIdentifier =
    format.includes('0') &&
    IDENTIFIER_FORMAT.test(format) &&
    !DECIMAL_FORMAT.test(format);
  return isIdentifier ? 'identifier' : 'plain';
}

function formatValue({ v, z }: CellObject): string {
  return utils.format_cell({ t: 'n', v, z }).trim();
}

function createCellConverter(): (cell: CellObject) => Cell | undefined {
  const formatKinds = new Map<string, FormatKind>();

  function convertNumber(cell: CellObject, value: number): Cell {
    const format = String(cell.z ?? 'General');
    const formatKind = formatKinds.get(format) ?? classifyFormat(format);
    formatKinds.set(format, formatKind);
    if (formatKind === 'notAmount') {
      return { text: formatValue(cell) || String(value), isNotAmount: true };
    }
    if (value >= MAX_EXACT_INTEGER) {
      return { text: value.toExponential(5).toUpperCase(), value };
    }
    const isFormatted = formatKind === 'identifier' && Number.isInteger(value);
    return { text: (isFormatted && formatValue(cell)) || String(value), value };
  }

  return cell => {
    if (cell.t === 'e') {
      // SheetJS has no text for newer errors, such as #SPILL!.
      return { text: utils.format_cell(cell) || '#VALUE!', isError: true };
    }
    if (cell.t === 'z') {
      return cell.f ? { text: `=${cell.f}`, isError: true } : undefined;
    }
    return typeof cell.v === 'number'
      ? convertNumber(cell, cell.v)
      : createTextCell(String(cell.v ?? ''));
  };
}

function readRows(worksheet: WorkSheet): SheetRow[] {
  const convertCell = createCellConverter();
  const rows: SheetRow[] = [];
  // forEach skips the holes of the sparse array and ignores the declared range.
  worksheet['!data']?.forEach((cellObjects: CellObject[], rowIndex: number) => {
    const cells = cellObjects.map(convertCell);
    if (cells.some(Boolean)) {
      rows.push({ rowNumber: rowIndex + 1, cells });
    }
  });
  return rows;
}

function readVisibleSheets(bytes: Uint8Array): Sheet[] {
  const workbook = read(inflateWorkbook(bytes), {
    type: 'array',
    dense: true,
    cellNF: true,
    cellHTML: false,
    cellText: false,
    // Without stubs, a formula that has no stored result is read as 0.
    sheetStubs: true,
  });
  return workbook.SheetNames.flatMap((name, index) => {
    if (workbook.Workbook?.Sheets?.[index]?.Hidden) {
      return [];
    }
    const worksheet = workbook.Sheets[name];
    // SheetJS leaves out a sheet that it fails to parse.
    if (worksheet === undefined) {
      throw new Error(`Sheet ${index} could not be parsed`);
    }
    return [{ name, format: 'xlsx', rows: readRows(worksheet) }];
  });
}

export function readWorkbook(bytes: Uint8Array): Sheet[] {
  try {
    return readVisibleSheets(bytes);
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('workbookDamaged', `Reading bytes failed: ${error}`);
  }
}
