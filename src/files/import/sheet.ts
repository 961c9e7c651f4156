export interface Cell {
  /** Trimmed, and never empty. */
  text: string;
  /** Set for a numeric workbook cell, whose meaning depends on no separator. */
  value?: number;
  /** Set for a date or a percentage, whose `text` can look like an amount. */
  isNotAmount?: boolean;
  /** Set for a formula that failed or has no stored result. */
  isError?: boolean;
}

export interface SheetRow {
  /** The one-based number that a spreadsheet program shows. */
  rowNumber: number;
  cells: (Cell | undefined)[];
}

export interface Sheet {
  name: string;
  format: 'csv' | 'xlsx';
  /** Only the rows that have content. */
  rows: SheetRow[];
}

export function createTextCell(text: string): Cell | undefined {
  const trimmedText = text.trim();
  return trimmedText === '' ? undefined : { text: trimmedText };
}

export function getCell(
  row: SheetRow | undefined,
  columnIndex: number | undefined,
): Cell | undefined {
  return columnIndex === undefined ? undefined : row?.cells[columnIndex];
}

export function getFilledCells({ cells }: SheetRow): Cell[] {
  return cells.filter(cell => cell !== undefined);
}

export function getHeaderRow(
  { rows }: Sheet,
  headerIndex: number | null,
): SheetRow | undefined {
  return headerIndex === null ? undefined : rows[headerIndex];
}

export function getDataRows(
  { rows }: Sheet,
  headerIndex: number | null,
): SheetRow[] {
  return headerIndex === null ? rows : rows.slice(headerIndex + 1);
}

/** Returns "A" for index 0 and "AA" for index 26. */
export function getColumnLetter(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26
    ? letter
    : getColumnLetter(Math.floor(columnIndex / 26) - 1) + letter;
}

export interface SheetColumn {
  columnIndex: number;
  header: string | undefined;
  /** The first value below the header. */
  sample: string | undefined;
}

/** Lists the columns that have a header or a value, in sheet order. */
export function listColumns(
  sheet: Sheet,
  headerIndex: number | null,
): SheetColumn[] {
  const headerRow = getHeaderRow(sheet, headerIndex);
  const samples: (Cell | undefined)[] = [];
  for (const { cells } of getDataRows(sheet, headerIndex)) {
    cells.forEach((cell, columnIndex) => {
      samples[columnIndex] ??= cell;
    });
  }
  const length = Math.max(samples.length, headerRow?.cells.length ?? 0);
  return Array.from({ length }, (_, columnIndex) => ({
    columnIndex,
    header: getCell(headerRow, columnIndex)?.text,
    sample: samples[columnIndex]?.text,
  })).filter(({ header, sample }) => header ?? sample);
}
