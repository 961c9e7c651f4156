import type { ColumnMapping } from './columnMapping';
import type { SkipCause } from './customerRow';
import { getCell, getDataRows, getHeaderRow, type SheetRow } from './sheet';
import { isTotalsLabel } from './vocabulary';

function getMostCommonLength(rows: readonly SheetRow[]): number {
  const counts = new Map<number, number>();
  for (const { cells } of rows) {
    counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  }
  const [mostCommon] = [...counts].sort(
    ([firstLength, firstCount], [secondLength, secondCount]) =>
      secondCount - firstCount || firstLength - secondLength,
  );
  return mostCommon?.[0] ?? 0;
}

function isTotalsRow(row: SheetRow, { columns }: ColumnMapping): boolean {
  const nameCell = getCell(row, columns.name);
  const firstCell = row.cells.find(Boolean);
  // A totals row has no contact details, but a customer named "Total" can.
  const hasContactDetails = [
    columns.phone,
    columns.email,
    columns.taxNumber,
  ].some(columnIndex => (getCell(row, columnIndex)?.text.length ?? 0) > 5);
  if (nameCell && hasContactDetails) {
    return false;
  }
  const labelCells = nameCell ? [...new Set([nameCell, firstCell])] : row.cells;
  return labelCells.some(cell => cell && isTotalsLabel(cell.text));
}

/** Returns a function that finds the rows which are not one customer in the mapped columns. */
export function createStructureCheck(
  mapping: ColumnMapping,
): (row: SheetRow) => SkipCause | null {
  const { sheet, headerIndex, columns } = mapping;
  const headerRow = getHeaderRow(sheet, headerIndex);
  const nameHeader = getCell(headerRow, columns.name)?.text;
  const commonLength = getMostCommonLength(getDataRows(sheet, headerIndex));
  const headerLength = headerRow?.cells.length ?? commonLength;

  // An unquoted delimiter, as in 1,234.50, shifts every later cell of a CSV row.
  const hasExtraCells = ({ cells }: SheetRow): boolean =>
    cells.length > headerLength &&
    (cells.length > commonLength || cells.slice(headerLength).some(Boolean));

  return row => {
    if (isTotalsRow(row, mapping)) {
      return { code: 'totalsRow' };
    }
    if (nameHeader && getCell(row, columns.name)?.text === nameHeader) {
      return { code: 'repeatedHeader' };
    }
    return sheet.format === 'csv' && hasExtraCells(row)
      ? { code: 'extraCells' }
      : null;
  };
}
