import { LedgerError } from '../domain/ledgerError';
import { MAX_TURNOVER_MINOR } from '../domain/limits';
import type { Database, SqlContext } from './database';
import { selectRow } from './sql';

/**
 * Runs a change to the ledger in one transaction, marks it as not backed up,
 * and rolls it back when it takes the ledger over `MAX_TURNOVER_MINOR`.
 */
export function writeLedger<Result>(
  database: Database,
  operation: (context: SqlContext) => Promise<Result>,
): Promise<Result> {
  return database.write(async context => {
    const result = await operation(context);
    const { isOverLimit } = await selectRow<{ isOverLimit: number }>(
      context,
      `UPDATE ledger_status SET
        change_count = change_count + 1,
        oldest_pending_change_at = coalesce(oldest_pending_change_at, ?)
      RETURNING turnover_minor > ${MAX_TURNOVER_MINOR} AS isOverLimit`,
      [context.timestamp],
    );
    if (isOverLimit) {
      throw new LedgerError(
        'ledgerLimitExceeded',
        `turnover_minor must not exceed ${MAX_TURNOVER_MINOR}`,
      );
    }
    return result;
  });
}
