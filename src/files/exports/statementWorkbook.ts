import { utils, type CellObject, type ColInfo } from '@e965/xlsx';
import { isRightToLeftLanguage } from '../../domain/preferences';
import type { Formatter } from '../../i18n/formatter';
import { writeWorkbook } from '../writeWorkbook';
import type { DocumentContext } from './documentContext';
import {
  describeClosingBalance,
  getStatementHeadings,
  listStatementLines,
  type CustomerStatement,
} from './statementContent';

type Cell = CellObject | undefined;

const MILLISECONDS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;
// SheetJS writes no cell styles, so "* " (fill with spaces) does the alignment.
const DATE_FORMAT = 'yyyy-mm-dd* ';
const AMOUNT_HEADING_FORMAT = '* @';
const FIRST_AMOUNT_COLUMN_INDEX = 4;
const COLUMN_WIDTH = { minimum: 12, maximum: 60, padding: 2 };
const FULL_WIDTH_PATTERN = /[\u2E80-\uD7AF\uFF00-\uFF60]/g;

// Spreadsheet programs decode "_x0041_" as "A" unless its underscore is escaped.
function createTextCell(text: string | null): Cell {
  return text === null
    ? undefined
    : { t: 's', v: text.replace(/_(?=x[\dA-F]{4}_)/gi, '_x005F_') };
}

function createHeadingCell(text: string, columnIndex: number): Cell {
  return columnIndex < FIRST_AMOUNT_COLUMN_INDEX
    ? createTextCell(text)
    : { t: 's', v: text, z: AMOUNT_HEADING_FORMAT };
}

// A serial number, because SheetJS shifts a Date by the time zone's offset.
function createDateCell(date: string): Cell {
  const serial = Date.parse(date) / MILLISECONDS_PER_DAY + UNIX_EPOCH_SERIAL;
  return { t: 'n', v: serial, z: DATE_FORMAT };
}

function createAmountCellFactory({
  formatAmountInput,
  decimalSeparator,
}: Formatter): (amountMinor: number | null) => Cell {
  const hasDecimals = formatAmountInput(100).includes(decimalSeparator);
  return amountMinor => {
    if (amountMinor === null) {
      return undefined;
    }
    const numberFormat =
      hasDecimals || amountMinor % 100 !== 0 ? '#,##0.00' : '#,##0';
    return { t: 'n', v: amountMinor / 100, z: numberFormat };
  };
}

/** Returns the width of the displayed value, in characters. */
function estimateCellWidth(cell: Cell): number {
  if (typeof cell?.v === 'number') {
    const digitCount = String(Math.trunc(cell.v)).length;
    return digitCount + Math.floor(digitCount / 3) + '.00'.length;
  }
  return String(cell?.v ?? '').replace(FULL_WIDTH_PATTERN, '  ').length;
}

function fitColumns(rows: Cell[][]): ColInfo[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      widths[index] = Math.max(
        widths[index] ?? COLUMN_WIDTH.minimum,
        estimateCellWidth(cell) + COLUMN_WIDTH.padding,
      );
    });
  }
  return widths.map(width => ({ wch: Math.min(width, COLUMN_WIDTH.maximum) }));
}

export function buildStatementWorkbook(
  statement: CustomerStatement,
  { t, formatter, companyName }: DocumentContext,
): Uint8Array {
  const { customer, closingBalanceMinor } = statement;
  const createAmountCell = createAmountCellFactory(formatter);
  const createSummaryRow = (
    label: string,
    amountsMinor: (number | null)[],
  ): Cell[] => [
    ...[label, null, null, null].map(createTextCell),
    ...amountsMinor.map(createAmountCell),
  ];

  const detailRows: Cell[][] = [
    [t('documents.customer'), customer.name].map(createTextCell),
    [
      createTextCell(t('analysis.periodLabel')),
      createDateCell(statement.fromDate),
      createDateCell(statement.toDate),
    ],
    [t('currency.label'), formatter.currencyCode].map(createTextCell),
  ];
  const tableRows: Cell[][] = [
    getStatementHeadings(t).map(createHeadingCell),
    ...listStatementLines(t, statement).map(line => [
      createDateCell(line.date),
      createTextCell(line.type),
      createTextCell(line.documentNumber),
      createTextCell(line.description),
      createAmountCell(line.debitMinor),
      createAmountCell(line.creditMinor),
      createAmountCell(line.balanceMinor),
    ]),
    createSummaryRow(t('documents.total'), [
      statement.debitTotalMinor,
      statement.creditTotalMinor,
      closingBalanceMinor,
    ]),
  ];
  const rows: Cell[][] = [
    [createTextCell(companyName)],
    [createTextCell(t('documents.title.statement'))],
    [],
    ...detailRows,
    [],
    ...tableRows,
    [],
    createSummaryRow(
      describeClosingBalance(t, closingBalanceMinor, {
        customerName: customer.name,
        companyName,
      }),
      [null, null, Math.abs(closingBalanceMinor)],
    ),
  ];

  const sheet = utils.aoa_to_sheet(rows, { dense: true });
  // Text does not overflow into the next cell when its script runs against the sheet.
  const lastRowNumber = rows.length;
  sheet['!merges'] = [
    'A1:D1',
    'A2:D2',
    'B4:D4',
    `A${lastRowNumber}:F${lastRowNumber}`,
  ].map(range => utils.decode_range(range));
  sheet['!cols'] = fitColumns([
    ...detailRows.map(([label]) => [label]),
    ...tableRows,
  ]);
  // The sheet is named after the year: a translated name could be invalid.
  return writeWorkbook(
    sheet,
    statement.fromDate.slice(0, 4),
    isRightToLeftLanguage(formatter.language),
  );
}
