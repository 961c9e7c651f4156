import { getFirstDateOfYear, getLastDateOfYear } from '../domain/dates';
import { getReadOnlyReason } from '../domain/fiscalYears';
import { createInvalidInputError } from '../domain/inputValidation';
import type {
  StatementCursor,
  StatementPage,
  StatementQuery,
  StatementRow,
  TransactionInput,
} from '../domain/types';
import { selectCompany } from './company';
import { selectCustomerAccount, type CustomerAccount } from './customerRecords';
import type { SqlContext } from './database';
import { selectRow } from './sql';
import { TRANSACTION_COLUMNS_SQL } from './transactions';

interface StatementScope extends CustomerAccount {
  customerId: string;
  openYear: number;
  fromDate: string;
  toDate: string;
}

type TransactionRecord = Required<TransactionInput> & { id: string };

type EntryRecord = TransactionRecord &
  StatementCursor & { effectMinor: number };

const SORT_POSITION_SQL = '(date, sort_rank, sequence)';

// Greater than every stored sort_rank, so it positions a cursor after a date.
const END_OF_DAY_SORT_RANK = 2;

export async function selectStatementScope(
  context: SqlContext,
  query: StatementQuery,
): Promise<StatementScope> {
  const firstDate = getFirstDateOfYear(query.year);
  const lastDate = getLastDateOfYear(query.year);
  const fromDate =
    query.fromDate && query.fromDate > firstDate ? query.fromDate : firstDate;
  const toDate =
    query.toDate && query.toDate < lastDate ? query.toDate : lastDate;
  if (fromDate > toDate) {
    throw createInvalidInputError(
      'fromDate',
      `not be after toDate ${toDate}, received ${fromDate}`,
    );
  }
  const { customerId } = query;
  const { openYear } = await selectCompany(context);
  const account = await selectCustomerAccount(context, customerId);
  return { ...account, customerId, openYear, fromDate, toDate };
}

/** Builds the line that shows `balanceMinor`, the sum of the rows before the range. */
async function selectOpeningRow(
  context: SqlContext,
  { customerKey, customerId, fromDate }: StatementScope,
  balanceMinor: number,
): Promise<StatementRow> {
  const [carryForward] = await context.execute<TransactionRecord>(
    `SELECT ${TRANSACTION_COLUMNS_SQL} FROM transactions
    WHERE customer_key = ? AND date = ? AND sort_rank = 0 AND effect_minor = 0`,
    [customerKey, fromDate],
  );
  const line = { date: fromDate, effectMinor: balanceMinor, balanceMinor };
  if (carryForward === undefined) {
    return { ...line, kind: 'broughtForward', id: 'broughtForward' };
  }
  return {
    ...carryForward,
    ...line,
    kind: 'carryForward',
    customerId,
    readOnlyReason: 'carryForward',
  };
}

/**
 * Selects the rows before `cursor`, newest first; all of them when `pageSize`
 * is null. Running balances count back from the stored balance, so rows older
 * than the page are never read.
 */
export async function selectStatementRows(
  context: SqlContext,
  scope: StatementScope,
  cursor: StatementCursor | null,
  pageSize: number | null,
): Promise<StatementPage> {
  const position = cursor
    ? [cursor.date, cursor.sortRank, cursor.sequence]
    : [scope.toDate, END_OF_DAY_SORT_RANK, 0];
  const { newerEffectMinor } = await selectRow<{ newerEffectMinor: number }>(
    context,
    `SELECT coalesce(sum(effect_minor), 0) AS newerEffectMinor FROM transactions
    WHERE customer_key = ? AND ${SORT_POSITION_SQL} >= (?, ?, ?)`,
    [scope.customerKey, ...position],
  );
  const records = await context.execute<EntryRecord>(
    `SELECT ${TRANSACTION_COLUMNS_SQL}, effect_minor AS effectMinor,
      sort_rank AS sortRank, sequence
    FROM transactions
    WHERE customer_key = ? AND ${SORT_POSITION_SQL} < (?, ?, ?)
      AND date >= ? AND effect_minor <> 0
    ORDER BY date DESC, sort_rank DESC, sequence DESC LIMIT ?`,
    [
      scope.customerKey,
      ...position,
      scope.fromDate,
      pageSize === null ? -1 : pageSize + 1,
    ],
  );
  const pageRecords = records.slice(0, pageSize ?? records.length);

  // A statement covers one year, so all of its entries share one reason.
  const readOnlyReason = getReadOnlyReason(scope.toDate, false, scope.openYear);
  const rows: StatementRow[] = [];
  let balanceMinor = scope.balanceMinor - newerEffectMinor;
  for (const record of pageRecords) {
    rows.push({
      kind: 'transaction',
      id: record.id,
      customerId: scope.customerId,
      type: record.type,
      amountMinor: record.amountMinor,
      date: record.date,
      description: record.description,
      documentNumber: record.documentNumber,
      effectMinor: record.effectMinor,
      balanceMinor,
      readOnlyReason,
    });
    balanceMinor -= record.effectMinor;
  }

  const lastRecord = pageRecords[pageRecords.length - 1];
  if (lastRecord !== undefined && records.length > pageRecords.length) {
    const { date, sortRank, sequence } = lastRecord;
    return { rows, nextCursor: { date, sortRank, sequence } };
  }
  if (balanceMinor !== 0) {
    rows.push(await selectOpeningRow(context, scope, balanceMinor));
  }
  return { rows, nextCursor: null };
}
