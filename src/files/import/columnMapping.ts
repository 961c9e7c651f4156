import {
  isNumericCell,
  parseAmountCell,
  type DecimalSeparator,
} from './amountCell';
import {
  detectDecimalSeparator,
  type SeparatorDetection,
} from './decimalSeparator';
import { detectHeaderRow } from './headerRow';
import {
  AMOUNT_FIELDS,
  IMPORT_FIELDS,
  TEXT_FIELDS,
  type AmountField,
  type AmountLayout,
  type ImportField,
} from './importFields';
import {
  getDataRows,
  listColumns,
  type Sheet,
  type SheetColumn,
  type SheetRow,
} from './sheet';
import { matchHeader } from './vocabulary';

type FieldColumns = Partial<Record<ImportField, number>>;

/** How to read a sheet: detected first, then corrected by the user. */
export interface ColumnMapping {
  sheet: Sheet;
  /** An index of `sheet.rows`, or null for a sheet without a header row. */
  headerIndex: number | null;
  columns: FieldColumns;
  amountLayout: AmountLayout;
  /** When true, a negative balance or a credit means that the customer owes. */
  isSignInverted: boolean;
  /** By column index. Holds only the mapped amount columns that need a separator. */
  separators: Partial<Record<number, SeparatorDetection>>;
}

export interface AmountColumn {
  field: AmountField;
  columnIndex: number;
  detection: SeparatorDetection | undefined;
}

function matchColumns(sheetColumns: readonly SheetColumn[]): FieldColumns {
  const matches = sheetColumns.flatMap(({ columnIndex, header }) => {
    const match = matchHeader(header ?? '');
    return match ? [{ ...match, columnIndex }] : [];
  });
  const columns: FieldColumns = {};
  for (const field of IMPORT_FIELDS) {
    const [best, next] = matches
      .filter(match => match.field === field)
      .sort(
        (first, second) =>
          first.rank - second.rank || first.columnIndex - second.columnIndex,
      );
    // Between "Balance 2025" and "Balance 2026", only the user can choose.
    const isAmbiguous =
      best?.rank === next?.rank && !TEXT_FIELDS.some(name => name === field);
    if (best && !isAmbiguous) {
      columns[field] = best.columnIndex;
    }
  }
  columns.name ??= sheetColumns.find(
    ({ columnIndex, sample }) =>
      sample !== undefined &&
      !isNumericCell({ text: sample }) &&
      !matches.some(match => match.columnIndex === columnIndex),
  )?.columnIndex;
  return columns;
}

function readAmounts(rows: SheetRow[], columnIndex: number): number[] {
  const separator = detectDecimalSeparator(rows, columnIndex)?.separator ?? '.';
  return rows.map(({ cells }) => {
    const result = parseAmountCell(cells[columnIndex], separator);
    return 'amountMinor' in result ? result.amountMinor : 0;
  });
}

/**
 * Without a balance column, an opening balance is the whole balance, unless the
 * debit and credit columns hold movements that come on top of it.
 */
function resolveOpeningBalance(
  rows: SheetRow[],
  columns: FieldColumns,
): FieldColumns {
  const { openingBalance, ...otherColumns } = columns;
  if (openingBalance === undefined || columns.balance !== undefined) {
    return columns;
  }
  const [debits = [], credits = []] = [columns.debit, columns.credit].map(
    columnIndex =>
      columnIndex === undefined ? [] : readAmounts(rows, columnIndex),
  );
  const repeatsOpeningBalance = readAmounts(rows, openingBalance).every(
    (openingMinor, index) =>
      Math.abs(openingMinor) ===
      Math.abs((debits[index] ?? 0) - (credits[index] ?? 0)),
  );
  const hasMovements =
    !repeatsOpeningBalance &&
    [...debits, ...credits].some(minor => minor !== 0);
  return hasMovements ? columns : { ...otherColumns, balance: openingBalance };
}

/** A balance column takes precedence, unless it is unsigned and the credits supply its sign. */
function detectAmountLayout(
  rows: SheetRow[],
  { balance, debit, credit }: FieldColumns,
): AmountLayout {
  if (balance === undefined) {
    return (debit ?? credit) === undefined ? 'balance' : 'debitCredit';
  }
  if (debit === undefined || credit === undefined) {
    return 'balance';
  }
  const balances = readAmounts(rows, balance);
  const debits = readAmounts(rows, debit);
  const hasCreditSurplus = readAmounts(rows, credit).some(
    (creditMinor, index) =>
      creditMinor > (debits[index] ?? 0) &&
      creditMinor - (debits[index] ?? 0) === balances[index],
  );
  const isUnsigned = hasCreditSurplus && balances.every(minor => minor >= 0);
  return isUnsigned || balances.every(minor => minor === 0)
    ? 'debitCredit'
    : 'balance';
}

/** Lists the mapped columns of the selected amount layout. */
export function listAmountColumns({
  columns,
  amountLayout,
  separators,
}: ColumnMapping): AmountColumn[] {
  return AMOUNT_FIELDS[amountLayout].flatMap(field => {
    const columnIndex = columns[field];
    return columnIndex === undefined
      ? []
      : [{ field, columnIndex, detection: separators[columnIndex] }];
  });
}

function addMissingSeparators(mapping: ColumnMapping): ColumnMapping {
  const rows = getDataRows(mapping.sheet, mapping.headerIndex);
  const separators = { ...mapping.separators };
  for (const { columnIndex } of listAmountColumns(mapping)) {
    separators[columnIndex] ??=
      detectDecimalSeparator(rows, columnIndex) ?? undefined;
  }
  return { ...mapping, separators };
}

export function detectColumnMapping(
  sheet: Sheet,
  headerIndex = detectHeaderRow(sheet.rows).headerIndex,
): ColumnMapping {
  const rows = getDataRows(sheet, headerIndex);
  const columns = resolveOpeningBalance(
    rows,
    matchColumns(listColumns(sheet, headerIndex)),
  );
  return addMissingSeparators({
    sheet,
    headerIndex,
    columns,
    amountLayout: detectAmountLayout(rows, columns),
    isSignInverted: false,
    separators: {},
  });
}

/** Takes the column from any field that had it. Null leaves `field` without a column. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | null,
): ColumnMapping {
  const otherColumns = Object.fromEntries(
    Object.entries(mapping.columns).filter(
      ([, index]) => index !== columnIndex,
    ),
  );
  return addMissingSeparators({
    ...mapping,
    columns: { ...otherColumns, [field]: columnIndex ?? undefined },
  });
}

export function assignAmountLayout(
  mapping: ColumnMapping,
  amountLayout: AmountLayout,
): ColumnMapping {
  return addMissingSeparators({
    ...mapping,
    amountLayout,
    isSignInverted: false,
  });
}

export function assignSeparator(
  mapping: ColumnMapping,
  { columnIndex, detection }: AmountColumn,
  separator: DecimalSeparator,
): ColumnMapping {
  return {
    ...mapping,
    separators: {
      ...mapping.separators,
      [columnIndex]: detection && { ...detection, separator },
    },
  };
}

export function findUndecidedColumn(
  mapping: ColumnMapping,
): AmountColumn | undefined {
  return listAmountColumns(mapping).find(
    ({ detection }) => detection?.separator === null,
  );
}
