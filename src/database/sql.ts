import type { SqlValue } from '../services/types';
import type { SqlContext } from './database';

/** A version 4 UUID, for statements that insert many rows. */
export const RANDOM_UUID_SQL = `lower(
  hex(randomblob(4)) || '-' || hex(randomblob(2)) ||
  '-4' || substr(hex(randomblob(2)), 2) ||
  '-' || substr('89ab', 1 + (random() & 3), 1) || substr(hex(randomblob(2)), 2) ||
  '-' || hex(randomblob(6))
)`;

/**
 * Builds the balance of the current `customers` row at the end of the date
 * that `dateSql` yields. It reads only the rows after that date.
 */
export function buildBalanceAtDateSql(dateSql: string): string {
  return `(customers.balance_minor - iif(customers.last_transaction_date > ${dateSql}, (
    SELECT sum(effect_minor) FROM transactions
    WHERE customer_key = customers.customer_key AND date > ${dateSql}
  ), 0))`;
}

/** Runs a statement that always returns a row, such as an aggregate. */
export async function selectRow<Row>(
  context: SqlContext,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row> {
  const [row] = await context.execute<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected a row from: ${sql}`);
  }
  return row;
}
