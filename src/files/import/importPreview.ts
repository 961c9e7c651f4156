import type { StoredCustomerName } from '../../database/customerImport';
import { MAX_IMPORT_ROW_COUNT } from '../../domain/limits';
import { normalizeCustomerName } from '../../domain/textNormalization';
import { calculateTotals } from '../../domain/totals';
import type { ImportedCustomer, Totals } from '../../domain/types';
import {
  findUndecidedColumn,
  listAmountColumns,
  type ColumnMapping,
} from './columnMapping';
import { findCurrencyMarks } from './currencyMarks';
import { readBalance, readTextFields, type SkipCause } from './customerRow';
import { assertRowCount } from './importLimits';
import { getCell, getDataRows, getHeaderRow, type SheetRow } from './sheet';
import { createStructureCheck } from './tableStructure';

export interface CustomerRow extends ImportedCustomer {
  rowNumber: number;
}

export interface SkippedRow {
  rowNumber: number;
  name: string | undefined;
  cause: SkipCause;
}

export interface ImportPreview {
  customers: CustomerRow[];
  skippedRows: SkippedRow[];
  totals: Totals;
  hasAmountColumn: boolean;
  /** The distinct currency symbols and codes in the amount headers and the amounts of `customers`. */
  currencyMarks: string[];
  /** The last customer, when its balance equals the sum of all the others. */
  possibleTotalsRow: CustomerRow | null;
}

function findPossibleTotalsRow(
  customers: readonly CustomerRow[],
  { netMinor }: Totals,
): CustomerRow | null {
  const lastCustomer = customers[customers.length - 1];
  const isSumOfOthers =
    customers.length > 2 &&
    netMinor !== 0 &&
    lastCustomer?.openingBalanceMinor === netMinor / 2;
  return isSumOfOthers ? lastCustomer : null;
}

/** Every non-empty row below the header becomes a customer or a skipped row. */
export function buildImportPreview(
  mapping: ColumnMapping,
  storedNames: readonly StoredCustomerName[],
): ImportPreview {
  if (findUndecidedColumn(mapping)) {
    throw new Error('mapping must have a separator for every amount column');
  }
  const rows = getDataRows(mapping.sheet, mapping.headerIndex);
  assertRowCount(rows.length, MAX_IMPORT_ROW_COUNT);
  const amountColumns = listAmountColumns(mapping);
  const findStructureSkipCause = createStructureCheck(mapping);
  const customers: CustomerRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const headerRow = getHeaderRow(mapping.sheet, mapping.headerIndex);
  const currencyMarks = new Set(
    amountColumns.flatMap(({ columnIndex }) =>
      findCurrencyMarks(getCell(headerRow, columnIndex)?.text ?? ''),
    ),
  );
  const causesByName = new Map<string, SkipCause>([['', { code: 'noName' }]]);
  for (const { normalizedName, isDeleted } of storedNames) {
    causesByName.set(normalizedName, {
      code: isDeleted ? 'deletedCustomer' : 'duplicate',
    });
  }

  /** Returns null when the row was added to `customers`. */
  function addCustomer(row: SheetRow): SkipCause | null {
    const textResult = readTextFields(row, mapping);
    if ('cause' in textResult) {
      return textResult.cause;
    }
    const normalizedName = normalizeCustomerName(textResult.customer.name);
    const nameCause = causesByName.get(normalizedName);
    if (nameCause) {
      return nameCause;
    }
    const balance = readBalance(row, amountColumns, mapping.isSignInverted);
    if ('cause' in balance) {
      return balance.cause;
    }
    customers.push({
      ...textResult.customer,
      rowNumber: row.rowNumber,
      openingBalanceMinor: balance.balanceMinor,
    });
    causesByName.set(normalizedName, {
      code: 'duplicateInFile',
      firstRowNumber: row.rowNumber,
    });
    if (balance.currencyMark) {
      currencyMarks.add(balance.currencyMark);
    }
    return null;
  }

  for (const row of rows) {
    const cause = findStructureSkipCause(row) ?? addCustomer(row);
    if (cause) {
      const name = getCell(row, mapping.columns.name)?.text;
      skippedRows.push({ rowNumber: row.rowNumber, name, cause });
    }
  }

  const totals = calculateTotals(
    customers.map(customer => ({ balanceMinor: customer.openingBalanceMinor })),
  );
  return {
    customers,
    skippedRows,
    totals,
    hasAmountColumn: amountColumns.length > 0,
    currencyMarks: [...currencyMarks],
    possibleTotalsRow: findPossibleTotalsRow(customers, totals),
  };
}
