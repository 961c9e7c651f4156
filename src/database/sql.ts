import type { SqlValue } from '../services/types';
import type { SqlContext } from './database';

/**
 * Builds a UUID for each row of a bulk insert: the generated id that `idSql`
 * yields, with its last group replaced by the row's distinct `integerSql`.
 * These ids are adjacent in their index; random ones would rewrite all of it.
 */
export function buildBatchIdSql(idSql: string, integerSql: string): string {
  return `printf('%.24s%012x', ${idSql}, ${integerSql})`;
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
