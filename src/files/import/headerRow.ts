import { isNumericCell } from './amountCell';
import { HEADER_SEARCH_ROW_COUNT } from './importLimits';
import { getCell, getFilledCells, type SheetRow } from './sheet';
import { matchHeader } from './vocabulary';

interface HeaderDetection {
  /** An index of `rows`, or null when the first row already holds a customer. */
  headerIndex: number | null;
  /** The number of distinct fields that the header names. */
  fieldCount: number;
}

function countFields(row: SheetRow): number {
  const fields = getFilledCells(row).map(
    ({ text }) => matchHeader(text)?.field,
  );
  return new Set(fields.filter(field => field !== undefined)).size;
}

/** Recognizes a header in a language that the app does not have. */
function hasTextAboveNumber(
  row: SheetRow,
  nextRow: SheetRow | undefined,
): boolean {
  return row.cells.some((cell, columnIndex) => {
    const cellBelow = getCell(nextRow, columnIndex);
    return cell && cellBelow && isNumericCell(cellBelow);
  });
}

export function detectHeaderRow(rows: readonly SheetRow[]): HeaderDetection {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const fieldCounts = firstRows.map(countFields);
  const fieldCount = Math.max(0, ...fieldCounts);
  if (fieldCount >= 2) {
    return { headerIndex: fieldCounts.indexOf(fieldCount), fieldCount };
  }

  // One known word can be a title or a note, so position decides: titles fill
  // one cell, and the table starts at the first row that fills more.
  const tableIndex = firstRows.findIndex(row => getFilledCells(row).length > 1);
  const tableRow = firstRows[tableIndex];
  const isTableHeader =
    tableRow !== undefined &&
    !getFilledCells(tableRow).some(isNumericCell) &&
    (fieldCounts[tableIndex] === 1 ||
      hasTextAboveNumber(tableRow, rows[tableIndex + 1]));
  const headerIndex = isTableHeader
    ? tableIndex
    : fieldCounts.slice(0, tableRow ? tableIndex : undefined).indexOf(1);
  return headerIndex < 0
    ? { headerIndex: null, fieldCount: 0 }
    : { headerIndex, fieldCount };
}
